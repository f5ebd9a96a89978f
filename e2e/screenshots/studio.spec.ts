import { createAccount, signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { addCityBySearch, addNight, getStopRows, openStudio } from "../support/studio";
import { pressButton, test } from "../support/test";
import { buildStops, createTrip } from "../support/trips";

const CITY_NAMES = {
  en: { paris: "Paris", milan: "Milan", venice: "Venice" },
  ko: { paris: "파리", milan: "밀라노", venice: "베네치아" },
};

test("editing a route", async ({ page, t, language, capture }) => {
  const names = CITY_NAMES[language];
  // A new database has too few trips for percentages.
  await page.route(`${API_URL}/cities/interlaken/popularity`, async (route) => {
    const counts = { milan: 76, venice: 54, lucerne: 30, zermatt: 22, bern: 10, zurich: 8 };
    const nextStops = Object.entries(counts).map(([cityId, travellerCount]) => ({
      cityId,
      travellerCount,
      share: travellerCount / 200,
    }));
    const json = { cityId: "interlaken", travellerCount: 200, nextStops };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await openStudio(page, t, await createTrip(await signInPhone(page)));
  await capture("studio-classic");
  await getStopRows(page).nth(1).getByRole("button").first().click();
  await capture("studio");
  await getStopRows(page).nth(1).getByRole("button").first().click();
  await capture("studio-stop-options");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("studio.popularity.expand"));
  await capture("studio-popularity");
  await pressButton(page, t("studio.popularity.addNext", { city: names.milan }));
  await capture("studio-added");
  await addNight(page, t, names.paris);
  await capture("studio-over-limit");
  await pressButton(page, t("common.back"));
  await capture("studio-discard");
  await page.reload();
  await page.getByText(t("studio.restoredTitle")).waitFor();
  await capture("studio-restored");
});

test("a long route", async ({ page, t, capture }) => {
  const stops = [
    ...buildStops({ london: 4, paris: 4, amsterdam: 3, brussels: 2, berlin: 3, munich: 2 }),
    ...buildStops({ hallstatt: 0, prague: 3, "cesky-krumlov": 1, budapest: 3, vienna: 3 }),
    ...buildStops({ rome: 4, venice: 2, florence: 3, interlaken: 3, munich: 1 }),
  ];
  await openStudio(page, t, await createTrip(await signInPhone(page), { days: 45, stops }));
  await capture("studio-long");
  await pressButton(page, t("studio.expandList"));
  await capture("studio-list");
  await pressButton(page, t("studio.optimization.title"));
  await page.getByText(t("studio.optimization.basis")).waitFor();
  await capture("studio-optimization");
});

test("a night train", async ({ page, t, capture }) => {
  const stops = buildStops({ vienna: 3, venice: 2 });
  await openStudio(page, t, await createTrip(await signInPhone(page), { days: 8, stops }));
  await page.getByText(t("studio.leg.overnightOption")).click();
  await capture("studio-leg-options");
  await page.getByText(t("studio.leg.overnightNote")).click();
  await capture("studio-night-train");
  await pressButton(page, t("common.searchCity"));
  await capture("studio-search");
});

test("offline, and a change from another phone", async ({ page, t, language, capture }) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner, { days: 14 });
  await openStudio(page, t, trip);
  await addNight(page, t, CITY_NAMES[language].paris);
  await owner.callApi("PUT", `/trips/${trip.id}`, {
    title: trip.title,
    companions: trip.companions,
    startDate: trip.startDate,
    days: trip.days,
    stops: buildStops({ paris: 3, rome: 3 }),
  });
  await page.getByText(t("studio.remoteChangeTitle")).waitFor();
  await capture("studio-remote-change");

  await pressButton(page, t("common.undo"));
  await page.context().setOffline(true);
  await addCityBySearch(page, t, CITY_NAMES[language].venice);
  await capture("studio-offline");
});

test("a trip that is not the user's", async ({ page, t, capture }) => {
  await signInPhone(page);
  const trip = await createTrip(await createAccount());
  await page.goto(`/trips/${trip.id}/studio`);
  await page.getByText(t("trips.detail.goneTitle")).waitFor();
  await capture("studio-gone");
});
