import { readFile } from "node:fs/promises";
import {
  createAccount,
  createEmail,
  signInPhone,
  signUpOnScreen,
  submitCode,
  submitEmail,
} from "../support/accounts";
import { openRouteResult } from "../support/planning";
import { expect, pressButton, test } from "../support/test";

test("a guest signs up, the action resumes, and the session survives a restart", async ({
  page,
  t,
}) => {
  const email = createEmail();
  await page.goto("/account");
  await pressButton(page, t("account.notifications.title"));
  await signUpOnScreen(page, t, email);
  await expect(
    page.getByRole("switch", { name: t("account.notifications.prepAlerts") }),
  ).toBeVisible();

  await page.goto("/account");

  await expect(page.getByText(email)).toBeVisible();
});

test("a revoked session returns to sign-in and recovers", async ({ page, t }) => {
  const account = await signInPhone(page);
  await account.callApi("POST", "/auth/sign-out");

  await page.goto("/account");
  await expect(page.getByText(t("signIn.sessionEnded"))).toBeVisible();
  await submitCode(page, t, await submitEmail(page, t, account.user.email));

  await expect(page.getByRole("button", { name: t("account.editName") })).toBeVisible();
  await expect(page.getByText(t("account.sessionEnded"))).toBeHidden();
});

test("a traveller renames themselves and switches to Korean", async ({ page, t }) => {
  const account = await signInPhone(page);
  await page.goto("/account");
  await pressButton(page, t("account.editName"));
  await page.getByRole("textbox", { name: t("signIn.name.label") }).fill("민아");
  await pressButton(page, t("common.save"));
  await pressButton(page, new RegExp(t("account.language.title")));
  await page.getByRole("radio", { name: "한국어" }).click();

  await expect(page.getByRole("heading", { name: "계정" })).toBeVisible();
  await expect
    .poll(() => account.callApi("GET", "/me"))
    .toMatchObject({ displayName: "민아", language: "ko" });
});

test("signing out leaves no draft for the next account", async ({ page, t }) => {
  await signInPhone(page);
  await openRouteResult(page, t);
  await page.goto("/account");
  await pressButton(page, t("account.signOut.action"));
  await page
    .getByRole("button", { name: t("account.signOut.action") })
    .last()
    .click();
  await expect(page.getByText(t("account.guestTitle"))).toBeVisible();

  await page.getByRole("tab", { name: t("common.tabs.start") }).click();

  await expect(page.getByRole("button", { name: t("plan.start.europeTrip") })).toBeVisible();
  await expect(page.getByRole("button", { name: t("plan.start.continueDraft") })).toBeHidden();
});

test("a traveller exports their data and deletes the account", async ({ page, t }) => {
  const { user } = await signInPhone(page);
  await page.goto("/account");
  await pressButton(page, t("account.deletion.title"));
  const download = page.waitForEvent("download");
  await pressButton(page, t("account.deletion.exportFirst"));
  expect(await readFile(await (await download).path(), "utf8")).toContain(user.email);

  await pressButton(page, t("account.deletion.action"));
  await pressButton(page, t("common.delete"));

  await expect(page.getByText(t("account.guestTitle"))).toBeVisible();
  expect((await createAccount({ email: user.email })).user.id).not.toBe(user.id);
});
