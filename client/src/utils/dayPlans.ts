import type { Schemas } from "../api/types";
import type { DayItem, Segment, Trip } from "../sync";
import { countDaysBetween } from "./dates";
import { isTransport } from "./segments";
import { buildTimeline, type Timeline } from "./timeline";
import { getDayNumber, isSameStopDay, listStopDays, type StopDay } from "./tripDays";
import { getEndDate } from "./tripProgress";

/** A segment's start, or its end: an arrival on a later date or a check-out. */
export type SegmentEvent = { segment: Segment; phase: "start" | "end"; time: string | null };

/** Intercity travel: a segment, or the route's leg where the date has no segment for it. */
export type Journey =
  | ({ kind: "segment"; leg?: Schemas["Leg"] | null } & SegmentEvent)
  | { kind: "leg"; fromCityId: string; toCityId: string; leg: Schemas["Leg"] | null };

export type StopDayPlan = StopDay & Timeline & { departures: Journey[] };

export type Night = { cityId: string; number: number; count: number; stay: Segment | null };

export type DayPlan = {
  date: string;
  dayNumber: number;
  /** The journeys before the first stop. On a date without a stop, all its segments. */
  arrivals: Journey[];
  stopDays: StopDayPlan[];
  /** Null for a night on board, or after the last stop. */
  night: Night | null;
  warnings: Schemas["ItineraryDay"]["warnings"];
};

/** From the server's legs and warnings and the pending edits. Undefined outside the trip. */
export function buildDayPlan(trip: Trip, date: string): DayPlan | undefined {
  if (date < trip.startDate || date > getEndDate(trip)) return undefined;
  const stopDays = listStopDays(trip);
  const isRouteSynced = hasSyncedRoute(trip, stopDays);
  const serverDays = isRouteSynced ? trip.itineraryDays : [];
  // Until a changed route syncs, what is still to book has the old route's dates.
  const segments = trip.segments.filter(
    (segment) => !segment.isSkipped && (isRouteSynced || segment.status === "booked"),
  );

  const days = stopDays.filter((day) => day.date === date);
  const serverDay = serverDays.find((day) => day.date === date);
  const items = trip.dayItems.filter((item) => item.date === date);
  const events = listEvents(segments, date);
  const [arrivals = [], ...departures] = groupJourneys(trip, events, days);
  const localEvents = events.filter(({ segment }) => !isTransport(segment));
  const warnings = (serverDay?.warnings ?? []).filter(
    (warning) => warning.kind !== "closedWeekday" || items.some(({ id }) => id === warning.itemId),
  );

  const unmatchedTickets = listUnmatchedTickets(trip, items, date);

  let placeCount = 0;
  const plans = days.map((day, dayIndex): StopDayPlan => {
    const timeline = buildTimeline({
      items: items.filter((item) => isSameStopDay(item, day)),
      events: localEvents.filter((event) => findEventDay(event, days) === day),
      serverDay: serverDay?.stopDays.find((other) => isSameStopDay(other, day)),
      unmatchedTickets,
      warnings,
      firstNumber: placeCount + 1,
    });
    placeCount += timeline.entries.filter((entry) => entry.number !== null).length;
    const journeys = departures[dayIndex] ?? [];
    return { ...day, ...timeline, departures: journeys.length ? journeys : listLegs(trip, day) };
  });
  const night = findNight(trip, segments, date);
  const dayNumber = getDayNumber(trip.startDate, date);
  if (days.length === 0) {
    arrivals.push(...localEvents.map((event): Journey => ({ kind: "segment", ...event })));
  }
  return { date, dayNumber, arrivals, stopDays: plans, night, warnings };
}

function hasSyncedRoute(trip: Trip, stopDays: StopDay[]): boolean {
  const syncedKeys = trip.itineraryDays.flatMap(({ date, stopDays: days }) =>
    days.map((day) => `${date}/${day.stopId}/${day.cityId}`),
  );
  const keys = stopDays.map((day) => `${day.date}/${day.stopId}/${day.cityId}`);
  return keys.join() === syncedKeys.join();
}

function listEvents(segments: Segment[], date: string): SegmentEvent[] {
  return segments.flatMap((segment): SegmentEvent[] => {
    const isUnknownStay = segment.type === "stay" && segment.status === "todo" && !segment.title;
    if (isUnknownStay) return [];
    if (segment.startDate === date) return [{ segment, phase: "start", time: segment.startTime }];
    return segment.endDate === date ? [{ segment, phase: "end", time: segment.endTime }] : [];
  });
}

/** The booked tickets of `items` that hold another date, as after the route has moved by a day. */
function listUnmatchedTickets(trip: Trip, items: DayItem[], date: string): Segment[] {
  return trip.segments.filter(
    ({ status, placeId, startDate, endDate }) =>
      status === "booked" &&
      placeId !== null &&
      (date < startDate || date > (endDate ?? startDate)) &&
      items.some((item) => item.placeId === placeId) &&
      !trip.dayItems.some((item) => item.placeId === placeId && item.date === startDate),
  );
}

/** Index 0 holds the journeys before `days[0]`, and index `i + 1` those that leave `days[i]`. */
function groupJourneys({ legs }: Trip, events: SegmentEvent[], days: StopDay[]): Journey[][] {
  const groups: Journey[][] = [[], ...days.map(() => [])];
  let groupIndex = 0;
  for (const event of events.filter(({ segment }) => isTransport(segment))) {
    const dayIndex = days.findIndex(
      (day, index) => index >= groupIndex && day.cityId === event.segment.fromCityId,
    );
    if (event.phase === "start" && dayIndex >= 0) groupIndex = dayIndex + 1;
    const { fromCityId, toCityId } = event.segment;
    const leg = legs.find(
      (other) => other?.fromCityId === fromCityId && other.toCityId === toCityId,
    );
    groups[groupIndex]?.push({ kind: "segment", leg, ...event });
  }
  return groups;
}

/** The day in the event's city, or else the date's last one. A check-in is at the latest match. */
function findEventDay({ segment, phase }: SegmentEvent, days: StopDay[]): StopDay | undefined {
  const matches = days.filter((day) => day.cityId === segment.fromCityId);
  return matches.at(segment.type === "stay" && phase === "start" ? -1 : 0) ?? days.at(-1);
}

function listLegs({ stops, legs }: Trip, day: StopDay): Journey[] {
  const index = stops.findIndex(({ id }) => id === day.stopId);
  const toCityId = stops[index + 1]?.cityId;
  if (day.dayOffset !== stops[index]?.nights || !toCityId || toCityId === day.cityId) return [];
  return [{ kind: "leg", fromCityId: day.cityId, toCityId, leg: legs[index] ?? null }];
}

function findNight(trip: Trip, segments: Segment[], date: string): Night | null {
  const stop = trip.stops.find((other) => other.arrivalDate <= date && date < other.departureDate);
  if (!stop) return null;
  const stays = segments.filter(
    ({ type, fromCityId, startDate, endDate }) =>
      type === "stay" &&
      fromCityId === stop.cityId &&
      (startDate === date || (startDate < date && date < (endDate ?? startDate))),
  );
  return {
    cityId: stop.cityId,
    number: countDaysBetween(stop.arrivalDate, date) + 1,
    count: stop.nights,
    stay: stays.find(({ status }) => status === "booked") ?? stays[0] ?? null,
  };
}

/** The plan's entries that have a place, in order. */
export function listPlaceEntries(plan: DayPlan): Timeline["entries"] {
  return plan.stopDays.flatMap(({ entries }) => entries.filter(({ number }) => number !== null));
}
