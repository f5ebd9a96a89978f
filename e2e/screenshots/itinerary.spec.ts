import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { Language } from "../../client/src/i18n/resources";
import { addCalendarDays } from "../../client/src/utils/dates";
import { type Account, signInPhone } from "../support/accounts";
import { fillField, openItinerary, selectDay } from "../support/itinerary";
import { expect, pressButton, setPreviewSetting, test } from "../support/test";
import { addCompanion, createDayItem, createTrip, type Trip } from "../support/trips";

const TEXTS = {
  en: {
    title: "Our first Europe",
    parisStay: "Hotel in Le Marais",
    romeStay: "Hotel in Monti",
    entrance: "Pyramid entrance",
    terrace: "Ask for a terrace table",
    note: "Pick up the SIM card",
    dinner: "Dinner in Monti",
    louvreTicket: "Louvre timed entry",
    colosseumTicket: "Colosseum and Forum",
  },
  ko: {
    title: "우리의 첫 유럽",
    parisStay: "마레 지구 호텔",
    romeStay: "몬티 호텔",
    entrance: "피라미드 입구",
    terrace: "테라스 자리 요청하기",
    note: "유심 찾기",
    dinner: "몬티에서 저녁",
    louvreTicket: "루브르 예약 입장",
    colosseumTicket: "콜로세움 통합권",
  },
};

async function createPlannedTrip(page: Page, language: Language): Promise<Trip> {
  const texts = TEXTS[language];
  const owner = await signInPhone(page, { displayName: "Jiwoo" });
  const trip = await createTrip(owner, { title: texts.title });
  await addCompanion(owner, trip);
  const dinner = { name: texts.dinner, lat: 41.8952, lng: 12.4916 };
  const items = [
    [0, 1, { placeId: "paris.louvre", startTime: "09:30", note: texts.entrance }],
    [0, 1, { placeId: "paris.bouillon-chartier", startTime: "13:00" }],
    [0, 1, { placeId: "paris.sacre-coeur", startTime: "14:30" }],
    [0, 1, { placeId: "paris.eiffel-tower", startTime: "18:00" }],
    [0, 2, { placeId: "paris.louvre" }],
    [0, 2, { placeId: "paris.palace-of-versailles" }],
    [0, 2, { placeId: "paris.disneyland-paris" }],
    [0, 3, { placeId: "paris.place-des-vosges" }],
    [1, 0, { note: texts.note }],
    [1, 9, { placeId: "paris.musee-rodin" }],
    [2, 1, { placeId: "rome.colosseum", startTime: "09:30" }],
    [2, 1, { placeId: "rome.pantheon", startTime: "13:30" }],
    [2, 1, { placeId: "rome.trevi-fountain", startTime: "15:30" }],
    [2, 1, { ownPlace: dinner, startTime: "19:00" }],
  ] as const;
  for (const [stopIndex, dayOffset, fields] of items) {
    await createDayItem(owner, trip, { stopId: trip.stops[stopIndex]?.id, dayOffset, ...fields });
  }
  await bookSegments(owner, trip, texts);
  return trip;
}

async function bookSegments(owner: Account, trip: Trip, texts: (typeof TEXTS)["en"]) {
  const findSegment = (type: string, fromCityId: string) =>
    trip.segments.find((segment) => segment.type === type && segment.fromCityId === fromCityId);
  const createStay = (cityId: string, title: string, lat: number, lng: number) => ({
    ...findSegment("stay", cityId),
    ...{ title, endTime: "11:00", location: { name: title, lat, lng }, reference: "HM4821" },
  });
  const createTicket = (placeId: string, title: string, dayIndex: number) => ({
    ...{ id: randomUUID(), type: "ticket", title, placeId, fromCityId: placeId.split(".")[0] },
    ...{ startDate: addCalendarDays(trip.startDate, dayIndex), startTime: "09:30" },
    reference: "TK-20931",
  });
  const segments = [
    createStay("paris", texts.parisStay, 48.8575, 2.3622),
    createStay("rome", texts.romeStay, 41.8975, 12.4965),
    { ...findSegment("train", "paris"), startTime: "12:22", endTime: "17:58" },
    { ...findSegment("flight", "rome"), startTime: "21:25", endTime: "15:45", reference: "Q7X2LM" },
    createTicket("paris.louvre", texts.louvreTicket, 1),
    createTicket("rome.colosseum", texts.colosseumTicket, 6),
  ];
  for (const segment of segments) {
    const path = `/trips/${trip.id}/segments/${segment.id}`;
    await owner.callApi("PUT", path, { ...segment, status: "booked" });
  }
}

