import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { pressButton } from "./test";
import type { Trip } from "./trips";

export async function openStudio(page: Page, t: TFunction, trip: Trip): Promise<void> {
  await page.goto(`/trips/${trip.id}/studio`);
  await expect(page.getByRole("heading", { name: t("studio.title"), exact: true })).toBeVisible();
}

export function getStopRows(page: Page): Locator {
  return page.getByRole("listitem").filter({ has: page.getByTestId("drag-handle") });
}

export async function addNight(page: Page, t: TFunction, city: string): Promise<void> {
  await pressButton(page, t("common.increase", { label: t("studio.stop.nights", { city }) }));
}

export async function addCityBySearch(page: Page, t: TFunction, city: string): Promise<void> {
  await pressButton(page, t("common.searchCity"));
  await page.getByRole("dialog").getByRole("textbox").fill(city);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${city},`) })
    .click();
}
