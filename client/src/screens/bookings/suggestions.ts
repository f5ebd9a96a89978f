import type { Schemas } from "../../api/types";
import type { Trip } from "../../sync";
import { addCalendarDays } from "../../utils/dates";

const MAX_PLANNED_SUGGESTION_COUNT = 10;
const MAX_GUIDE_SUGGESTION_COUNT = 3;

type Place = Schemas["Place"];

/** `isPlanned` means that the itinerary has the place on `date`. */
export type TicketSuggestion = {
  place: Place;
  date: string;
  startTime: string | null;
  isPlanned: boolean;
};

/** The itinerary's next places that need booking ahead, then the first of `bookablePlaces`. */
export function listTicketSuggestions(
  trip: Trip,
  bookablePlaces: readonly Place[],
  today: string,
): TicketSuggestion[] {
  const coveredIds = new Set(trip.segments.map(({ placeId }) => placeId));
  const planned: TicketSuggestion[] = [];
  for (const { place, date, startTime } of trip.dayItems) {
    if (!place?.bookAhead || !date || coveredIds.has(place.id)) continue;
    coveredIds.add(place.id);
    if (date >= today) planned.push({ place, date, startTime, isPlanned: true });
  }
  const fromGuides = bookablePlaces
    .filter(({ id }) => !coveredIds.has(id))
    .flatMap((place) => {
      const stop = trip.stops.find(({ cityId }) => cityId === place.cityId);
      if (!stop) return [];
      const date = addCalendarDays(stop.arrivalDate, Math.min(stop.nights, 1));
      return date >= today ? [{ place, date, startTime: null, isPlanned: false }] : [];
    });
  return [
    ...planned.slice(0, MAX_PLANNED_SUGGESTION_COUNT),
    ...fromGuides.slice(0, MAX_GUIDE_SUGGESTION_COUNT),
  ];
}
