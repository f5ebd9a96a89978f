import { expect, pressButton, test } from "../support/test";

test("Back from a linked screen opens its tab's first screen", async ({ page }) => {
  await page.goto("/guides/paris");

  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Guides", exact: true })).toBeVisible();
});
