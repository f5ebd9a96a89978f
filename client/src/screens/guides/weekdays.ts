import { getDay } from "date-fns/getDay";
import { parseISO } from "date-fns/parseISO";
import type { Place } from "../../api/guides";

/** Indexed as date-fns numbers them. */
const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;

export function isClosedOnDate(place: Place, date: string): boolean {
  return place.closedOn.some((weekday) => weekday === WEEKDAYS[getDay(parseISO(date))]);
}
