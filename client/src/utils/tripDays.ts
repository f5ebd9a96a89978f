import type { Trip } from "../sync";
import { addCalendarDays, countDaysBetween } from "./dates";

/** The part of a date that is spent at one stop. A day of travel has one for each of its stops. */
export type StopDay = {
  stopId: string;
  dayOffset: number;
  cityId: string;
  date: string;
  /** 1 on the trip's first day. */
  dayNumber: number;
};

export type StopDayKey = Pick<StopDay, "stopId" | "dayOffset">;

export function getDayNumber(startDate: string, date: string): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Every day that can hold items, in travel order. */
export function listStopDays({ stops, startDate }: Pick<Trip, "stops" | "startDate">): StopDay[] {
  return stops.flatMap(({ id, cityId, nights, arrivalDate }) => {
    const firstDayNumber = getDayNumber(startDate, arrivalDate);
    return Array.from({ length: nights + 1 }, (_, dayOffset) => ({
      stopId: id,
      dayOffset,
      cityId,
      date: addCalendarDays(arrivalDate, dayOffset),
      dayNumber: firstDayNumber + dayOffset,
    }));
  });
}

export function isSameStopDay(first: StopDayKey, second: StopDayKey): boolean {
  return first.stopId === second.stopId && first.dayOffset === second.dayOffset;
}
