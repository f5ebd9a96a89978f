import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Formatters } from "../../client/src/i18n/formatters";
import { getNextDateInMonth } from "../../client/src/utils/dates";
import { pressButton } from "./test";

/** The next 9 May that lies in a later month than today. */
export function getDepartureDate(): string {
  const isMay = new Date().getMonth() === 4;
  const year = Number(getNextDateInMonth(5).slice(0, 4)) + (isMay ? 1 : 0);
  return `${year}-05-09`;
}

export async function pickPostcards(page: Page, t: TFunction, names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole("textbox", { name: t("plan.picker.search") }).fill(name);
    await pressButton(page, t("plan.picker.add"));
  }
}

export async function pickDate(
  page: Page,
  t: TFunction,
  format: Formatters,
  date: string,
): Promise<void> {
  const day = page.getByRole("button", { name: format.date(date, "dayMonthYear"), exact: true });
  await page.getByRole("button", { name: t("tripForm.nextMonth") }).waitFor();
  while (!(await day.isVisible())) await pressButton(page, t("tripForm.nextMonth"));
  await day.click();
}

/** Stores a guest's draft and opens its Route Result. */
export async function openRouteResult(
  page: Page,
  t: TFunction,
  changes: object = {},
): Promise<void> {
  const draft = {
    pickedIds: ["rome", "paris", "interlaken"],
    requiredCityIds: [],
    companions: "couple",
    party: null,
    startDate: getDepartureDate(),
    days: 10,
    firstCityId: null,
    lastCityId: null,
    preferredMonth: null,
    ...changes,
  };
  await page.goto("/");
  await page.evaluate((json) => localStorage.setItem("draft", json), JSON.stringify(draft));
  await page.reload();
  await pressButton(page, t("plan.start.continueDraft"));
}
