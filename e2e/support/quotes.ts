import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Account } from "./accounts";
import { pressButton } from "./test";
import type { Trip } from "./trips";

/** The dev server's price provider chooses its behaviour by a traveller's age. */
export const FAILING_PARTY = { ages: [99, 30], roomCount: 1 };
export const SLOW_PARTY = { ages: [98, 30], roomCount: 1 };
export const TEST_PASS_PARTY = { ages: [97], roomCount: 1 };

export async function createQuote(account: Account, trip: Trip): Promise<void> {
  const { id } = await account.callApi("POST", `/trips/${trip.id}/quotes`);
  const getStatus = async () =>
    (await account.callApi("GET", `/trips/${trip.id}/quotes/${id}`)).status;
  await expect.poll(getStatus).toBe("ready");
}

export async function correctFare(page: Page, t: TFunction, index: number, fare: string) {
  const [labelPrefix] = t("eurail.fare.edit", { segment: "|", fare: "|" })
    .split("|")
    .sort((left, right) => right.length - left.length);
  await page.getByRole("button", { name: labelPrefix }).nth(index).click();
  await page.getByRole("textbox", { name: t("eurail.fare.label") }).fill(fare);
  await pressButton(page, t("common.save"));
  await expect(page.getByRole("dialog")).toBeHidden();
}
