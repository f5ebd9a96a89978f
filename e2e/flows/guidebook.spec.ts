import { execFileSync } from "node:child_process";
import type { Page } from "@playwright/test";
import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { expect, pressButton, test } from "../support/test";
import { buildStops, createDayItem, createTrip, openTripDetail } from "../support/trips";

const RENDER_TIMEOUT_MS = 60_000;

async function readOpenedPdf(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return execFileSync("pdftotext", [await download.path(), "-"], { encoding: "utf8" });
}

test("a guidebook is made, updated, and opens after a launch without a server", async ({
  page,
  t,
}) => {
  test.slow();
  const account = await signInPhone(page, { pack: "self" });
  const trip = await createTrip(account, { days: 4, stops: buildStops({ paris: 2 }) });
  await openTripDetail(page, trip);
  await pressButton(page, /^PDF guidebook/);
  await pressButton(page, t("guidebook.buttons.none"));
  const readyHeading = page.getByRole("heading", { name: t("guidebook.headlines.ready") });
  await expect(readyHeading).toBeVisible({ timeout: RENDER_TIMEOUT_MS });

  await createDayItem(account, trip, { note: "Dinner by the Seine" });
  await pressButton(page, t("guidebook.buttons.outdated"));
  await expect(readyHeading).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await expect(page.getByText(t("guidebook.saved"), { exact: true })).toBeVisible();

  // The preview needs a network to load, so only the API is unreachable.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  expect(await readOpenedPdf(page, t("guidebook.openOrShare"))).toContain("Dinner by the Seine");
});
