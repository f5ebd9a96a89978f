import { randomUUID } from "node:crypto";
import { createEmail, signInPhone, submitCode, submitEmail } from "../support/accounts";
import { expect, pressButton, setPreviewSetting, test } from "../support/test";

test("sign-in", async ({ page, t, capture }) => {
  await page.goto("/account");
  await expect(page.getByText(t("account.guestTitle"))).toBeVisible();
  await capture("account-guest");
  await pressButton(page, t("signIn.action"));
  await capture("sign-in-email");
  const code = await submitEmail(page, t, createEmail());
  await submitCode(page, t, "482");
  await capture("sign-in-code");
  await submitCode(page, t, code === "000000" ? "111111" : "000000");
  await expect(page.getByText(t("signIn.errors.incorrect_code"))).toBeVisible();
  await capture("sign-in-code-incorrect");
  await submitCode(page, t, code);
  await expect(page.getByText(t("signIn.name.title"))).toBeVisible();
  await capture("sign-in-name");
});

test("sign-in of an earlier account", async ({ page, t, language, capture }) => {
  // The notice shows once, so each language has a sample account of its own.
  const email = language === "ko" ? "earlier.ko@example.com" : "earlier@example.com";
  await page.goto("/sign-in");
  await submitCode(page, t, await submitEmail(page, t, email));
  await expect(page.getByText(t("signIn.linked.message", { email }))).toBeVisible();
  await capture("sign-in-linked");
});

test("account", async ({ page, t, capture }) => {
  const account = await signInPhone(page);
  await account.callApi("POST", "/purchases", {
    store: "appStore",
    productId: "duru.self.month",
    purchaseId: `approved.${Date.now()}.${randomUUID()}`,
  });
  await page.goto("/account");
  await expect(page.getByText(t("packs.manage"))).toBeVisible();
  await capture("account");
  const overlays = [
    ["account-name", t("account.editName"), t("common.close")],
    ["account-language", t("account.language.title"), t("common.close")],
    ["notification-settings", t("account.notifications.title"), t("common.back")],
    ["credits", t("credits.title"), t("common.back")],
    ["terms", t("legal.terms.title"), t("common.back")],
    ["help", t("legal.support.title"), t("common.back")],
    ["sign-out", t("account.signOut.action"), t("common.cancel")],
    ["delete-account", t("account.deletion.title"), t("common.back")],
  ];
  for (const [name, openLabel, closeLabel] of overlays) {
    await pressButton(page, new RegExp(`^${openLabel}`));
    await capture(name);
    await pressButton(page, closeLabel);
  }
});

test("paywall", async ({ page, context, t, capture }) => {
  await signInPhone(page);
  await setPreviewSetting(context, "store", "decline");
  await page.goto("/account");
  await pressButton(page, new RegExp(t("packs.offers.self")));
  await capture("paywall");
  await page.getByRole("radio", { name: t("packs.names.aiSelf") }).click();
  await pressButton(page, /₩49,000/);
  await expect(page.getByText(t("packs.errors.purchase_failed"))).toBeVisible();
  await capture("paywall-declined");
  await context.setOffline(true);
  await capture("paywall-offline");
});

test("paywall without a store", async ({ page, context, t, capture }) => {
  await setPreviewSetting(context, "store", "unavailable");
  await page.goto("/account");
  await pressButton(page, new RegExp(t("packs.offers.self")));
  await expect(page.getByText(t("packs.errors.store_unavailable"))).toBeVisible();
  await capture("paywall-unavailable");
});
