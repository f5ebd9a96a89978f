import { randomUUID } from "node:crypto";
import { addCalendarDays } from "../../client/src/utils/dates";
import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { attachFile, createTripWithDueTrain, findSegment, saveSegment } from "../support/bookings";
import { expect, pressButton, setPreviewSetting, test } from "../support/test";
import { createTrip, openTripDetail } from "../support/trips";

const TEXTS = {
  en: { trip: "Our first Europe", hotel: "Hotel in Le Marais", ticket: "Louvre timed entry" },
  ko: { trip: "우리의 첫 유럽", hotel: "마레 지구 호텔", ticket: "루브르 예약 입장" },
};

test("bookings", async ({ page, t, capture, language }) => {
  await setPreviewSetting(page.context(), "notificationPermission", "denied");
  const texts = TEXTS[language];
  const account = await signInPhone(page, { pack: "self" });
  const trip = await createTripWithDueTrain(account, { title: texts.trip });
  await account.callApi("POST", `/trips/${trip.id}/quotes`);
  const stay = { title: texts.hotel, pricePaid: { amount: "540", currency: "EUR" } };
  await saveSegment(account, trip, {
    ...findSegment(trip, "stay", "paris"),
    ...stay,
    status: "booked",
  });
  await saveSegment(account, trip, { ...findSegment(trip, "stay", "rome"), alertOn: false });
  const ticket = { title: texts.ticket, startDate: addCalendarDays(trip.startDate, 1) };
  await saveSegment(account, trip, { ...ticket, type: "ticket", fromCityId: "paris" });
  const goBack = () => pressButton(page, t("common.back"));
  const openRow = (index: number) =>
    page
      .getByRole("button", { name: /^\S+ → / })
      .nth(index)
      .click();

  await page.goto("/trips");
  await expect(page.getByRole("button", { name: t("alerts.dismiss") })).toBeVisible();
  await capture("my-trips-alert");
  await page.getByRole("button", { name: texts.trip }).click();
  await capture("trip-detail-alert");
  await pressButton(page, new RegExp(`^${t("bookings.title")},`));
  await capture("bookings");
  await page.getByText(t("bookings.exportCalendar")).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await capture("bookings-end");
  await pressButton(page, new RegExp(`^${t("alerts.channelName")},`));
  await capture("notification-settings-denied");
  await goBack();

  await openRow(1);
  await capture("booking-due");
  await pressButton(page, t("bookings.markBooked"));
  await capture("booking-form");
  const price = page.getByRole("textbox", { name: t("bookings.fields.price") });
  await price.fill("£45");
  await page.mouse.wheel(0, 200);
  await capture("booking-form-price");
  await pressButton(page, `${t("bookings.fields.currency")}, GBP`);
  await capture("booking-form-currency");
  await pressButton(page, /^KRW /);
  await price.clear();
  await goBack();
  await goBack();
  await openRow(0);
  await attachFile(page, t, "항공권.pdf");
  await expect(page.getByText(t("bookings.files.success"))).toBeVisible();
  await capture("booking-booked");
  await goBack();
  await pressButton(page, t("bookings.add"));
  await pressButton(page, t("common.save"));
  await capture("booking-form-errors");
  await goBack();

  const startDate = addCalendarDays(trip.startDate, 7);
  await account.callApi("PUT", `/trips/${trip.id}`, { ...trip, startDate });
  await expect(page.getByText(t("bookings.check"), { exact: true }).first()).toBeVisible();
  await page.context().setOffline(true);
  await page.mouse.wheel(0, -2000);
  await capture("bookings-flagged-offline");
  await openRow(0);
  await capture("booking-flagged-offline");
});

test("bookings without data", async ({ page, t, capture, language }) => {
  const trip = await createTrip(await signInPhone(page), { title: TEXTS[language].trip });
  const isTripCall = (url: URL) => url.href.startsWith(`${API_URL}/trips`);
  await page.route(isTripCall, () => {});
  await page.goto(`/trips/${trip.id}/bookings`);
  await expect(page.getByRole("heading", { name: t("bookings.title") })).toBeVisible();
  await capture("bookings-loading");

  await page.route(isTripCall, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: t("common.retry") }).last()).toBeVisible();
  await capture("bookings-offline");

  await page.unroute(isTripCall);
  await page.goto(`/trips/${trip.id}/bookings/${randomUUID()}`);
  await expect(page.getByText(t("bookings.goneTitle"))).toBeVisible();
  await capture("booking-gone");
});

test("ticket upload", async ({ page, t, capture, language }) => {
  const account = await signInPhone(page);
  const trip = await createTripWithDueTrain(account, { title: TEXTS[language].trip });
  await page.goto(`/trips/${trip.id}/bookings/${trip.segments[0]?.id}`);
  await attachFile(page, t, "ticket.pdf", "Not a PDF");
  await expect(page.getByText(t("files.errors.unsupported_file"))).toBeVisible();
  await capture("booking-upload-refused");

  await page.route("**/files/*", () => {});
  await attachFile(page, t, "항공권.pdf");
  await capture("booking-uploading");
});

test("checklist", async ({ page, t, capture, language }) => {
  const trip = await createTrip(await signInPhone(page), { title: TEXTS[language].trip });
  await openTripDetail(page, trip);
  await pressButton(page, new RegExp(`^${t("bookings.title")},`));
  await capture("bookings-without-pack");
  await pressButton(page, t("common.back"));
  await pressButton(page, new RegExp(`^${t("checklist.title")},`));
  await page.getByRole("checkbox").first().click();
  await pressButton(page, t("checklist.ideas.insurance"));
  await capture("checklist");
});
