import type { Schemas } from "../api/types";
import { addCalendarDays } from "../utils/dates";
import type { DayItem, Trip, TripContent } from "./trip";

type Leg = Schemas["Leg"];
type StopContent = TripContent["stops"][number];

/** The dates and legs of a route that the server has not scheduled yet. */
export function scheduleStops(
  { stops, startDate }: Pick<TripContent, "stops" | "startDate">,
  knownLegs: readonly (Leg | null)[],
): Pick<Trip, "stops" | "legs"> {
  const legs = stops
    .slice(1)
    .map((nextStop, index) => findLeg(knownLegs, stops[index], nextStop) ?? null);
  let nextArrivalDate = startDate;
  const scheduledStops = stops.map(({ outboundConnectionId = null, ...stop }, index) => {
    const arrivalDate = nextArrivalDate;
    const departureDate = addCalendarDays(arrivalDate, stop.nights);
    nextArrivalDate = addCalendarDays(departureDate, legs[index]?.isOvernight ? 1 : 0);
    return { ...stop, outboundConnectionId, arrivalDate, departureDate };
  });
  return { stops: scheduledStops, legs };
}

/** Dates the items and sorts them. */
export function scheduleDayItems(stops: Trip["stops"], items: readonly DayItem[]): DayItem[] {
  return sortDayItems(
    stops,
    items.map((item) => dateDayItem(stops, item)),
  );
}

/** Gives `item` the date of its day, or null if it is Unscheduled. */
export function dateDayItem(stops: Trip["stops"], item: DayItem): DayItem {
  const stop = stops.find(({ id }) => id === item.stopId);
  const isScheduled = stop && item.dayOffset <= stop.nights;
  const date = isScheduled ? addCalendarDays(stop.arrivalDate, item.dayOffset) : null;
  return date === item.date ? item : { ...item, date };
}

/** Sorts dated items as the server does: by stop, day and order, Unscheduled last. */
export function sortDayItems(stops: Trip["stops"], items: readonly DayItem[]): DayItem[] {
  const indexByStopId = new Map(stops.map(({ id }, index) => [id, index]));
  const getStopIndex = ({ date, stopId }: DayItem) =>
    (date ? indexByStopId.get(stopId) : undefined) ?? stops.length;
  return [...items].sort(
    (first, second) =>
      getStopIndex(first) - getStopIndex(second) ||
      first.dayOffset - second.dayOffset ||
      first.order - second.order ||
      (first.id < second.id ? -1 : 1),
  );
}

/** The `order` that puts an item at the end of a day. */
export function getNextOrder(trip: Trip, stopId: string, dayOffset: number): number {
  const items = trip.dayItems.filter(
    (item) => item.stopId === stopId && item.dayOffset === dayOffset,
  );
  return Math.max(0, ...items.map((item) => item.order)) + 1;
}

function findLeg(
  legs: readonly (Leg | null)[],
  stop: StopContent | undefined,
  nextStop: StopContent,
): Leg | null | undefined {
  const candidates = legs.filter(
    (leg) => leg && leg.fromCityId === stop?.cityId && leg.toCityId === nextStop.cityId,
  );
  return (
    candidates.find((leg) => leg?.connectionId === stop?.outboundConnectionId) ?? candidates[0]
  );
}
