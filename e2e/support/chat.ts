import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { type Account, createAccount } from "./accounts";
import { pressButton } from "./test";
import type { Trip } from "./trips";

export type UploadedFile = { name: string; mimeType: string; buffer: Buffer };

/** Signs in the dev server's one planner. */
export async function signInPlanner(): Promise<Account> {
  let planner: Account | undefined;
  // A parallel test that asks for this address's code invalidates the earlier one.
  await expect(async () => {
    planner = await createAccount({ email: "planner@example.com", displayName: "Jiwoo" });
  }).toPass();
  return planner as Account;
}

export function postMessage(sender: Account, trip: Trip, text: string): Promise<unknown> {
  return sender.callApi("POST", `/trips/${trip.id}/messages`, { text });
}

export function getComposer(page: Page, t: TFunction): Locator {
  return page.getByRole("textbox", { name: t("chat.placeholder"), exact: true });
}

export async function sendMessage(page: Page, t: TFunction, text: string): Promise<void> {
  await getComposer(page, t).fill(text);
  await pressButton(page, t("composer.send"));
}

export async function sendAttachment(page: Page, t: TFunction, file: UploadedFile): Promise<void> {
  const kind = file.mimeType.startsWith("image/") ? "photo" : "file";
  await pressButton(page, t("chat.attach.title"));
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, new RegExp(`^${t(`chat.attach.${kind}`)},`));
  await (await chooser).setFiles(file);
}

export function buildPdf(name: string, sizeBytes = 200_000): UploadedFile {
  return { name, mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7".padEnd(sizeBytes)) };
}
