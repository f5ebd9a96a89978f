import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Pack, User } from "../../client/src/state/session";
import { API_URL } from "./addresses";
import { pressButton } from "./test";

export type Account = {
  token: string;
  user: User;
  /** Calls the API as this account and returns the JSON. Throws on a refusal. */
  callApi: typeof callApi;
};

const PRODUCT_ID_BY_PACK = { self: "duru.self.year", aiSelf: "duru.ai_self.year" };

export function createEmail(): string {
  return `traveller.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account through the API's real code flow. */
export async function createAccount(
  options: { displayName?: string; email?: string; pack?: Pack } = {},
): Promise<Account> {
  const { displayName = "Mina", email = createEmail(), pack } = options;
  const code = await receiveCode(email, () => callApi("POST", "/auth/code", { email }));
  const { token } = await callApi("POST", "/auth/verify", { email, code });
  const callAsAccount: typeof callApi = (method, path, body) => callApi(method, path, body, token);
  if (pack) {
    await callAsAccount("POST", "/purchases", {
      store: "appStore",
      productId: PRODUCT_ID_BY_PACK[pack],
      purchaseId: `approved.${Date.now()}.${randomUUID()}`,
    });
  }
  const user = await callAsAccount("PATCH", "/me", { displayName });
  return { token, user, callApi: callAsAccount };
}

/** Makes the phone launch signed in. Call it before the first `page.goto`. */
export async function storeSession(page: Page, { token, user }: Account): Promise<void> {
  await page.context().addInitScript(
    (entries) => {
      // Only once, so that a sign-out survives a reload.
      if (localStorage.getItem("user") !== null) return;
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
    },
    { user: JSON.stringify(user), "preview.token": token },
  );
}

/** Creates an account and makes the phone launch signed in to it. */
export async function signInPhone(
  page: Page,
  options?: Parameters<typeof createAccount>[0],
): Promise<Account> {
  const account = await createAccount(options);
  await storeSession(page, account);
  return account;
}

/** On the open Sign-in screen, enters `email` and returns the mailed code. */
export async function submitEmail(page: Page, t: TFunction, email: string): Promise<string> {
  await page.getByRole("textbox", { name: t("signIn.email.label") }).fill(email);
  return receiveCode(email, () => pressButton(page, t("signIn.email.submit")));
}

export async function submitCode(page: Page, t: TFunction, code: string): Promise<void> {
  await page.getByRole("textbox", { name: t("signIn.code.label") }).fill(code);
}

/** Completes the open Sign-in screen as a new user. */
export async function signUpOnScreen(page: Page, t: TFunction, email = createEmail()) {
  await submitCode(page, t, await submitEmail(page, t, email));
  await page.getByRole("textbox", { name: t("signIn.name.label") }).fill("Mina");
  await pressButton(page, t("signIn.continue"));
}

async function receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
  const listMail = async () =>
    (await callApi("GET", `/dev/mail?to=${encodeURIComponent(email)}`)).messages;
  const earlierCount = (await listMail()).length;
  await requestCode();
  await expect.poll(async () => (await listMail()).length).toBeGreaterThan(earlierCount);
  return (await listMail())[0].text.match(/\d{6}/)[0];
}

async function callApi(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${token ?? ""}` },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}
