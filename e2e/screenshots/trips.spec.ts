import { addCalendarDays, getToday } from "../../client/src/utils/dates";
import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { createTripWithDueTrain } from "../support/bookings";
import { expect, pressButton, test } from "../support/test";
import {
  addCompanion,
  buildStops,
  chooseTripOption,
  createDayItem,
  createTrip,
  openTripDetail,
  renameTrip,
} from "../support/trips";

const TITLES = { en: "Our first Europe", ko: "우리의 첫 유럽" };

test("my trips", async ({ page, t, capture, language }) => {
  const account = await signInPhone(page, { displayName: "Jiwoo" });
  await page.goto("/trips");
  await expect(page.getByText(t("trips.list.borrow"))).toBeVisible();
  await capture("my-trips-empty");

  const stops = buildStops({
    prague: 3,
    vienna: 2,
    salzburg: 1,
    munich: 2,
    venice: 2,
    florence: 3,
  });
  const startDate = addCalendarDays(getToday(), 200);
  await addCompanion(account, await createTrip(account, { title: TITLES[language] }));
  await createTrip(account, { title: "Interrail", companions: "solo", days: 18, startDate, stops });
  await expect(page.getByRole("button", { name: "Interrail" })).toBeVisible();
  await capture("my-trips");
});

test("trip detail", async ({ page, t, capture, language }) => {
  const account = await signInPhone(page, { displayName: "Jiwoo" });
  const trip = await createTrip(account, { title: TITLES[language] });
  await createDayItem(account, trip, { stopId: trip.stops[2]?.id, dayOffset: 3, note: "Gelato" });
  await addCompanion(account, trip);
  await openTripDetail(page, trip);
  await capture("trip-detail");
  await page.getByText(t("route.nightOnPlane")).scrollIntoViewIfNeeded();
  await capture("trip-detail-route");

  await pressButton(page, t("trips.detail.menu"));
  await capture("trip-menu");
  await pressButton(page, t("trips.detail.duplicate"));
  await capture("trip-duplicate");
  await pressButton(page, t("common.close"));
  await expect(page.getByRole("dialog")).toBeHidden();

  await chooseTripOption(page, t, t("trips.settings.title"));
  for (const _ of [1, 2])
    await pressButton(page, t("common.decrease", { label: t("tripForm.days") }));
  await capture("trip-settings");
  await pressButton(page, t("trips.settings.review"));
  await capture("trip-settings-preview");
});

test("trip settings with bookings", async ({ page, t, capture }) => {
  await openTripDetail(page, await createTripWithDueTrain(await signInPhone(page)));
  await chooseTripOption(page, t, t("trips.settings.title"));
  await pressButton(page, t("format.days", { count: 7 }));
  await pressButton(page, t("trips.settings.review"));
  await page.getByText(t("trips.settings.mismatchedBookings", { count: 1 })).waitFor();
  await capture("trip-settings-bookings");
});

test("share", async ({ page, t, capture, language, openPhone }) => {
  const account = await signInPhone(page, { displayName: "Jiwoo" });
  const trip = await createTrip(account, { title: TITLES[language] });
  const ownPlace = { name: "Café de Flore", lat: 48.854, lng: 2.3326 };
  await createDayItem(account, trip, {
    ownPlace,
    startTime: "09:30",
    dayOffset: 1,
    note: "Terrace",
  });
  await createDayItem(account, trip, { dayOffset: 1, note: "Seine walk" });
  await account.callApi("PUT", `/trips/${trip.id}/share`, { showsNotes: true });
  await addCompanion(account, trip);
  await openTripDetail(page, trip);
  await pressButton(page, new RegExp(`^${t("share.title")}`));
  await expect(page.getByText(t("share.heading"))).toBeVisible();
  await capture("share");

  const { token } = await account.callApi("POST", `/trips/${trip.id}/share`);
  const guestPage = await openPhone();
  await guestPage.goto(`/share/${token}`);
  await expect(guestPage.getByText(t("share.join.heading"))).toBeVisible();
  await capture("share-invitation", guestPage);
  await guestPage.goto(`${API_URL}/share/${token}`);
  await capture("share-page", guestPage);
  await guestPage
    .getByText("Seine walk")
    .evaluate((note) => note.scrollIntoView({ block: "center" }));
  await capture("share-page-days", guestPage);

  await page.goto("/share/expired");
  await expect(page.getByText(t("share.join.failedTitle"))).toBeVisible();
  await capture("share-link-reset");
});

test("sync states", async ({ page, t, capture, language }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await openTripDetail(page, trip);
  await expect(page.locator("img[src$='rome.svg']").last()).toHaveJSProperty("complete", true);
  await page.context().setOffline(true);
  await renameTrip(page, t, TITLES[language].concat("!"));
  await capture("trip-detail-offline");

  await account.callApi("DELETE", `/trips/${trip.id}`);
  await page.context().setOffline(false);
  await expect(page.getByText(t("trips.detail.goneTitle"))).toBeVisible();
  await capture("trip-gone");
  await pressButton(page, t("sync.review"));
  await capture("not-synced");
});
