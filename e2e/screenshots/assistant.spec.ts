import type { Page } from "@playwright/test";
import { signInPhone } from "../support/accounts";
import { askAssistant, submitDraft } from "../support/assistant";
import { expect, pressButton, test } from "../support/test";
import { buildStops, createDayItem, createTrip } from "../support/trips";

const CHANGES = { en: "Add Florence for 2 nights", ko: "피렌체 2박 추가해 줘" };

/** Answers `url` with `json` until the returned function is called. */
async function answerWith(page: Page, url: string, json: object): Promise<() => Promise<void>> {
  await page.route(url, (route) =>
    route.fulfill({ json, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  return () => page.unroute(url);
}

test("draft", async ({ page, t, capture }) => {
  const account = await signInPhone(page, { pack: "aiSelf" });
  const trip = await createTrip(account, { days: 5, stops: buildStops({ paris: 2, bruges: 1 }) });
  await createDayItem(account, trip, { dayOffset: 1, placeId: "paris.louvre", startTime: "09:30" });
  await page.goto(`/trips/${trip.id}/itinerary`);
  await expect(page.getByRole("button", { name: t("aiDraft.title") })).toBeVisible();
  await capture("ai-draft-entry");
  await pressButton(page, t("aiDraft.title"));
  await page.getByText(t("aiDraft.interests.art"), { exact: true }).click();
  await capture("ai-draft-options");

  await answerWith(page, "**/ai/itinerary/*", { status: "pending" });
  await pressButton(page, t("aiDraft.submit"));
  await capture("ai-draft-pending");
  const restore = await answerWith(page, "**/ai/itinerary/*", { status: "failed" });
  await expect(page.getByText(t("aiDraft.errors.draft_failed"))).toBeVisible();
  await capture("ai-draft-failed");
  await restore();
  await pressButton(page, t("aiDraft.changeOptions"));

  await submitDraft(page, t);
  await capture("ai-draft-preview");
  await page.context().setOffline(true);
  await capture("ai-draft-offline");
  await page.getByRole("button", { name: /\d/ }).last().click();
  await expect(page.getByText(t("aiDraft.states.applied.title"))).toBeVisible();
  await page.context().setOffline(false);
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 500);
  await capture("ai-draft-applied");
  await pressButton(page, t("common.undo"));
  await account.callApi("PUT", `/trips/${trip.id}`, { ...trip, stops: trip.stops.slice(0, 1) });
  await expect(page.getByText(t("aiDraft.states.outdated.title"))).toBeVisible({ timeout: 60_000 });
  await capture("ai-draft-outdated");
});

test("chat", async ({ page, t, capture, language }) => {
  const trip = await createTrip(await signInPhone(page, { pack: "aiSelf" }));
  const city = language === "ko" ? "파리" : "Paris";
  await page.goto(`/trips/${trip.id}/assistant`);
  await expect(page.getByText(t("assistant.welcome.title"))).toBeVisible();
  await capture("assistant-welcome");
  await askAssistant(page, t, t("assistant.suggestions.food", { city }));
  await capture("assistant-places");
  await askAssistant(page, t, t("assistant.suggestions.cost"));
  await capture("assistant-cost");
  await askAssistant(page, t, t("assistant.suggestions.day", { city }));
  await capture("assistant-day");
  await pressButton(page, t("assistant.proposal.apply"));
  await askAssistant(page, t, CHANGES[language]);
  await capture("assistant-proposal");
  await pressButton(page, t("assistant.proposal.apply"));
  await page.context().setOffline(true);
  await capture("assistant-offline");
  await page.context().setOffline(false);

  const exchanges = [
    { id: "2", status: "pending", text: t("assistant.suggestions.pace") },
    { id: "1", status: "failed", text: t("assistant.suggestions.pass") },
  ];
  await answerWith(page, "**/assistant-chat*", { exchanges });
  await page.reload();
  await expect(page.getByText(t("assistant.thinking"))).toBeVisible();
  await capture("assistant-waiting");
});

test("locked", async ({ page, t, capture }) => {
  const trip = await createTrip(await signInPhone(page));
  await page.goto(`/trips/${trip.id}/assistant`);
  await expect(page.getByText(t("assistant.welcome.title"))).toBeVisible();
  await capture("assistant-locked");
});
