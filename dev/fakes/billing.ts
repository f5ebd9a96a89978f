import { type Billing, PRODUCT_IDS, type StorePurchase } from "@duru/client/src/adapters/billing";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

type Transaction = { receipt: StorePurchase["receipt"]; isFinished: boolean };

const STORAGE_KEY = "fakeStore.transactions";
const SAMPLE_PRICES = {
  [PRODUCT_IDS.self.year]: 29_000,
  [PRODUCT_IDS.self.month]: 4_900,
  [PRODUCT_IDS.aiSelf.year]: 49_000,
  [PRODUCT_IDS.aiSelf.month]: 7_900,
};

/**
 * A store whose purchases the dev server's fake store accepts. `getAnswer` gives "decline",
 * "cancel", "pending" or "unavailable"; anything else approves.
 */
export function createFakeBilling(getAnswer: () => string | null | undefined): Billing {
  return {
    async products() {
      if (getAnswer() === "unavailable") throw new Error("The fake store is unavailable.");
      return Object.entries(SAMPLE_PRICES).map(([id, price]) => ({
        id,
        price,
        displayPrice: `₩${price.toLocaleString("en")}`,
      }));
    },
    async purchase(productId) {
      const answer = getAnswer();
      if (answer === "decline") throw new Error("The fake store declined the payment.");
      if (answer === "cancel") return { status: "cancelled" };
      if (answer === "pending") return { status: "pending" };
      const purchaseId = `approved.${Date.now()}.${randomUUID()}`;
      const transaction: Transaction = {
        receipt: { store: "appStore", productId, purchaseId },
        isFinished: false,
      };
      await saveTransaction(transaction);
      return { status: "purchased", purchase: convertTransaction(transaction) };
    },
    restore: async () => (await listTransactions()).map(convertTransaction),
    listUnfinished: async () =>
      (await listTransactions()).filter(({ isFinished }) => !isFinished).map(convertTransaction),
    // Every purchase of this store is the answer to a `purchase` call.
    subscribe: () => () => {},
  };
}

function convertTransaction({ receipt }: Transaction): StorePurchase {
  return { receipt, finish: () => saveTransaction({ receipt, isFinished: true }) };
}

async function listTransactions(): Promise<Transaction[]> {
  return Object.values(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}"));
}

function saveTransaction(transaction: Transaction): Promise<void> {
  const change = { [transaction.receipt.purchaseId]: transaction };
  return AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify(change));
}
