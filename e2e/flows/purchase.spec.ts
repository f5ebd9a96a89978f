import { signInPhone, signUpOnScreen } from "../support/accounts";
import { expect, pressButton, test } from "../support/test";

test("a guest signs up from the Paywall and buys a monthly plan", async ({ page, t }) => {
  await page.goto("/account");
  await pressButton(page, new RegExp(t("packs.offers.self")));
  await page
    .getByRole("radio", { name: t("packs.plans.month") })
    .last()
    .click();
  await pressButton(page, t("packs.buy.month", { price: "₩4,900" }));
  await signUpOnScreen(page, t);

  await expect(page.getByRole("button", { name: t("packs.manage") })).toBeVisible();
});

test("a payment that missed the server is delivered on the next launch", async ({ page, t }) => {
  await signInPhone(page);
  await page.route("**/purchases", (route) => route.abort());
  await page.goto("/account");
  await pressButton(page, new RegExp(t("packs.offers.self")));
  await pressButton(page, /₩29,000/);
  await expect(page.getByText(t("packs.errors.purchase_not_recorded"))).toBeVisible();

  await page.unroute("**/purchases");
  await page.goto("/account");

  await expect(page.getByText(t("packs.states.pass"), { exact: true })).toBeVisible();
});
