import type { TokenStore } from "../adapters/tokenStore";
import { sendRequest } from "./client";
import { hasErrorStatus } from "./errors";

/** Keeps `token` until `revokeSignedOutTokens` reaches the server, so signing out works offline. */
export async function addSignedOutToken(tokenStore: TokenStore, token: string): Promise<void> {
  await tokenStore.writeSignedOut([...(await tokenStore.readSignedOut()), token]);
}

/** Ends the server's session of each signed-out token. A token whose call fails is kept. */
export async function revokeSignedOutTokens(tokenStore: TokenStore): Promise<void> {
  for (const token of await tokenStore.readSignedOut()) {
    if (!(await revokeToken(token))) continue;
    const tokens = await tokenStore.readSignedOut();
    await tokenStore.writeSignedOut(tokens.filter((other) => other !== token));
  }
}

/** Resolves to whether the session has ended. A 401 means that it already had. */
function revokeToken(token: string): Promise<boolean> {
  const headers = { Authorization: `Bearer ${token}` };
  return sendRequest("post", "/auth/sign-out", { headers }).then(
    () => true,
    (error: unknown) => hasErrorStatus(error, 401),
  );
}
