import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { getZonedDate } from "./zonedTime";

// A calendar date is a "2027-05-09" string, so that no time zone can shift it.

export const DEPARTURE_TIME_ZONE = "Asia/Seoul";

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: "date" });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getToday(timeZone = DEPARTURE_TIME_ZONE): string {
  return getZonedDate(Date.now(), timeZone);
}

/** The first day of the next `month`, 1 to 12, that has not yet ended. */
export function getNextDateInMonth(month: number): string {
  const today = getToday();
  const monthsAhead = (month - Number(today.slice(5, 7)) + 12) % 12;
  return addCalendarMonths(`${today.slice(0, 7)}-01`, monthsAhead);
}
