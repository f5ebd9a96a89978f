import type { Trip } from "../../sync";
import { addCalendarDays } from "../../utils/dates";
import { listStopDays } from "../../utils/tripDays";

export type StripDay = {
  date: string;
  dayNumber: number;
  /** The date's last stop. */
  cityId: string | undefined;
  hasLanding: boolean;
};

export function listStripDays(trip: Trip): StripDay[] {
  const cityIdByDate = new Map(listStopDays(trip).map(({ date, cityId }) => [date, cityId]));
  const flights = trip.segments.filter(({ type, isSkipped }) => type === "flight" && !isSkipped);
  return Array.from({ length: trip.days }, (_, index) => {
    const date = addCalendarDays(trip.startDate, index);
    const hasLanding = flights.some(({ endDate }) => endDate === date);
    return { date, dayNumber: index + 1, cityId: cityIdByDate.get(date), hasLanding };
  });
}
