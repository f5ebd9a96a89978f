import { createAccount, signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { postComment, publishTrip } from "../support/explore";
import { createQuote } from "../support/quotes";
import { expect, pressButton, test } from "../support/test";
import { addCompanion, confirmDialog, createTrip } from "../support/trips";

const TEXTS = {
  en: { title: "Our first Europe", question: "Is one full day enough for the Jungfrau?" },
  ko: { title: "우리의 첫 유럽", question: "융프라우는 하루면 충분할까요?" },
};
const FEED_URL = `${API_URL}/explore?*`;

test("feed and public trip", async ({ page, t, capture }) => {
  await signInPhone(page);
  // The sample trips, without those that other tests publish.
  await page.route(FEED_URL, async (route) => {
    const response = await route.fetch();
    const { trips } = await response.json();
    const samples = trips.filter(({ authorName }: { authorName: string }) => authorName !== "Sora");
    await route.fulfill({ response, json: { trips: samples, nextCursor: null } });
  });
  await page.goto("/explore");
  await page.getByRole("checkbox").first().click();
  await capture("explore");

  await pressButton(page, t("explore.sorts.mostLiked"));
  await pressButton(page, /^파리, 스위스, 로마/);
  await expect(page.getByText(t("explore.sharedQuote"))).toBeVisible();
  await capture("public-trip");
  await pressButton(page, t("comments.count", { count: 2 }));
  await capture("public-trip-comments");
  await pressButton(page, t("moderation.menu"));
  await capture("public-trip-menu");
  await pressButton(page, t("moderation.report"));
  await capture("report");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.back"));

  await page.route(FEED_URL, (route) => route.fulfill({ json: { trips: [], nextCursor: null } }));
  await pressButton(page, t("explore.length"));
  await capture("explore-filter");
  await page.getByRole("radio", { name: t("explore.lengths.short") }).click();
  await expect(page.getByText(t("explore.noMatchTitle"))).toBeVisible();
  await capture("explore-no-match");
});

test("feed states", async ({ page, t, capture }) => {
  await page.route(FEED_URL, () => undefined);
  await page.goto("/explore");
  await page.getByRole("progressbar").waitFor();
  await capture("explore-loading");

  await page.route(FEED_URL, (route) => route.abort());
  await pressButton(page, t("explore.sorts.mostLiked"));
  await expect(page.getByText(t("common.offlineTitle"))).toBeVisible();
  await capture("explore-offline");

  await page.route(FEED_URL, (route) => route.fulfill({ json: { trips: [], nextCursor: null } }));
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("explore.emptyTitle"))).toBeVisible();
  await capture("explore-empty");

  await page.goto(`/explore/${crypto.randomUUID()}`);
  await expect(page.getByText(t("explore.goneTitle"))).toBeVisible();
  await capture("public-trip-gone");
});

test("publishing and the inbox", async ({ page, t, capture, language }) => {
  const owner = await signInPhone(page, { displayName: "Sora" });
  const trip = await createTrip(owner, { title: TEXTS[language].title });
  await createQuote(owner, trip);
  await page.goto("/trips");
  await page.getByRole("button", { name: trip.title }).click();
  await pressButton(page, new RegExp(`^${t("publish.title")}`));
  await page.getByRole("switch").click();
  await capture("publish");
  await pressButton(page, t("publish.submit"));
  await expect(page.getByText(t("publish.done.public"))).toBeVisible();
  await pressButton(page, t("common.back"));
  await pressButton(page, t("inbox.title"));
  await expect(page.getByText(t("publish.done.public"))).toBeHidden();
  await capture("inbox-empty");

  const reader = await addCompanion(owner, trip, "Hyun");
  await reader.callApi("PUT", `/trips/${trip.id}/like`);
  const deleted = await postComment(reader, trip, "Sorry, wrong trip");
  await postComment(owner, trip, "No problem!", deleted.id);
  await reader.callApi("DELETE", `/trips/${trip.id}/comments/${deleted.id}`);
  await postComment(reader, trip, TEXTS[language].question);
  await expect(page.getByText(TEXTS[language].question)).toBeVisible();
  await capture("inbox");
  await page.getByText(TEXTS[language].question).click();
  await page.getByRole("textbox", { name: t("comments.replyPlaceholder") }).waitFor();
  await capture("trip-detail-comment");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await capture("my-trips-unread");

  await page.getByRole("tab", { name: t("common.tabs.account") }).click();
  await pressButton(page, new RegExp(`^${t("account.notifications.title")}`));
  await capture("notification-settings-mail");
});

test("moderation", async ({ page, t, capture }) => {
  const staff = await signInPhone(page, { email: "planner@example.com", displayName: "Jiwoo" });
  const owner = await createAccount({ displayName: "Sora" });
  const trip = await publishTrip(owner, await createTrip(owner));
  const spammer = await createAccount({ displayName: "Best Deals" });
  const { id: commentId } = await postComment(spammer, trip, "Cheap followers, message me!");
  await owner.callApi("POST", "/reports", { tripId: trip.id, commentId, reason: "spam" });
  await staff.callApi("POST", "/blocks", { tripId: trip.id, commentId });

  await page.goto("/account");
  await pressButton(page, t("moderation.blockedUsers"));
  await page.getByText("Best Deals").first().waitFor();
  await capture("blocked-users");
  await page
    .getByRole("button", { name: t("moderation.unblockUser", { name: "Best Deals" }) })
    .first()
    .click();
  await capture("blocked-users-empty");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("moderation.queue.title"));
  await page.getByText("Cheap followers").first().waitFor();
  await capture("report-queue");
  await page
    .getByRole("button", { name: t("moderation.queue.remove") })
    .last()
    .click();
  await confirmDialog(page, t("moderation.queue.remove"));
  await capture("report-queue-empty");
});
