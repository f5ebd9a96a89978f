import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Trip } from "./trips";

export async function openItinerary(
  page: Page,
  t: TFunction,
  trip: Trip,
  dayNumber: number,
): Promise<void> {
  await page.goto(`/trips/${trip.id}/itinerary`);
  await selectDay(page, t, dayNumber);
}

export async function selectDay(page: Page, t: TFunction, number: number): Promise<void> {
  const day = t("trips.dayNumber", { number });
  await page.getByRole("tab", { name: new RegExp(`^${day},`) }).click();
  await expect(page.getByRole("heading", { name: new RegExp(`^${day}`) })).toBeVisible();
}

export function getItemCards(page: Page): Locator {
  return page.getByRole("listitem");
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text);
}
