import { createTestAdapters } from "../../test/adapters";
import { fakeApi, refusals } from "../../test/fakeApi";
import { signInTestUser } from "../../test/session";
import { signOut } from "./session";
import { revokeSignedOutTokens } from "./tokenRevocation";

const SIGN_OUT_ROUTE = "POST /auth/sign-out";

async function signOutWith(refusal) {
  const { tokenStore } = createTestAdapters();
  await signInTestUser();
  fakeApi.refuse(SIGN_OUT_ROUTE, refusal);
  await signOut(tokenStore);
  fakeApi.reset();
  return tokenStore;
}

it("revokes the token of an offline sign-out once, when the server is reachable", async () => {
  const tokenStore = await signOutWith(refusals.offline);
  fakeApi.answer(SIGN_OUT_ROUTE, null);

  await revokeSignedOutTokens(tokenStore);
  await revokeSignedOutTokens(tokenStore);

  const sentTokens = fakeApi.requests.map(({ headers }) => headers.Authorization);
  expect(sentTokens).toEqual(["Bearer test-token"]);
});

it("deletes a token that the server no longer accepts", async () => {
  const tokenStore = await signOutWith(refusals.unauthorized);

  expect(await tokenStore.readSignedOut()).toEqual([]);
});
