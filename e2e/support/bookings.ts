import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { LocalNotification } from "../../client/src/adapters/notifier";
import type { Schemas } from "../../client/src/api/types";
import { addCalendarDays, getToday } from "../../client/src/utils/dates";
import type { Account } from "./accounts";
import { pressButton } from "./test";
import { createTrip, type Trip } from "./trips";

export type Segment = Schemas["Segment"];

export function createTripDaysAhead(owner: Account, dayCount: number, fields = {}): Promise<Trip> {
  return createTrip(owner, { startDate: addCalendarDays(getToday(), dayCount), ...fields });
}

export function findSegment(trip: Trip, type: Segment["type"], fromCityId: string): Segment {
  const segment = trip.segments.find(
    (each) => each.type === type && each.fromCityId === fromCityId,
  );
  if (!segment) throw new Error(`Trip ${trip.id} has no ${type} from ${fromCityId}.`);
  return segment;
}

/** Without an `id`, adds the segment. */
export function saveSegment(
  editor: Account,
  trip: Trip,
  segment: Partial<Segment>,
): Promise<Segment> {
  return editor.callApi("PUT", `/trips/${trip.id}/segments/${segment.id ?? randomUUID()}`, segment);
}

/** A trip with both flights booked, whose train from Paris is the one segment to book today. */
export async function createTripWithDueTrain(owner: Account, fields = {}): Promise<Trip> {
  const trip = await createTripDaysAhead(owner, 57, fields);
  const outbound = { startTime: "12:05", endTime: "19:15", carrier: "KE901", reference: "5XQ7TR" };
  const inbound = { startTime: "21:25", endTime: "15:45" };
  await saveSegment(owner, trip, { ...trip.segments[0], ...outbound, status: "booked" });
  await saveSegment(owner, trip, { ...trip.segments.at(-1), ...inbound, status: "booked" });
  return owner.callApi("GET", `/trips/${trip.id}`);
}

export async function attachFile(page: Page, t: TFunction, name: string, content = "%PDF-1.7\n") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, t("bookings.files.addFile"));
  await (await chooser).setFiles({
    name,
    mimeType: "application/pdf",
    buffer: Buffer.from(content),
  });
}

export async function listScheduledNotifications(page: Page): Promise<LocalNotification[]> {
  return JSON.parse(
    await page.evaluate(() => localStorage["preview.scheduledNotifications"] ?? "[]"),
  );
}

export async function tapNotification(page: Page, notification?: LocalNotification): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("preview.notificationTap", { detail })),
    notification?.target,
  );
}
