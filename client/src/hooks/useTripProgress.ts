import type { Trip } from "../sync";
import { getTripProgress, type TripProgress } from "../utils/tripProgress";
import { useCities } from "./useCatalog";

/** Gives a trip's status and its "today" at this moment. */
export function useTripProgress(): (trip: Trip) => TripProgress {
  const { getCity } = useCities();
  return (trip) => getTripProgress(trip, (cityId) => getCity(cityId)?.timezone);
}
