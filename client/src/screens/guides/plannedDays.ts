import type { Place } from "../../api/guides";
import type { DayItem, Trip } from "../../sync";
import { isSameStopDay, listStopDays, type StopDayKey } from "../../utils/tripDays";

export function listDayItems(trip: Trip, day: StopDayKey): DayItem[] {
  return trip.dayItems.filter((item) => isSameStopDay(item, day));
}

export function hasPlaceOnDay(trip: Trip, day: StopDayKey, place: Place): boolean {
  return listDayItems(trip, day).some((item) => item.placeId === place.id);
}

/** The first day on which each place of a city is planned, in the first of `trips` that has it. */
export function getDayNumbersByPlaceId(trips: Trip[], cityId: string): Map<string, number> {
  const dayNumbers = new Map<string, number>();
  for (const trip of trips) {
    const items = trip.dayItems.filter(({ place }) => place?.cityId === cityId);
    for (const day of items.length > 0 ? listStopDays(trip) : []) {
      for (const { placeId } of items.filter((item) => isSameStopDay(item, day))) {
        if (placeId && !dayNumbers.has(placeId)) dayNumbers.set(placeId, day.dayNumber);
      }
    }
  }
  return dayNumbers;
}
