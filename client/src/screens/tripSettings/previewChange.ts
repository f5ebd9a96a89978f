import { type Segment, scheduleDayItems, scheduleStops, type Trip } from "../../sync";
import { getNightsLimit, getRecommendedNights } from "../../utils/tripLimits";
import { countNights } from "../../utils/tripProgress";

export type TripChange = Pick<Trip, "companions" | "party" | "startDate" | "days">;

export type ChangePreview = {
  changes: TripChange & Pick<Trip, "stops">;
  movedItemCount: number;
  unscheduledItemCount: number;
  /** Booked segments that keep their dates while the route moves away from them. */
  mismatchedSegments: Segment[];
  /** Nights without a stop, besides the one on the flight home. */
  openNights: number;
};

/** The shortest trip that keeps a night at every stop that has one. */
export function getMinDays(trip: Trip): number {
  const spareNights = trip.stops.reduce((total, stop) => total + Math.max(0, stop.nights - 1), 0);
  return countNights(trip) - spareNights + 1;
}

/** The effects of `change`. Fewer days take nights from the longest stays. */
export function previewChange(trip: Trip, change: TripChange): ChangePreview {
  const nights = countNights(trip);
  const removedDays = Math.max(0, trip.days - change.days);
  const targetNights = Math.min(
    getNightsLimit(change.days),
    Math.max(getRecommendedNights(change.days), nights - removedDays),
  );
  const shortenedStops = removeNights(trip.stops, nights - targetNights);
  const { stops } = scheduleStops({ ...change, stops: shortenedStops }, trip.legs);
  const datesById = new Map(
    scheduleDayItems(stops, trip.dayItems).map((item) => [item.id, item.date]),
  );
  const changedItems = trip.dayItems.filter(({ id, date }) => date && datesById.get(id) !== date);
  const movedItemCount = changedItems.filter(({ id }) => datesById.get(id)).length;
  return {
    changes: { ...change, stops },
    movedItemCount,
    unscheduledItemCount: changedItems.length - movedItemCount,
    mismatchedSegments: trip.segments.filter((segment) =>
      becomesMismatched(segment, trip.stops, stops),
    ),
    openNights: Math.max(0, getRecommendedNights(change.days) - countNights({ ...change, stops })),
  };
}

function becomesMismatched(
  segment: Segment,
  oldStops: Trip["stops"],
  newStops: Trip["stops"],
): boolean {
  const before = oldStops.find(({ id }) => id === segment.stopId);
  const after = newStops.find(({ id }) => id === segment.stopId);
  if (segment.status !== "booked" || segment.isSkipped || segment.flag || !before || !after)
    return false;
  if (!segment.isDerived) {
    return segment.startDate < after.arrivalDate || segment.startDate > after.departureDate;
  }
  const hasArrivalMoved = before.arrivalDate !== after.arrivalDate;
  const hasDepartureMoved = before.departureDate !== after.departureDate;
  if (segment.type === "stay") return hasArrivalMoved || hasDepartureMoved;
  return segment.startDate < before.departureDate ? hasArrivalMoved : hasDepartureMoved;
}

function removeNights(stops: Trip["stops"], nightCount: number): Trip["stops"] {
  const mostNights = Math.max(...stops.map((stop) => stop.nights));
  if (nightCount <= 0 || mostNights <= 1) return stops;
  const longestStop = stops.filter((stop) => stop.nights === mostNights).at(-1);
  const shortenedStops = stops.map((stop) =>
    stop === longestStop ? { ...stop, nights: stop.nights - 1 } : stop,
  );
  return removeNights(shortenedStops, nightCount - 1);
}
