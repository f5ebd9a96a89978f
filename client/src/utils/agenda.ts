import type { Coordinate } from "../adapters/map";
import type { DayPlan, Journey, SegmentEvent } from "./dayPlans";
import { getDistanceKm } from "./distance";
import { getItemLocation, type NamedLocation, type TimelineEntry } from "./timeline";
import { getZonedInstant } from "./zonedTime";

const MINUTE_MS = 60_000;
/** For an own place or a note, whose length is unknown. */
const DEFAULT_VISIT_MINUTES = 60;
const NEARBY_DISTANCE_KM = 0.15;

export type AgendaRow = (Journey | { kind: "item"; entry: TimelineEntry }) & {
  id: string;
  /** The local time, HH:MM. */
  time: string | null;
  /** Milliseconds since the epoch. Null without a time. */
  interval: { start: number; end: number } | null;
  /** The local time at which it ends, if that is known. */
  endTime: string | null;
  location: NamedLocation | null;
};

export type AgendaProgress = {
  current: AgendaRow | undefined;
  next: AgendaRow | undefined;
  /** The rows before this index are over. */
  firstOpenIndex: number;
};

/** A day's items, journeys and bookings as one list, in the itinerary's order. */
export function buildAgenda(
  plan: DayPlan,
  getTimeZone: (cityId: string) => string | undefined,
): AgendaRow[] {
  const createEventRow = (event: SegmentEvent): AgendaRow =>
    createJourneyRow({ kind: "segment", ...event }, plan.date);
  const createJourneyRows = (journeys: Journey[]): AgendaRow[] =>
    journeys.map((journey) => createJourneyRow(journey, plan.date));
  return [
    ...createJourneyRows(plan.arrivals),
    ...plan.stopDays.flatMap(({ cityId, entries, laterEvents, departures }) => [
      ...entries.flatMap((entry) => [
        ...entry.earlierEvents.map(createEventRow),
        createItemRow(entry, plan.date, getTimeZone(cityId)),
      ]),
      ...laterEvents.map(createEventRow),
      ...createJourneyRows(departures),
    ]),
  ];
}

/** The current row is the one whose time it is, or else an open one that `position` is at. */
export function getAgendaProgress(
  rows: AgendaRow[],
  now: number,
  position: Coordinate | null = null,
): AgendaProgress {
  const started = rows.filter(({ interval }) => interval && interval.start <= now);
  const lastStarted = started.at(-1);
  const firstUnstartedIndex = lastStarted ? rows.indexOf(lastStarted) + 1 : 0;
  const isNearby = (row: AgendaRow): boolean =>
    row.kind === "item" &&
    !row.interval &&
    Boolean(position && row.location && getDistanceKm(position, row.location) < NEARBY_DISTANCE_KM);
  const current =
    started.filter(({ interval }) => interval && now < interval.end).at(-1) ??
    rows.slice(firstUnstartedIndex).find(isNearby);
  const firstOpenIndex = current ? rows.indexOf(current) : firstUnstartedIndex;
  const nextIndex = Math.max(firstUnstartedIndex, current ? firstOpenIndex + 1 : 0);
  return { current, next: rows[nextIndex], firstOpenIndex };
}

function createItemRow(entry: TimelineEntry, date: string, timeZone?: string): AgendaRow {
  const { item, time } = entry;
  const visitMinutes = item.place?.visitMinutes;
  const start = time && timeZone ? getZonedInstant(date, time, timeZone) : null;
  return {
    kind: "item",
    entry,
    id: item.id,
    time,
    interval: createInterval(start, visitMinutes ?? DEFAULT_VISIT_MINUTES),
    endTime: time && visitMinutes ? addMinutes(time, visitMinutes) : null,
    location: getItemLocation(item),
  };
}

function createJourneyRow(journey: Journey, date: string): AgendaRow {
  if (journey.kind === "leg") {
    const id = `${journey.fromCityId}/${journey.toCityId}`;
    return { ...journey, id, time: null, interval: null, endTime: null, location: null };
  }
  const { segment, phase, time } = journey;
  const timeZone = phase === "start" ? segment.startTimezone : segment.endTimezone;
  const hasDuration = phase === "start" && segment.type !== "stay";
  const minutes = hasDuration ? (segment.durationMinutes ?? DEFAULT_VISIT_MINUTES) : 0;
  return {
    ...journey,
    id: segment.id,
    interval: createInterval(time ? getZonedInstant(date, time, timeZone) : null, minutes),
    endTime: hasDuration ? segment.endTime : null,
    location: segment.location,
  };
}

function createInterval(start: number | null, minutes: number): AgendaRow["interval"] {
  return start === null ? null : { start, end: start + minutes * MINUTE_MS };
}

function addMinutes(time: string, minutes: number): string {
  const instant = Date.parse(`1970-01-01T${time}:00Z`) + minutes * MINUTE_MS;
  return new Date(instant).toISOString().slice(11, 16);
}
