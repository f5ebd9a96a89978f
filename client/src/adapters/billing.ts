import type { Schemas } from "../api/types";

export type ProductId = Schemas["PurchaseRequest"]["productId"];

export const PRODUCT_IDS = {
  self: { year: "duru.self.year", month: "duru.self.month" },
  aiSelf: { year: "duru.ai_self.year", month: "duru.ai_self.month" },
} as const satisfies Record<string, Record<string, ProductId>>;

export type StoreProduct = {
  id: string;
  /** As the store words it, in the buyer's currency. */
  displayPrice: string;
  price: number | null;
};

export type StorePurchase = {
  /** What the server needs to ask the store about the purchase. */
  receipt: Schemas["PurchaseRequest"];
  /** Tells the store that the purchase was delivered. Until then the store reports it again. */
  finish: () => Promise<void>;
};

export type PurchaseOutcome =
  | { status: "purchased"; purchase: StorePurchase }
  /** Waiting for a parent's approval or a cash payment. */
  | { status: "pending" }
  | { status: "cancelled" };

export type Billing = {
  products: () => Promise<StoreProduct[]>;
  /** The store ties the purchase to `userId`. Rejects if the payment is declined. */
  purchase: (productId: ProductId, userId: string) => Promise<PurchaseOutcome>;
  restore: () => Promise<StorePurchase[]>;
  listUnfinished: () => Promise<StorePurchase[]>;
  /** Reports that the store has a new purchase. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};
