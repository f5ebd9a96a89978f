import type { TripStatus } from "../api/trips";
import type { Trip } from "../sync";
import { addCalendarDays, countDaysBetween, getToday } from "./dates";

export type TripProgress = {
  status: TripStatus;
  /** The date at the current stop; before the trip, the date in Seoul. */
  today: string;
  /** 0 on the day of departure, negative before it. */
  dayIndex: number;
};

export function getEndDate({ startDate, days }: Pick<Trip, "startDate" | "days">): string {
  return addCalendarDays(startDate, days - 1);
}

/** The nights at stops and on overnight legs. */
export function countNights({ startDate, stops }: Pick<Trip, "startDate" | "stops">): number {
  return countDaysBetween(startDate, stops.at(-1)?.departureDate ?? startDate);
}

/** Repeats the date rules of the server's status, because a cached trip can be weeks old. */
export function getTripProgress(
  trip: Trip,
  getTimeZone: (cityId: string) => string | undefined,
): TripProgress {
  const today = getTripToday(trip, getTimeZone);
  const dayIndex = countDaysBetween(trip.startDate, today);
  if (dayIndex >= trip.days) return { status: "done", today, dayIndex };
  if (dayIndex >= 0) return { status: "travelling", today, dayIndex };
  const isOutdated = trip.status === "travelling" || trip.status === "done";
  return { status: isOutdated ? "planned" : trip.status, today, dayIndex };
}

function getTripToday(trip: Trip, getTimeZone: (cityId: string) => string | undefined): string {
  const todayInSeoul = getToday();
  if (todayInSeoul < trip.startDate) return todayInSeoul;
  // Every stop is west of Seoul, so none has reached a later date.
  const reachedStops = trip.stops.filter(({ arrivalDate }) => arrivalDate <= todayInSeoul);
  for (const stop of reachedStops.reverse()) {
    const localDate = getToday(getTimeZone(stop.cityId));
    if (localDate >= stop.arrivalDate) return localDate;
  }
  return trip.startDate;
}
