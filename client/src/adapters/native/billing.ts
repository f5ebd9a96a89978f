import * as Iap from "expo-iap";
import { Platform } from "react-native";
import {
  type Billing,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseOutcome,
  type StorePurchase,
} from "../billing";

const PASS_IDS: string[] = Object.values(PRODUCT_IDS).map((ids) => ids.year);
const SUBSCRIPTION_IDS: string[] = Object.values(PRODUCT_IDS).map((ids) => ids.month);
const ALL_IDS = [...PASS_IDS, ...SUBSCRIPTION_IDS];

// Each call opens the connection, which is idempotent: Google Play may drop it at any time.
export const storeBilling: Billing = {
  async products() {
    await Iap.initConnection();
    const products = (await Iap.fetchProducts({ skus: ALL_IDS, type: "all" })) ?? [];
    return products.map(({ id, displayPrice, price }) => ({
      id,
      displayPrice,
      price: price ?? null,
    }));
  },

  async purchase(productId, userId) {
    await Iap.initConnection();
    return waitForOutcome(productId, await buildRequest(productId, userId));
  },

  async restore() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return convertPaidPurchases(await Iap.getAvailablePurchases());
  },

  async listUnfinished() {
    await Iap.initConnection();
    if (Platform.OS === "ios") return convertPaidPurchases(await Iap.getPendingTransactionsIOS());
    const purchases = await Iap.getAvailablePurchases();
    return convertPaidPurchases(purchases.filter((purchase) => !isAcknowledged(purchase)));
  },

  subscribe(listener) {
    const subscription = Iap.purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
};

async function buildRequest(
  sku: ProductId,
  userId: string,
): Promise<Iap.MutationRequestPurchaseArgs> {
  const apple = { sku, appAccountToken: userId };
  const google = { skus: [sku], obfuscatedAccountId: userId };
  if (PASS_IDS.includes(sku)) return { type: "in-app", request: { apple, google } };
  if (Platform.OS === "ios") return { type: "subs", request: { apple } };
  return { type: "subs", request: { google: { ...google, ...(await getGooglePlanOptions(sku)) } } };
}

/** Google Play needs the offer, and for an upgrade, the subscription that it replaces. */
async function getGooglePlanOptions(
  sku: ProductId,
): Promise<Partial<Iap.RequestSubscriptionAndroidProps>> {
  const [product] = (await Iap.fetchProducts({ skus: [sku], type: "subs" })) ?? [];
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  const replaced = (await Iap.getAvailablePurchases()).find(
    ({ productId }) => productId !== sku && SUBSCRIPTION_IDS.includes(productId),
  );
  return {
    subscriptionOffers: offerToken ? [{ sku, offerToken }] : undefined,
    purchaseToken: replaced?.purchaseToken,
    subscriptionProductReplacementParams: replaced && {
      oldProductId: replaced.productId,
      replacementMode: "with-time-proration",
    },
  };
}

/** expo-iap reports the outcome through its listeners, not through `requestPurchase`. */
function waitForOutcome(
  productId: ProductId,
  request: Iap.MutationRequestPurchaseArgs,
): Promise<PurchaseOutcome> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function handlePurchase(purchase: Iap.Purchase): void {
      if (purchase.productId !== productId) return;
      const [paid] = convertPaidPurchases([purchase]);
      resolve(paid ? { status: "purchased", purchase: paid } : { status: "pending" });
    }
    function handleError(error: { code?: unknown }): void {
      if (error.code === Iap.ErrorCode.UserCancelled) resolve({ status: "cancelled" });
      else if (
        error.code === Iap.ErrorCode.DeferredPayment ||
        error.code === Iap.ErrorCode.Pending
      ) {
        resolve({ status: "pending" });
      } else reject(error);
    }
    subscriptions.push(
      // StoreKit answers with the earlier transaction if that one is still unfinished.
      Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener(handleError),
    );
    Iap.requestPurchase(request).catch(handleError);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

function convertPaidPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
  const isApple = Platform.OS === "ios";
  return purchases
    .filter(
      ({ productId, purchaseState }) =>
        purchaseState === "purchased" && ALL_IDS.includes(productId),
    )
    .map((purchase) => ({
      receipt: {
        store: isApple ? "appStore" : "googlePlay",
        productId: purchase.productId as ProductId,
        purchaseId: (isApple ? purchase.transactionId : purchase.purchaseToken) ?? purchase.id,
      },
      // Google Play sells a pass again only once the last one is consumed.
      finish: () =>
        Iap.finishTransaction({ purchase, isConsumable: PASS_IDS.includes(purchase.productId) }),
    }));
}

function isAcknowledged(purchase: Iap.Purchase): boolean {
  return "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid === true;
}
