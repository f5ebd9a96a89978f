import type { Coordinate } from "../adapters/map";
import type { Schemas } from "../api/types";
import type { DayItem } from "../sync";
import type { SegmentEvent } from "./dayPlans";
import { getDistanceKm } from "./distance";

/** The server rounds a leg's distance to whole metres. */
const DISTANCE_TOLERANCE_METERS = 1;

export type NamedLocation = Coordinate & { name: string; nameKo?: string | null };

export type LocalLeg = {
  from: NamedLocation;
  to: NamedLocation;
  distanceMeters: number;
  /** Null until the edit that joined the two ends has synced. */
  transit: Schemas["TransitLeg"] | null;
  /** One way, if an end is a day trip. */
  dayTripMinutes: number | null;
};

export type TimelineEntry = {
  item: DayItem;
  /** Counts the date's places from 1. Null for a note. */
  number: number | null;
  /** The item's own time, or else that of its ticket. */
  time: string | null;
  tickets: Schemas["Segment"][];
  /** A booked ticket or tour for the place, on a date whose plan lacks the place. */
  unmatchedTicket: Schemas["Segment"] | null;
  isClosed: boolean;
  /** Check-ins, check-outs and tickets without an item that come before this one. */
  earlierEvents: SegmentEvent[];
  inboundLeg: LocalLeg | null;
};

/** One date at one stop. */
export type Timeline = {
  origin: Schemas["Waypoint"] | null;
  entries: TimelineEntry[];
  laterEvents: SegmentEvent[];
  finalLeg: LocalLeg | null;
  destination: Schemas["Waypoint"] | null;
};

type TimelineInput = {
  items: DayItem[];
  events: SegmentEvent[];
  unmatchedTickets: Schemas["Segment"][];
  serverDay: Schemas["StopDay"] | undefined;
  warnings: Schemas["ItineraryDay"]["warnings"];
  firstNumber: number;
};

type LegEnd = { item: DayItem | null; location: NamedLocation };

export function getItemLocation(item: DayItem): NamedLocation | null {
  return item.place ?? item.ownPlace;
}

export function buildTimeline({ items, events, serverDay, ...input }: TimelineInput): Timeline {
  const { origin = null, destination = null, localLegs = [] } = serverDay ?? {};
  const isTicketOf = ({ segment }: SegmentEvent, item: DayItem): boolean =>
    item.placeId !== null && segment.placeId === item.placeId;
  let remainingEvents = events.filter((event) => !items.some((item) => isTicketOf(event, item)));
  let previousEnd: LegEnd | null = origin && { item: null, location: origin };
  let nextNumber = input.firstNumber;

  const entries = items.map((item): TimelineEntry => {
    const location = getItemLocation(item);
    const tickets = events.filter((event) => isTicketOf(event, item));
    const time = item.startTime ?? tickets.find((ticket) => ticket.time)?.time ?? null;
    const earlierEvents = remainingEvents.filter((event) => isEventBefore(event, time, origin));
    remainingEvents = remainingEvents.filter((event) => !earlierEvents.includes(event));
    const inboundLeg = location && findLeg(localLegs, previousEnd, { item, location });
    if (location) previousEnd = { item, location };
    return {
      item,
      number: location && nextNumber++,
      time,
      tickets: tickets.map(({ segment }) => segment),
      unmatchedTicket:
        input.unmatchedTickets.find(({ placeId }) => placeId === item.placeId) ?? null,
      isClosed: input.warnings.some((warning) => "itemId" in warning && warning.itemId === item.id),
      earlierEvents,
      inboundLeg,
    };
  });
  const finalLeg =
    destination && findLeg(localLegs, previousEnd, { item: null, location: destination });
  return { origin, entries, laterEvents: remainingEvents, finalLeg, destination };
}

export function isCheckIn({ segment, phase }: SegmentEvent): boolean {
  return segment.type === "stay" && phase === "start";
}

/** A check-out opens the day. So does an untimed check-in, unless the legs start at the station. */
function isEventBefore(
  event: SegmentEvent,
  itemTime: string | null,
  origin: Timeline["origin"],
): boolean {
  const { segment, time } = event;
  if (segment.type === "stay" && !isCheckIn(event)) return true;
  if (isCheckIn(event) && !time) return origin?.kind !== "station";
  return time !== null && itemTime !== null && time < itemTime;
}

function findLeg(legs: Schemas["LocalLeg"][], start: LegEnd | null, end: LegEnd): LocalLeg | null {
  if (!start) return null;
  const distanceMeters = Math.round(getDistanceKm(start.location, end.location) * 1000);
  if (distanceMeters === 0) return null;
  // The distance differs when a pending edit has moved a pin.
  const leg = legs.find(
    ({ fromItemId, toItemId, transit }) =>
      fromItemId === (start.item?.id ?? null) &&
      toItemId === (end.item?.id ?? null) &&
      Math.abs(transit.distanceMeters - distanceMeters) <= DISTANCE_TOLERANCE_METERS,
  );
  return {
    from: start.location,
    to: end.location,
    distanceMeters,
    transit: leg?.transit ?? null,
    dayTripMinutes:
      start.item?.ownPlace?.dayTripMinutes ?? end.item?.ownPlace?.dayTripMinutes ?? null,
  };
}
