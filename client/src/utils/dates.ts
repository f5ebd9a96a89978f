import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

// A calendar date is a "2027-05-09" string, so that no time zone can shift it.

export const DEPARTURE_TIME_ZONE = "Asia/Seoul";

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getToday(timeZone = DEPARTURE_TIME_ZONE): string {
  const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" } as const;
  const [month, day, year] = new Intl.DateTimeFormat("en-US", options)
    .format(new Date())
    .split("/");
  return `${year}-${month}-${day}`;
}
