import { signInPhone, signUpOnScreen, storeSession } from "../support/accounts";
import { expect, pressButton, test } from "../support/test";
import {
  addCompanion,
  confirmDialog,
  createTrip,
  expectTripDetail,
  openTripDetail,
  renameTrip,
} from "../support/trips";

test.use({ timezoneId: "Asia/Seoul" });

test("an invitation survives a restart and sign-in, and edits arrive live", async ({
  page,
  t,
  openPhone,
}) => {
  const trip = await createTrip(await signInPhone(page, { displayName: "Jiwoo" }));
  await openTripDetail(page, trip);
  await pressButton(page, new RegExp(`^${t("share.title")}`));
  await pressButton(page, t("share.send"));
  const message = await page.evaluate(() => localStorage.getItem("preview.sharedText"));
  await pressButton(page, t("common.back"));

  const companionPage = await openPhone({ timezoneId: "America/Los_Angeles" });
  await companionPage.goto(new URL(message?.split("\n")[1] ?? "").pathname);
  await expect(companionPage.getByText(t("share.join.heading"))).toBeVisible();
  await companionPage.goto("/");
  await pressButton(companionPage, t("share.join.signIn"));
  await signUpOnScreen(companionPage, t);
  await expectTripDetail(companionPage, trip.title);
  await expect(companionPage.getByText(/^9–18 May/).last()).toBeVisible();
  await renameTrip(companionPage, t, "Honeymoon");

  await expectTripDetail(page, "Honeymoon");
  await expect(page.getByText(t("share.withOne", { name: "Mina" }))).toBeVisible();
});

test("a removed companion loses the open trip at once", async ({ page, t, openPhone }) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  const companionPage = await openPhone();
  await storeSession(companionPage, await addCompanion(owner, trip));
  await openTripDetail(companionPage, trip);
  await openTripDetail(page, trip);

  await pressButton(page, new RegExp(`^${t("share.title")}`));
  await pressButton(page, t("share.removeMember", { name: "Minho" }));
  await confirmDialog(page, t("share.remove"));

  await expect(companionPage.getByText(t("trips.detail.goneTitle"))).toBeVisible();
});
