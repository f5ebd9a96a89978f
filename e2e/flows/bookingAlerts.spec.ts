import { addCalendarDays, getToday } from "../../client/src/utils/dates";
import { signInPhone } from "../support/accounts";
import {
  createTripDaysAhead,
  createTripWithDueTrain,
  findSegment,
  listScheduledNotifications,
  tapNotification,
} from "../support/bookings";
import { expect, pressButton, setPreviewSetting, test } from "../support/test";

test("with permission denied, an alert is a banner in My Trips", async ({ page, t }) => {
  await setPreviewSetting(page.context(), "notificationPermission", "denied");
  await createTripWithDueTrain(await signInPhone(page, { pack: "self" }));

  await page.goto("/trips");
  await expect(page.getByText("Book your train today")).toBeVisible();
  await pressButton(page, t("alerts.book"));

  await expect(page.getByRole("heading", { name: "Paris → Interlaken" })).toBeVisible();
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test("a segment whose alert is off raises none when bookBy passes", async ({ page, t }) => {
  await setPreviewSetting(page.context(), "notificationPermission", "granted");
  const trip = await createTripDaysAhead(await signInPhone(page, { pack: "self" }), 91);
  const flight = findSegment(trip, "flight", "incheon");
  const listSegmentIds = async () =>
    (await listScheduledNotifications(page)).map(({ target }) => target.segmentId);
  await page.goto(`/trips/${trip.id}/bookings`);
  await expect.poll(listSegmentIds).toContain(flight.id);

  const title = "Incheon → Paris";
  await page.getByRole("switch", { name: t("bookings.alertFor", { title }) }).click();
  await expect.poll(listSegmentIds).not.toContain(flight.id);

  await page.clock.setFixedTime(`${addCalendarDays(getToday(), 2)}T12:00:00+09:00`);
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText("D-89").last()).toBeVisible();
  await expect(page.getByRole("button", { name: t("alerts.dismiss") })).toHaveCount(0);
});

test("20 days ahead, passed deadlines are one alert that stays dismissed", async ({ page, t }) => {
  await setPreviewSetting(page.context(), "notificationPermission", "granted");
  const trip = await createTripDaysAhead(await signInPhone(page, { pack: "self" }), 20);
  const title = t("alerts.group.now", { count: trip.segments.length });
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText(title)).toBeVisible();
  await expect.poll(() => listScheduledNotifications(page)).toMatchObject([{ title }]);

  await pressButton(page, t("alerts.dismiss"));
  await page.reload();
  await expect(page.getByRole("heading", { name: trip.title })).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();

  await tapNotification(page, (await listScheduledNotifications(page))[0]);
  await expect(page.getByText(t("bookings.bookNow"))).toHaveCount(trip.segments.length);
});
