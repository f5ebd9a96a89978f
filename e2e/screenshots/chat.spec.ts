import type { Page } from "@playwright/test";
import type { Schemas } from "../../client/src/api/types";
import { createAccount, signInPhone, storeSession } from "../support/accounts";
import { API_URL } from "../support/addresses";
import {
  buildPdf,
  getComposer,
  postMessage,
  sendAttachment,
  sendMessage,
  signInPlanner,
  type UploadedFile,
} from "../support/chat";
import { expect, pressButton, test } from "../support/test";
import { createTrip, openTripDetail } from "../support/trips";

const TEXTS = {
  en: {
    names: ["Mina", "Doyun", "Seoyeon"],
    titles: ["Our first Europe", "Summer with the grandparents", "Three weeks by train"],
    question: "Is two nights in Interlaken enough?",
    answer: "It works if the weather holds. Keep the mountain for whichever morning is clearer.",
    followUp: "Send me your flights and I’ll check the last day.",
    thanks: "Thank you! One more question about Rome.",
    file: "Flight tickets.pdf",
  },
  ko: {
    names: ["민아", "도윤", "서연"],
    titles: ["우리의 첫 유럽", "부모님과 함께하는 여름", "기차로 3주"],
    question: "인터라켄 2박이면 충분할까요?",
    answer: "날씨만 좋으면 괜찮아요. 이틀 중 더 맑은 날 아침에 산에 올라가세요.",
    followUp: "항공권을 보내 주시면 마지막 날 일정을 확인해 볼게요.",
    thanks: "감사합니다! 로마도 하나 여쭤볼게요.",
    file: "항공권.pdf",
  },
};

async function renderPosterPhoto(page: Page): Promise<UploadedFile> {
  const poster = await (await page.request.get(`${API_URL}/posters/interlaken.svg`)).text();
  await page.setContent(poster);
  const buffer = await page.screenshot({ clip: { x: 8, y: 130, width: 340, height: 230 } });
  return { name: "IMG_0412.png", mimeType: "image/png", buffer };
}

test("traveller's chat", async ({ page, t, capture, language }) => {
  const texts = TEXTS[language];
  const photo = await renderPosterPhoto(page);
  const owner = await signInPhone(page, { displayName: texts.names[0] });
  const trip = await createTrip(owner, { title: texts.titles[0] });
  const planner = await signInPlanner();
  const messagesUrl = "**/messages";

  await openTripDetail(page, trip);
  await pressButton(page, t("chat.request.title"));
  await capture("planner-request");
  const refusal = { status: 409, json: { code: "no_planner_available", message: "" } };
  await page.route("**/planner", (route) => route.fulfill(refusal), { times: 1 });
  await pressButton(page, t("chat.request.submit"));
  await capture("planner-unavailable");
  await page.route(messagesUrl, () => {}, { times: 1 });
  await pressButton(page, t("chat.request.submit"));
  await expect(getComposer(page, t)).toBeVisible();
  await capture("chat-loading");
  await page.route(messagesUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t("common.errorTitle"))).toBeVisible();
  await capture("chat-error");
  await page.unroute(messagesUrl);
  await openTripDetail(page, trip);
  await pressButton(page, new RegExp(`^${t("chat.title")},`));
  await capture("chat-empty");

  await sendMessage(page, t, texts.question);
  await sendAttachment(page, t, photo);
  const photoLabel = t("chat.file.photoFrom", { name: texts.names[0] });
  await pressButton(page, photoLabel);
  await capture("chat-photo");
  await pressButton(page, t("common.close"));
  await postMessage(planner, trip, texts.answer);
  await postMessage(planner, trip, texts.followUp);
  await pressButton(page, t("chat.attach.title"));
  await capture("chat-attach");
  await pressButton(page, t("common.close"));
  await expect(page.getByRole("dialog")).toBeHidden();

  const session = await page.context().newCDPSession(page);
  const setUploadSpeed = (uploadThroughput: number) =>
    session.send("Network.emulateNetworkConditions", {
      ...{ offline: false, latency: 0, downloadThroughput: -1 },
      uploadThroughput,
    });
  await session.send("Network.enable");
  await setUploadSpeed(300_000);
  await sendAttachment(page, t, buildPdf(texts.file, 2_400_000));
  await expect(page.getByText(/ [3-6]\d%$/)).toBeVisible();
  await capture("chat-uploading");
  await setUploadSpeed(-1);
  await expect(page.getByRole("button", { name: texts.file })).toBeVisible();
  await capture("chat");

  await sendAttachment(page, t, { ...buildPdf("notes.pdf"), buffer: Buffer.from("plain text") });
  await expect(page.getByText(t("files.errors.unsupported_file"))).toBeVisible();
  await page.route(messagesUrl, (route) => route.abort(), { times: 1 });
  await sendMessage(page, t, texts.thanks);
  await capture("chat-not-sent");
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("chat.outbox.failed"))).toHaveCount(1);
  await pressButton(page, t("common.delete"));
  await getComposer(page, t).fill(texts.question);
  await page.context().setOffline(true);
  await capture("chat-offline");
  await page.context().setOffline(false);

  await pressButton(page, t("common.back"));
  await postMessage(planner, trip, texts.answer);
  const row = page.getByRole("button", { name: t("chat.newMessages", { count: 1 }) });
  await row.scrollIntoViewIfNeeded();
  await capture("trip-detail-unread");
  await row.click();
  await planner.callApi("DELETE", `/trips/${trip.id}/members/${planner.user.id}`);
  await expect(page.getByText(t("chat.request.plannerLeft"))).toBeVisible();
  await capture("chat-planner-left");
});

test("planner's inbox", async ({ page, t, capture, language }) => {
  const texts = TEXTS[language];
  const planner = await signInPlanner();
  await storeSession(page, planner);
  const tripIds: string[] = [];
  // Every test shares the one planner.
  await page.route("**/planner/inbox", async (route) => {
    const inbox: Schemas["PlannerInbox"] = await (await route.fetch()).json();
    const consultations = inbox.consultations.filter(({ tripId }) => tripIds.includes(tripId));
    const unreadCount = consultations.reduce((sum, entry) => sum + entry.unreadCount, 0);
    await route.fulfill({ json: { consultations, unreadCount, nextCursor: null } });
  });
  await page.goto("/trips");
  await pressButton(page, new RegExp(`^${t("chat.inbox.title")}`));
  await expect(page.getByText(t("chat.inbox.emptyTitle"))).toBeVisible();
  await capture("planner-inbox-empty");

  for (const index of [2, 1, 0]) {
    const owner = await createAccount({ displayName: texts.names[index] });
    const trip = await createTrip(owner, { title: texts.titles[index] });
    tripIds.push(trip.id);
    await owner.callApi("POST", `/trips/${trip.id}/planner`);
    if (index === 2) await postMessage(planner, trip, texts.followUp);
    if (index === 0) await postMessage(owner, trip, texts.question);
  }
  await expect(page.getByText(texts.question)).toBeVisible();
  await capture("planner-inbox");
  await pressButton(page, t("common.back"));
  await capture("planner-trips");
  await pressButton(page, new RegExp(`^${t("chat.inbox.title")}`));
  await pressButton(page, new RegExp(`^${texts.names[0]},`));
  await capture("planner-chat");
  await pressButton(page, t("chat.openTrip"));
  await capture("planner-trip-detail");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
