import { createAccount, signInPhone } from "../support/accounts";
import { postComment, sendText } from "../support/explore";
import { expect, pressButton, test } from "../support/test";
import { confirmDialog, createDayItem, createTrip } from "../support/trips";

test("a traveller publishes without her notes, answers a comment and blocks a spammer", async ({
  page,
  t,
}) => {
  const owner = await signInPhone(page, { displayName: "Sora" });
  const trip = await createTrip(owner, { companions: "solo" });
  const [place] = (await owner.callApi("GET", "/cities/paris/places")).places;
  await createDayItem(owner, trip, { placeId: place.id, note: "Door code 4711" });
  await page.goto("/trips");
  await page.getByRole("button", { name: trip.title }).click();

  await pressButton(page, new RegExp(`^${t("publish.title")}`));
  await expect(page.getByText(place.name, { exact: true })).toBeVisible();
  await expect(page.getByText("4711").filter({ visible: true })).toHaveCount(0);
  await pressButton(page, t("publish.submit"));
  await expect(page.getByText(t("publish.done.public"))).toBeVisible();
  await pressButton(page, t("common.back"));

  const stranger = await createAccount({ displayName: "Hyun" });
  await postComment(stranger, trip, "Is Interlaken worth it?");
  await postComment(await createAccount({ displayName: "Deals" }), trip, "Cheap followers");
  await pressButton(page, t("inbox.bellWithUnread", { number: 2 }));
  await pressButton(page, new RegExp(`^${t("inbox.kinds.comment", { name: "Hyun" })}`));

  await expect(page).toHaveURL(new RegExp(`/trips/${trip.id}`));
  const comments = page.getByRole("listitem");
  await expect(comments.filter({ hasText: "Is Interlaken worth it?" })).toBeInViewport();
  await expect(page.getByRole("textbox", { name: t("comments.replyPlaceholder") })).toBeFocused();
  await sendText(page, t, t("comments.replyPlaceholder"), "Every minute of it");
  await expect(comments.filter({ hasText: "Every minute of it" })).toBeVisible();
  expect((await stranger.callApi("GET", "/notifications")).notifications).toMatchObject([
    { kind: "reply", excerpt: "Every minute of it" },
  ]);

  await pressButton(page, t("comments.menu", { name: "Deals" }));
  await pressButton(page, t("moderation.report"));
  await page.getByRole("radio", { name: t("moderation.reasons.spam") }).click();
  await pressButton(page, t("moderation.sendReport"));
  await expect(page.getByText(t("moderation.reported"))).toBeVisible();
  await pressButton(page, t("comments.menu", { name: "Deals" }));
  await pressButton(page, t("moderation.blockUser", { name: "Deals" }));
  await confirmDialog(page, t("moderation.block"));
  await expect(comments.filter({ hasText: "Cheap followers" })).toHaveCount(0);
});
