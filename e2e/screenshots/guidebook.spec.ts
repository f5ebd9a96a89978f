import { signInPhone } from "../support/accounts";
import { expect, pressButton, test } from "../support/test";
import { createDayItem, createTrip, openTripDetail } from "../support/trips";

const RENDER_TIMEOUT_MS = 60_000;

test("locked and failed guidebook", async ({ page, t, language, capture }) => {
  const trip = await createTrip(await signInPhone(page));
  await page.goto(`/trips/${trip.id}/guidebook`);
  await expect(page.getByText(t("guidebook.buttons.locked"))).toBeVisible();
  await capture("guidebook-locked");

  const guidebooks = [{ language, status: "failed", file: null }];
  await page.route("**/guidebooks", (route) => route.fulfill({ json: { guidebooks } }));
  await page.reload();
  await expect(page.getByText(t("guidebook.failed.title"))).toBeVisible();
  await capture("guidebook-failed");
});

test("guidebook", async ({ page, t, capture }) => {
  test.slow();
  const account = await signInPhone(page, { pack: "self" });
  const trip = await createTrip(account);
  await openTripDetail(page, trip);
  const row = page.getByRole("button", { name: t("guidebook.title") });
  await row.scrollIntoViewIfNeeded();
  await capture("guidebook-row");
  await row.click();
  await expect(page.getByText(t("guidebook.headlines.intro"))).toBeVisible();
  await capture("guidebook-intro");

  await pressButton(page, t("guidebook.buttons.none"));
  await expect(page.getByText(t("guidebook.headlines.rendering"))).toBeVisible();
  await capture("guidebook-rendering");
  const savedTag = page.getByText(t("guidebook.saved"), { exact: true });
  await expect(savedTag).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await capture("guidebook-ready");

  await createDayItem(account, trip, { note: "Dinner" });
  await expect(page.getByText(t("guidebook.outdated.message"))).toBeVisible();
  await capture("guidebook-outdated");

  await page.context().setOffline(true);
  await expect(page.getByText(t("guidebook.offlineSaved"))).toBeVisible();
  await capture("guidebook-offline");
});
