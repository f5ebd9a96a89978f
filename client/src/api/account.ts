import { queryOptions } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { type User, userAtom, userIdAtom } from "../state/session";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import type { Schemas } from "./types";

export type SignInResult = Schemas["SignInResult"];

/** Fetches into `userAtom`, which is what screens read. */
export const userQuery = queryOptions({
  queryKey: ["me"],
  queryFn: async ({ signal }) => storeUser(await sendRequest("get", "/me", { signal })),
});

/** Call after anything that changes the user on the server, such as a finished free quote. */
export function refreshUser(): Promise<void> {
  return queryClient.invalidateQueries(userQuery);
}

export function requestSignInCode(body: Schemas["CodeRequest"]): Promise<undefined> {
  return sendRequest("post", "/auth/code", { body });
}

export function verifySignInCode(body: Schemas["VerifyRequest"]): Promise<SignInResult> {
  return sendRequest("post", "/auth/verify", { body });
}

export async function updateUser(body: Schemas["UserChanges"]): Promise<User> {
  return replaceUser(await sendRequest("patch", "/me", { body }));
}

/** Stores a write's answer, which a read that is still under way must not overwrite. */
export async function replaceUser(user: User): Promise<User> {
  await queryClient.cancelQueries(userQuery);
  return storeUser(user);
}

export function exportUserData(): Promise<Schemas["UserExport"]> {
  return sendRequest("get", "/me/export", {});
}

async function storeUser(user: User): Promise<User> {
  const store = getDefaultStore();
  // A response can arrive after its account has signed out.
  if (store.get(userIdAtom) === user.id) await store.set(userAtom, user);
  return user;
}