test("itinerary", async ({ page, t, capture, language }) => {
  const trip = await createPlannedTrip(page, language);
  await openItinerary(page, t, trip, 2);
  await capture("itinerary");
  await page.getByRole("button", { name: t("itinerary.optimize.button") }).scrollIntoViewIfNeeded();
  await capture("itinerary-end");
  await page.getByText(/ → /).last().click();
  await capture("itinerary-transit");
  await pressButton(page, t("common.close"));

  await pressButton(page, t("itinerary.preview.title"));
  await pressButton(page, t("itinerary.preview.next"));
  await capture("day-preview");
  await pressButton(page, t("common.back"));

  await page.context().setOffline(true);
  await page.getByRole("listitem").nth(1).getByRole("button").click();
  await fillField(page, t("itinerary.form.optionalNote"), TEXTS[language].terrace);
  await capture("day-item");
  await pressButton(page, t("common.save"));
  await page.getByText(t("common.offlineTitle")).last().scrollIntoViewIfNeeded();
  await capture("itinerary-offline");
  await page.context().setOffline(false);

  const days = { arrival: 1, warnings: 3, travel: 4, empty: 5, home: 10 };
  for (const [name, number] of Object.entries(days)) {
    await selectDay(page, t, number);
    await capture(`itinerary-${name}`);
  }
  await page.getByRole("tab").last().click();
  await capture("itinerary-unscheduled");

  await selectDay(page, t, 5);
  await pressButton(page, t("itinerary.add.dayTrip"));
  await page
    .getByRole("button", { name: t("itinerary.dayTrip.add") })
    .first()
    .waitFor();
  await capture("itinerary-day-trip");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("itinerary.add.ownPlace"));
  await page.getByTestId("map").last().click();
  await fillField(page, t("itinerary.form.time"), "25:00");
  await pressButton(page, t("common.save"));
  await capture("day-item-own-place");
  await pressButton(page, new RegExp(`${t("itinerary.form.move")}$`));
  await capture("day-item-move");
});

test("on-trip", async ({ page, t, capture, language }) => {
  const trip = await createPlannedTrip(page, language);
  await setPreviewSetting(page.context(), "position", "41.8912,12.4905");
  await page.goto(`/trips/${trip.id}/today`);
  await expect(page.getByText(t("onTrip.beforeMessage"))).toBeVisible();
  await capture("on-trip-before");

  // The clock keeps running, because animations read it.
  const setTime = (dayIndex: number, time: string) =>
    page.clock.setSystemTime(`${addCalendarDays(trip.startDate, dayIndex)}T${time}+02:00`);
  await setTime(6, "10:20");
  await pressButton(page, t("onTrip.showPosition"));
  await pressButton(page, t("onTrip.showDay"));
  await capture("on-trip");
  await page.context().setOffline(true);
  await page.getByText(t("onTrip.now")).last().hover();
  await page.mouse.down();
  await page.mouse.move(100, 60, { steps: 10 });
  await page.mouse.up();
  await capture("on-trip-reservations");
  await page.context().setOffline(false);

  await page.getByRole("tab", { name: t("common.tabs.start") }).click();
  await capture("start-on-trip");
  await pressButton(page, new RegExp(`^${t("onTrip.title")}, `));
  await setTime(3, "11:10");
  await expect(
    page.getByRole("button", { name: new RegExp(TEXTS[language].note) }).first(),
  ).toBeVisible();
  await capture("on-trip-travel");
  await setTime(4, "10:00");
  await expect(page.getByText(t("onTrip.freeTitle"))).toBeVisible();
  await capture("on-trip-free");
  await setTime(9, "03:00");
  await expect(page.getByText(t("onTrip.reference", { reference: "Q7X2LM" }))).toBeVisible();
  await capture("on-trip-home");
  await setTime(11, "12:00");
  await expect(page.getByText(t("onTrip.afterTitle"))).toBeVisible();
  await capture("on-trip-after");
});
