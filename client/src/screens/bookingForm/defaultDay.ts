import type { Trip } from "../../sync";

type Stop = Trip["stops"][number];

/** The city and date that a new booking starts with: today's during the trip, else the first. */
export function getDefaultDay(
  trip: Trip,
  today: string,
): { fromCityId: string; startDate: string } {
  const stop = trip.stops.filter((other) => includesDate(other, today)).at(-1);
  return stop
    ? { fromCityId: stop.cityId, startDate: today }
    : { fromCityId: trip.stops[0]?.cityId ?? "", startDate: trip.startDate };
}

/** `date` if the route is in the city then, else the next arrival there, else the first. */
export function findDateInCity(trip: Trip, cityId: string, date: string): string | undefined {
  const stops = trip.stops.filter((stop) => stop.cityId === cityId);
  if (stops.some((stop) => includesDate(stop, date))) return date;
  return (stops.find(({ arrivalDate }) => arrivalDate > date) ?? stops[0])?.arrivalDate;
}

function includesDate({ arrivalDate, departureDate }: Stop, date: string): boolean {
  return arrivalDate <= date && date <= departureDate;
}
