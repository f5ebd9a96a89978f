import * as SecureStore from "expo-secure-store";
import { secureTokenStore } from "./tokenStore";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it("keeps the token in the secure store until it is cleared", async () => {
  await secureTokenStore.write("token");
  expect(await secureTokenStore.read()).toBe("token");

  await secureTokenStore.clear();

  expect(await secureTokenStore.read()).toBeNull();
});

it("reads a token that cannot be decrypted as absent", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value."));

  expect(await secureTokenStore.read()).toBeNull();
});
