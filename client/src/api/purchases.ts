import { getDefaultStore } from "jotai";
import type { Billing, PurchaseOutcome, StoreProduct, StorePurchase } from "../adapters/billing";
import { PRODUCT_IDS } from "../adapters/billing";
import { hasPack } from "../state/packs";
import { type Pack, type Plan, userAtom } from "../state/session";
import { replaceUser } from "./account";
import { sendRequest } from "./client";
import { ApiError, hasErrorStatus } from "./errors";
import { queryClient } from "./queryClient";

export const PURCHASE_RECOVERY_KEY = ["unfinishedPurchases"];

const store = getDefaultStore();

export async function listProducts(billing: Billing): Promise<StoreProduct[]> {
  const products = await billing.products().catch(throwAs("store_unavailable"));
  return products.length > 0
    ? products
    : throwAs("store_unavailable")("The store has no products.");
}

export async function buyPack(
  billing: Billing,
  pack: Pack,
  plan: Plan,
): Promise<PurchaseOutcome["status"]> {
  // An earlier payment may be waiting for the server. It must not be made twice.
  await recordUnfinishedPurchases(billing);
  const user = store.get(userAtom);
  if (!user) return "cancelled";
  if (hasPack(user, pack)) return "purchased";

  const outcome = await billing
    .purchase(PRODUCT_IDS[pack][plan], user.id)
    .catch(throwAs("purchase_failed"));
  if (outcome.status === "purchased") {
    await recordPurchase(outcome.purchase).catch((error: unknown) => {
      if (isRefusal(error)) throw error;
      void queryClient.invalidateQueries({ queryKey: PURCHASE_RECOVERY_KEY });
      throw createError("purchase_not_recorded", error);
    });
  }
  return outcome.status;
}

/** Records every purchase of the phone's store account, then rejects with the first failure. */
export async function restorePurchases(billing: Billing): Promise<void> {
  const purchases = await billing.restore().catch(throwAs("store_unavailable"));
  const failures: unknown[] = [];
  for (const purchase of purchases) {
    await recordPurchase(purchase).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

export async function recordUnfinishedPurchases(billing: Billing): Promise<void> {
  for (const purchase of await billing.listUnfinished().catch(throwAs("store_unavailable"))) {
    // A refused one, such as another account's, stays unfinished for its owner.
    await recordPurchase(purchase).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }
}

/** Finishes the transaction only once the server has recorded it. */
async function recordPurchase(purchase: StorePurchase): Promise<void> {
  const buyerId = store.get(userAtom)?.id;
  const { entitlements } = await sendRequest("post", "/purchases", { body: purchase.receipt });
  const user = store.get(userAtom);
  if (user && user.id === buyerId) await replaceUser({ ...user, entitlements });
  // If this fails, the store reports the purchase again, and the next attempt finishes it.
  await purchase.finish().catch(() => undefined);
}

function isRefusal(error: unknown): boolean {
  return [403, 409, 422].some((status) => hasErrorStatus(error, status));
}

function createError(code: string, cause: unknown): ApiError {
  return new ApiError(null, { code, message: String(cause) });
}

function throwAs(code: string): (cause: unknown) => never {
  return (cause) => {
    throw createError(code, cause);
  };
}
