import { expect, test } from "../support/test";

test("start", async ({ page, t, capture }) => {
  await page.goto("/");
  await expect(page.getByRole("tab", { name: t("common.tabs.start") })).toBeVisible();
  await capture("start");
});
