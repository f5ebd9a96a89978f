import { signInPhone } from "../support/accounts";
import { AI_TIMEOUT_MS, submitDraft } from "../support/assistant";
import { expect, pressButton, test } from "../support/test";
import { buildStops, createDayItem, createTrip } from "../support/trips";

test("a draft is previewed, redrafted, applied and undone", async ({ page, t }) => {
  const account = await signInPhone(page, { pack: "aiSelf" });
  const trip = await createTrip(account, { days: 4, stops: buildStops({ paris: 2 }) });
  await createDayItem(account, trip, { dayOffset: 1, note: "Call home", startTime: "16:00" });
  const countItems = async () =>
    (await account.callApi("GET", `/trips/${trip.id}`)).dayItems.length;
  const getDraftId = async () =>
    (await account.callApi("GET", `/trips/${trip.id}/itinerary-draft`)).draft.id;
  await page.goto(`/trips/${trip.id}/itinerary`);

  await pressButton(page, t("aiDraft.title"));
  await submitDraft(page, t);
  await expect(page.getByText(t("aiDraft.kept"))).toBeVisible();
  const firstDraftId = await getDraftId();
  await page
    .getByRole("button", { name: /^Redraft/ })
    .nth(1)
    .click();
  await expect.poll(getDraftId).not.toBe(firstDraftId);
  expect(await countItems()).toBe(1);

  const applyButton = page.getByRole("button", { name: /^Add \d+ items/ });
  await expect(applyButton).toBeEnabled();
  const draftedCount = Number((await applyButton.innerText()).match(/\d+/));
  await applyButton.click();
  await expect.poll(countItems, { timeout: AI_TIMEOUT_MS }).toBe(1 + draftedCount);
  await pressButton(page, t("aiDraft.viewItinerary"));

  await pressButton(page, t("aiDraft.title"));
  await pressButton(page, t("common.undo"));
  await expect.poll(countItems, { timeout: AI_TIMEOUT_MS }).toBe(1);
});
