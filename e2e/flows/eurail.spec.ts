import { randomUUID } from "node:crypto";
import { addDays, subMonths } from "date-fns";
import { signInPhone } from "../support/accounts";
import { correctFare, TEST_PASS_PARTY } from "../support/quotes";
import { expect, pressButton, test } from "../support/test";
import { buildStops, createTrip, openTripDetail } from "../support/trips";

test("segments of ₩900,000 against a pass of ₩700,000 save ₩200,000", async ({ page, t }) => {
  const account = await signInPhone(page, { pack: "self" });
  const stops = buildStops({ frankfurt: 2, berlin: 2, hamburg: 2, munich: 2 });
  const trip = await createTrip(account, { stops, party: TEST_PASS_PARTY });
  await openTripDetail(page, trip);
  await pressButton(page, /^Eurail pass/);

  await page.getByRole("checkbox", { name: "Hamburg → Munich" }).click();
  await correctFare(page, t, 0, "500,000");
  await correctFare(page, t, 1, "₩400,000");

  await expect(page.getByRole("status", { name: "Pass pays off, saves ₩200,000" })).toBeVisible();
  await pressButton(page, t("common.back"));
  await expect(page.getByText("Saves about ₩200,000")).toBeVisible();
});

test("a cancelled plan unlocks the calculator until it ends", async ({ page, t }) => {
  const account = await signInPhone(page);
  const purchasedAt = subMonths(addDays(new Date(), 1), 1);
  await account.callApi("POST", "/purchases", {
    store: "appStore",
    productId: "duru.self.month",
    purchaseId: `cancelled.${purchasedAt.getTime()}.${randomUUID()}`,
  });
  const [{ endsAt }] = (await account.callApi("GET", "/me")).entitlements;
  const trip = await createTrip(account);

  await page.goto(`/trips/${trip.id}/eurail`);
  await expect(page.getByRole("heading", { name: t("eurail.segments.title") })).toBeVisible();

  await page.clock.setSystemTime(endsAt);
  await page.reload();
  await pressButton(page, t("packs.offers.self"));
  await expect(page.getByText(t("packs.headlines.eurail"))).toBeVisible();
});
