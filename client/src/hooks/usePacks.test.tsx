import { act } from "@testing-library/react-native";
import { createTestBilling } from "../../test/adapters";
import { fakeApi } from "../../test/fakeApi";
import { renderScreen } from "../../test/render";
import { buildEntitlement, signInTestUser } from "../../test/session";
import { buyPack } from "../api/purchases";
import { usePurchaseRecovery } from "./usePacks";

const OUTAGE = { status: 503, body: { code: "unavailable", message: "Down." } };

function RecoveryScreen() {
  usePurchaseRecovery();
  return null;
}

function waitOneMinute() {
  return act(() => jest.advanceTimersByTimeAsync(60_000));
}

it("delivers a purchase that the server failed to record, without a relaunch", async () => {
  jest.useFakeTimers();
  await signInTestUser();
  const billing = createTestBilling();
  const purchase = { receipt: { purchaseId: "1" }, finish: jest.fn(async () => {}) };
  billing.purchase.mockImplementation(async () => {
    billing.listUnfinished.mockResolvedValue([purchase]);
    return { status: "purchased", purchase };
  });
  renderScreen(RecoveryScreen, { adapters: { billing } });
  fakeApi.refuse("POST /purchases", OUTAGE);
  await expect(buyPack(billing, "self", "year")).rejects.toThrow();
  await waitOneMinute();

  fakeApi.answer("POST /purchases", { entitlements: [buildEntitlement()] });
  await waitOneMinute();

  expect(purchase.finish).toHaveBeenCalledTimes(1);
});
