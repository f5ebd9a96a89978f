import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Schemas } from "../../client/src/api/types";
import { type Account, createAccount } from "./accounts";
import { getDepartureDate } from "./planning";
import { pressButton } from "./test";

export type Trip = Schemas["TripDetail"];

export function buildStops(nightsByCityId: Record<string, number>): object[] {
  return Object.entries(nightsByCityId).map(([cityId, nights]) => ({
    id: randomUUID(),
    cityId,
    nights,
  }));
}

/** Saves Paris 3, Interlaken 2 and Rome 3 nights from the next 9 May. `fields` are API fields. */
export function createTrip(owner: Account, fields: object = {}): Promise<Trip> {
  return owner.callApi("PUT", `/trips/${randomUUID()}`, {
    title: "Our first Europe",
    companions: "couple",
    startDate: getDepartureDate(),
    days: 10,
    stops: buildStops({ paris: 3, interlaken: 2, rome: 3 }),
    ...fields,
  });
}

/** Adds an item, by default to the first day. */
export function createDayItem(
  editor: Account,
  trip: Trip,
  fields: object,
): Promise<Schemas["DayItem"]> {
  const item = { stopId: trip.stops[0]?.id, dayOffset: 0, ...fields };
  return editor.callApi("PUT", `/trips/${trip.id}/day-items/${randomUUID()}`, item);
}

export async function addCompanion(
  owner: Account,
  trip: Trip,
  displayName = "Minho",
): Promise<Account> {
  const companion = await createAccount({ displayName });
  const { token } = await owner.callApi("POST", `/trips/${trip.id}/share`);
  await companion.callApi("POST", `/share/${token}`);
  return companion;
}

export async function openTripDetail(page: Page, trip: Trip): Promise<void> {
  await page.goto(`/trips/${trip.id}`);
  await expectTripDetail(page, trip.title);
}

export async function expectTripDetail(page: Page, title: string): Promise<void> {
  await expect(page).toHaveURL(/\/trips\/[\w-]+/);
  await expect(page.getByRole("heading", { name: title, exact: true }).first()).toBeVisible();
}

export async function chooseTripOption(page: Page, t: TFunction, option: string): Promise<void> {
  await pressButton(page, t("trips.detail.menu"));
  await page.getByRole("dialog").getByRole("button", { name: option, exact: true }).click();
}

export async function renameTrip(page: Page, t: TFunction, title: string): Promise<void> {
  await chooseTripOption(page, t, t("trips.detail.rename"));
  await page.getByRole("textbox", { name: t("trips.detail.nameLabel") }).fill(title);
  await pressButton(page, t("common.save"));
  await expectTripDetail(page, title.trim());
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name: label, exact: true }).click();
}
