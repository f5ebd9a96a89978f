import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { expect, pressButton, test } from "../support/test";
import { createDayItem, createTrip } from "../support/trips";

const NAMES = {
  en: { country: /^Italy,/, place: "Louvre" },
  ko: { country: /^이탈리아,/, place: "루브르" },
};

async function closeSheet(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t("common.close"));
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("guides", async ({ page, t, capture, language }) => {
  await createTrip(await signInPhone(page));
  await page.goto("/guides");
  await expect(page.getByText(t("guides.tripCities"))).toBeVisible();
  await capture("guides");

  const search = page.getByRole("textbox", { name: t("common.searchCity") });
  await search.fill("san");
  await capture("guides-search");
  await search.fill("zzz");
  await capture("guides-search-empty");
  await pressButton(page, t("guides.browse"));
  await pressButton(page, NAMES[language].country);
  await capture("guides-country");
});

test("city guide", async ({ page, t, capture, language }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await createDayItem(account, trip, { placeId: "paris.eiffel-tower", dayOffset: 1 });
  await page.goto("/guides/paris");
  await expect(
    page.getByRole("button", { name: `${t("guides.onDay", { number: 2 })}: ` }),
  ).toBeVisible();
  await capture("city-guide");

  await pressButton(page, t("guides.transit.button"));
  await expect(page.getByText(t("guides.transit.lines"))).toBeVisible();
  await capture("city-guide-transit");
  await closeSheet(page, t);
  await pressButton(page, t("guides.pass.button"));
  await capture("city-guide-pass");
  await closeSheet(page, t);

  await pressButton(page, new RegExp(`^${NAMES[language].place}`));
  await capture("city-guide-place");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("guides.addToDay") })
    .click();
  await capture("city-guide-day-picker");
  await closeSheet(page, t);

  await pressButton(page, t("guides.themes.food"));
  await page
    .getByRole("button", { name: t("guides.pin", { name: "" }) })
    .nth(3)
    .click();
  await capture("city-guide-pin");
  await page.getByRole("textbox").fill("zzz");
  await capture("city-guide-empty");

  await page.goto(`/trips/${trip.id}/add-from-guide?stopId=${trip.stops[1]?.id}&dayOffset=1`);
  await page
    .getByRole("button", { name: `${t("guides.add")}: ` })
    .first()
    .click();
  await capture("add-from-guide");
  await pressButton(page, t("guides.transit.button"));
  await capture("city-guide-no-transit");
});

test("city guide without data", async ({ page, t, capture }) => {
  const placesRequest = page.waitForRequest(`${API_URL}/cities/prague/places`);
  await page.route(`${API_URL}/cities/prague/places`, () => {});
  await page.goto("/guides/prague");
  await placesRequest;
  await capture("city-guide-loading");

  await page.route(`${API_URL}/cities/prague/places`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("city-guide-offline");
});
