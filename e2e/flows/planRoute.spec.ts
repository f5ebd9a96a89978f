import { getDepartureDate, openRouteResult, pickDate, pickPostcards } from "../support/planning";
import { expect, pressButton, test } from "../support/test";

test("a guest picks three postcards and gets a route of eight nights", async ({
  page,
  t,
  format,
}) => {
  await page.goto("/");
  await pressButton(page, "Europe Trip");
  await pickPostcards(page, t, ["Rome", "Paris", "Interlaken"]);
  await pressButton(page, "Continue with 3 places");
  await pickDate(page, t, format, getDepartureDate());
  await pressButton(page, "Show my route");

  await expect(page.getByRole("heading", { name: "8 nights, 10 days" })).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([/Paris|Rome/, /Interlaken/, /Paris|Rome/]);
});

test("a guest's draft survives a restart", async ({ page, t }) => {
  await page.goto("/");
  await pressButton(page, "Europe Trip");
  await pickPostcards(page, t, ["프라하"]);

  await page.goto("/");
  await pressButton(page, "Continue planning");

  await expect(page.getByRole("button", { name: "Remove Prague" })).toBeVisible();
});

test("the taste quiz preselects postcards", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Get Recommendations");
  await page.getByRole("checkbox", { name: "Art" }).click();
  await pressButton(page, "Find my postcards");

  await expect(page.getByRole("button", { name: /Continue with \d places/ })).toBeEnabled();
});

test("a city that did not fit joins the route as a must-see", async ({ page, t }) => {
  await openRouteResult(page, t, { pickedIds: ["london", "paris", "rome", "tallinn"], days: 8 });

  await pressButton(page, "Must-see: Tallinn");

  await expect(page.getByRole("listitem").filter({ hasText: "Tallinn" })).toBeVisible();
});
