import type { Schemas } from "../../api/types";
import type { Trip } from "../../sync";
import { addCalendarDays } from "../../utils/dates";

const MAX_GUIDE_SUGGESTION_COUNT = 3;

type Place = Schemas["Place"];

/** `isPlanned` means that the itinerary has the place on `date`. */
export type TicketSuggestion = {
  place: Place;
  date: string;
  startTime: string | null;
  isPlanned: boolean;
};

/** The itinerary's places that need booking ahead, then the best-known ones of the route's cities. */
export function listTicketSuggestions(
  trip: Trip,
  guidePlaces: readonly Place[],
  today: string,
): TicketSuggestion[] {
  const coveredIds = new Set(trip.segments.map(({ placeId }) => placeId));
  const planned: TicketSuggestion[] = [];
  for (const { place, date, startTime } of trip.dayItems) {
    if (!place?.bookAhead || !date || coveredIds.has(place.id)) continue;
    coveredIds.add(place.id);
    if (date >= today) planned.push({ place, date, startTime, isPlanned: true });
  }
  const fromGuides = guidePlaces
    .filter(({ id, theme, bookAhead }) => bookAhead && theme === "sight" && !coveredIds.has(id))
    .sort((first, second) => first.rank - second.rank)
    .flatMap((place) => {
      const stop = trip.stops.find(({ cityId }) => cityId === place.cityId);
      if (!stop) return [];
      const date = addCalendarDays(stop.arrivalDate, Math.min(stop.nights, 1));
      return date >= today ? [{ place, date, startTime: null, isPlanned: false }] : [];
    });
  return [...planned, ...fromGuides.slice(0, MAX_GUIDE_SUGGESTION_COUNT)];
}
