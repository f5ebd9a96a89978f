import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Schemas } from "../../client/src/api/types";
import type { Account } from "./accounts";
import { pressButton } from "./test";
import type { Trip } from "./trips";

export async function publishTrip(owner: Account, trip: Trip): Promise<Trip> {
  await owner.callApi("PUT", `/trips/${trip.id}/visibility`, { visibility: "public" });
  return trip;
}

export function postComment(
  author: Account,
  trip: Trip,
  text: string,
  parentId?: string,
): Promise<Schemas["Comment"]> {
  return author.callApi("POST", `/trips/${trip.id}/comments`, { text, parentId });
}

export async function sendText(page: Page, t: TFunction, label: string, text: string) {
  await page.getByRole("textbox", { name: label }).fill(text);
  await pressButton(page, t("composer.send"));
}
