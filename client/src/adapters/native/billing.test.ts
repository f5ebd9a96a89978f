import * as Iap from "expo-iap";
import { Platform } from "react-native";
import { storeBilling } from "./billing";

jest.mock("expo-iap", () => ({
  ErrorCode: jest.requireActual("expo-iap/build/types").ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const pass = {
  id: "2000001",
  transactionId: "2000001",
  purchaseToken: "play-token",
  productId: "duru.self.year",
  purchaseState: "purchased",
};
const removeListener = jest.fn();
const presetPlatform = Platform.OS;

function answerPurchase(listener, event) {
  Iap.requestPurchase.mockImplementation(async () => listener.mock.lastCall[0](event));
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = presetPlatform;
  Iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  Iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
  answerPurchase(Iap.purchaseUpdatedListener, pass);
});

it.each([
  ["ios", "appStore", "2000001"],
  ["android", "googlePlay", "play-token"],
])("gives the server the id that the %s store knows", async (platform, store, purchaseId) => {
  Platform.OS = platform;

  const { purchase } = await storeBilling.purchase("duru.self.year", "user-1");

  expect(purchase.receipt).toEqual({ store, productId: "duru.self.year", purchaseId });
});

it("ties the purchase to the user", async () => {
  await storeBilling.purchase("duru.self.year", "user-1");

  expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: "user-1" },
    google: { obfuscatedAccountId: "user-1" },
  });
});

it("consumes a pass only when it is finished", async () => {
  const { purchase } = await storeBilling.purchase("duru.self.year", "user-1");
  expect(Iap.finishTransaction).not.toHaveBeenCalled();

  await purchase.finish();

  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: pass, isConsumable: true });
});

it.each([
  ["user-cancelled", "cancelled"],
  ["deferred-payment", "pending"],
])("reports the error %s as %s", async (code, status) => {
  answerPurchase(Iap.purchaseErrorListener, { code });

  expect(await storeBilling.purchase("duru.self.year", "user-1")).toEqual({ status });
});

it("rejects a declined payment and removes its listeners", async () => {
  answerPurchase(Iap.purchaseErrorListener, { code: "purchase-error" });

  await expect(storeBilling.purchase("duru.self.year", "user-1")).rejects.toBeDefined();
  expect(removeListener).toHaveBeenCalledTimes(2);
});

it("replaces the current Google Play subscription on an upgrade", async () => {
  Platform.OS = "android";
  Iap.fetchProducts.mockResolvedValue([{ subscriptionOffers: [{ offerTokenAndroid: "offer" }] }]);
  Iap.getAvailablePurchases.mockResolvedValue([{ ...pass, productId: "duru.self.month" }]);
  answerPurchase(Iap.purchaseUpdatedListener, { ...pass, productId: "duru.ai_self.month" });

  await storeBilling.purchase("duru.ai_self.month", "user-1");

  expect(Iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    subscriptionOffers: [{ sku: "duru.ai_self.month", offerToken: "offer" }],
    purchaseToken: "play-token",
    subscriptionProductReplacementParams: { oldProductId: "duru.self.month" },
  });
});

it("lists only paid, unacknowledged Google Play purchases as unfinished", async () => {
  Platform.OS = "android";
  Iap.getAvailablePurchases.mockResolvedValue([
    pass,
    { ...pass, isAcknowledgedAndroid: true },
    { ...pass, purchaseState: "pending" },
  ]);

  expect(await storeBilling.listUnfinished()).toHaveLength(1);
});
