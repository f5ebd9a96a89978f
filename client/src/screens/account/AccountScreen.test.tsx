import { fireEvent, screen } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { AccountScreen } from "./AccountScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

jest.mock("../../hooks/useSyncStatus", () => ({ useUnsyncedCount: () => 3 }));

it("shows a monthly plan's end date and how to cancel it", async () => {
  const endsAt = "2099-05-09T12:00:00";
  await signInTestUser({
    entitlements: [buildEntitlement({ plan: "month", store: "googlePlay", endsAt })],
  });
  renderScreen(AccountScreen);

  expect(screen.getByText("Monthly · renews on 9 May 2099")).toBeOnTheScreen();
  expect(screen.getByText(/In Google Play subscriptions/)).toBeOnTheScreen();
});

it("warns about unsynced edits before signing out", async () => {
  await signInTestUser();
  const { adapters } = renderScreen(AccountScreen);
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("3 edits aren’t synced yet")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(adapters.tokenStore.clear).not.toHaveBeenCalled();
});

it("turns the alerts switch back if the save fails", async () => {
  await signInTestUser();
  fakeApi.refuse("PATCH /me", refusals.offline);
  renderScreen(NotificationSettingsScreen);
  fireEvent.press(screen.getByRole("switch", { name: "Trip preparation alerts" }));

  await screen.findByText(/Check your connection/);
  expect(
    await screen.findByRole("switch", { name: "Trip preparation alerts", checked: true }),
  ).toBeOnTheScreen();
});
