import { waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { createTestAdapters } from "../../test/adapters";
import { fakeApi, refusals } from "../../test/fakeApi";
import { signInTestUser, testUser } from "../../test/session";
import { sendRequest } from "../api/client";
import { queryClient } from "../api/queryClient";
import { addSignOutListener, restoreSession, signOut, startSession } from "../api/session";
import { runSignedIn } from "../hooks/useSignInGate";
import { tokenAtom, userAtom } from "../state/session";
import { installSessionInterceptors } from "./interceptors";
import { navigationRef } from "./navigationRef";
import { paywallPrompt, signInPrompt } from "./prompts";

jest.mock("./navigationRef", () => ({
  navigationRef: { isReady: () => true, navigate: jest.fn() },
}));

const store = getDefaultStore();
const { tokenStore } = createTestAdapters();
const getUser = () => sendRequest("get", "/me", {});

beforeAll(() => void installSessionInterceptors(tokenStore));
beforeEach(() => {
  jest.clearAllMocks();
  signInPrompt.settle(false);
});

describe("the session", () => {
  it("sends the token as a bearer header", async () => {
    await signInTestUser();
    fakeApi.answer("GET /me", testUser);
    await getUser();

    expect(fakeApi.requests[0].headers.Authorization).toBe("Bearer test-token");
  });

  it("returns to sign-in on a 401 and keeps the account's data", async () => {
    await signInTestUser();
    const eraseAccountData = jest.fn();
    const removeListener = addSignOutListener(eraseAccountData);
    fakeApi.refuse("GET /me", refusals.unauthorized);

    await expect(getUser()).rejects.toMatchObject({ status: 401 });
    removeListener();

    expect(navigationRef.navigate).toHaveBeenCalledWith("SignIn", {});
    expect([store.get(tokenAtom), store.get(userAtom)]).toEqual([null, testUser]);
    expect(eraseAccountData).not.toHaveBeenCalled();
  });

  it("ignores a 401 for a token that was replaced meanwhile", async () => {
    await signInTestUser();
    fakeApi.refuse("GET /me", refusals.unauthorized);
    const response = getUser();
    store.set(tokenAtom, "new-token");

    await expect(response).rejects.toMatchObject({ status: 401 });

    expect(store.get(tokenAtom)).toBe("new-token");
  });

  it("drops the first account's queries when another account signs in", async () => {
    await signInTestUser();
    queryClient.setQueryData(["quotes"], ["private"]);

    await startSession(tokenStore, { token: "other", user: { ...testUser, id: "other" } });

    expect(queryClient.getQueryData(["quotes"])).toBeUndefined();
  });

  it("signs out while offline", async () => {
    await signInTestUser();
    fakeApi.refuse("POST /auth/sign-out", refusals.offline);

    await signOut(tokenStore);

    expect(store.get(userAtom)).toBeNull();
    expect(tokenStore.clear).toHaveBeenCalled();
  });

  it("ignores a token left in the keychain by an earlier install", async () => {
    await restoreSession({ ...tokenStore, read: async () => "old-token" });

    expect(store.get(tokenAtom)).toBeNull();
  });
});

describe("the sign-in gate", () => {
  it.each([
    ["resumes a double tap once after sign-in", true, 1],
    ["drops the action if the guest closes the screen", false, 0],
  ])("%s", async (_name, isSignedIn, expectedCallCount) => {
    const action = jest.fn();
    runSignedIn(action);
    runSignedIn(action);

    signInPrompt.settle(isSignedIn);
    signInPrompt.settle(true);
    await Promise.resolve();

    expect(action).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe("a 402", () => {
  async function sendRefusedCall() {
    await signInTestUser();
    fakeApi.refuse("PATCH /me", refusals.packRequired);
    const response = sendRequest("patch", "/me", { body: { displayName: "Mina" } });
    await waitFor(() =>
      expect(navigationRef.navigate).toHaveBeenCalledWith("Paywall", { pack: "self" }),
    );
    return { response };
  }

  it("sends the call again after a purchase", async () => {
    const { response } = await sendRefusedCall();
    fakeApi.answer("PATCH /me", (request) => request.body);

    paywallPrompt.settle(true);

    expect(await response).toEqual({ displayName: "Mina" });
  });

  it("reaches the caller if the user declines", async () => {
    const { response } = await sendRefusedCall();

    paywallPrompt.settle(false);

    await expect(response).rejects.toMatchObject({ status: 402 });
  });
});
