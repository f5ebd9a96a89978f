import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { pressButton } from "./test";

/** The first reply of a new server also builds the indexes of names and routes. */
export const AI_TIMEOUT_MS = 30_000;

export async function askAssistant(page: Page, t: TFunction, question: string): Promise<void> {
  const input = page.getByRole("textbox", { name: t("assistant.placeholder") });
  await input.fill(question);
  await pressButton(page, t("composer.send"));
  await expect(input).toHaveValue("");
  await expect(page.getByText(t("assistant.thinking"))).toBeHidden({ timeout: AI_TIMEOUT_MS });
}

export async function submitDraft(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t("aiDraft.submit"));
  await expect(page.getByText(t("aiDraft.states.open.title"))).toBeVisible({
    timeout: AI_TIMEOUT_MS,
  });
}
