import type { Page } from "@playwright/test";
import { signInPhone } from "../support/accounts";
import { correctFare, createQuote, FAILING_PARTY, SLOW_PARTY } from "../support/quotes";
import { expect, pressButton, test } from "../support/test";
import { buildStops, createTrip, openTripDetail } from "../support/trips";

const FAMILY_TRIP = {
  companions: "family",
  days: 12,
  party: { ages: [41, 39, 66, 13, 9, 3], roomCount: 2 },
  stops: buildStops({ munich: 2, lucerne: 2, interlaken: 2, zermatt: 2, milan: 2 }),
};

function scrollToText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).last();
  return element.evaluate((node) => node.scrollIntoView({ block: "center" }));
}

test("quote", async ({ page, t, capture }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account, { party: SLOW_PARTY });
  await page.goto(`/trips/${trip.id}/quote`);
  await expect(page.getByText(t("quote.intro.title"))).toBeVisible();
  await capture("quote-confirm");
  await pressButton(page, t("quote.confirm.buttons.free"));
  await expect(page.getByText(t("quote.pending.title"))).toBeVisible();
  await capture("quote-pending");
  await expect(page.getByText(t("quote.lowest")).first()).toBeVisible({ timeout: 30_000 });
  await capture("quote");
  await pressButton(page, t("quote.sections.stays"));
  await capture("quote-stays");
  await pressButton(page, t("quote.sections.transport"));
  await capture("quote-transport");

  await account.callApi("PUT", `/trips/${trip.id}`, { ...trip, days: 11 });
  await page.reload();
  await expect(page.getByText(t("quote.outdated.title"))).toBeVisible();
  await capture("quote-outdated");
  await pressButton(page, t("quote.outdated.update"));
  await capture("quote-locked");
  await pressButton(page, t("common.close"));
  await page.context().setOffline(true);
  await capture("quote-offline");
});

test("failed quote and locked calculator", async ({ page, t, capture }) => {
  const trip = await createTrip(await signInPhone(page), { party: FAILING_PARTY });
  await page.goto(`/trips/${trip.id}/quote`);
  await pressButton(page, t("quote.confirm.buttons.free"));
  await expect(page.getByText(t("quote.failed.title"))).toBeVisible();
  await capture("quote-failed");
  await page.goto(`/trips/${trip.id}/eurail`);
  await expect(page.getByText(t("eurail.locked.title"))).toBeVisible();
  await capture("eurail-locked");
});

test("family quote and calculator", async ({ page, t, capture }) => {
  const account = await signInPhone(page, { pack: "self" });
  const trip = await createTrip(account, FAMILY_TRIP);
  await createQuote(account, trip);
  await createQuote(account, trip);
  await page.goto(`/trips/${trip.id}/quote`);
  await expect(page.getByText(t("quote.flights.cheapest"), { exact: true })).toBeVisible();
  await capture("quote-estimates");
  await page.getByRole("checkbox").first().click();
  await expect(page.getByRole("checkbox").first()).toBeChecked();
  await pressButton(page, t("quote.sections.swiss"));
  await capture("quote-swiss");
  await scrollToText(page, t("quote.notIncluded.title"));
  await capture("quote-notes");
  await pressButton(page, t("quote.history.title"));
  await capture("quote-history");

  await page.route("**/eurail-comparison", (route) => route.abort());
  await page.goto(`/trips/${trip.id}/eurail`);
  await page.getByText(t("common.offlineTitle")).waitFor();
  await capture("eurail-offline");
  await page.unroute("**/eurail-comparison");
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("eurail.segments.title"))).toBeVisible();
  await capture("eurail-singles");
  await correctFare(page, t, 0, "900,000");
  await expect(page.getByText(t("eurail.verdict.paysOff"))).toBeVisible();
  await capture("eurail-calculator");
  await scrollToText(page, t("eurail.cityInfo"));
  await capture("eurail-passes");
  await pressButton(page, t("eurail.dayTrip.add"));
  await page.getByRole("dialog").getByRole("button").nth(4).click();
  await capture("eurail-day-trip");
  await openTripDetail(page, trip);
  await scrollToText(page, t("eurail.tile.title"));
  await capture("trip-detail-prices");
});
