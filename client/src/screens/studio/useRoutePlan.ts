import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getRouteLegsQuery, type Leg } from "../../api/routes";
import type { Schemas } from "../../api/types";
import { useIsOnline } from "../../hooks/useIsOnline";
import { scheduleStops, type Trip } from "../../sync";
import { getNightsLimit, getRecommendedNights } from "../../utils/tripLimits";
import { countNights } from "../../utils/tripProgress";
import type { RouteChanges } from "./useRouteDraft";

export type RoutePlan = Pick<Trip, "stops" | "legs" | "days"> & {
  /** The route as the routing calls take it. */
  request: Schemas["RouteRequest"];
  /** `legOptions[i]` are the ways to leave `stops[i]`; none until the server has listed them. */
  legOptions: Leg[][];
  arrivalAirportId: string | undefined;
  totalNights: number;
  openNights: number;
  excessNights: number;
  /** Door to door; null while a leg is unknown. */
  totalMinutes: number | null;
  isLoadingLegs: boolean;
  /** Set if the call for the legs failed. */
  retryLegs: (() => void) | undefined;
};

/** The dates, legs and totals of an edited route. Known legs stay while new ones load, or offline. */
export function useRoutePlan(trip: Trip, changes: RouteChanges): RoutePlan {
  const { startDate } = trip;
  const days = changes.days ?? trip.days;
  const request = {
    startDate,
    stops: changes.stops.map(({ cityId, nights, outboundConnectionId }) => ({
      cityId,
      nights,
      outboundConnectionId,
    })),
  };
  const { data, isError, isFetching, refetch } = useQuery({
    ...getRouteLegsQuery(request),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
  });

  const optionLists = data?.legs.map(({ alternatives, ...leg }) => [leg, ...alternatives]) ?? [];
  const knownLegs = [...optionLists.flat(), ...trip.legs];
  const { stops, legs } = scheduleStops({ stops: changes.stops, startDate }, knownLegs);
  const totalNights = countNights({ startDate, stops });
  const arrival = [data?.flights?.arrival, trip.flights?.arrival].find(
    (flight) => (flight?.accessLeg?.toCityId ?? flight?.airportCityId) === stops[0]?.cityId,
  );

  return {
    stops,
    legs,
    days,
    request,
    legOptions: legs.map((leg) => optionLists.find((list) => leg && list.includes(leg)) ?? []),
    arrivalAirportId: arrival?.airportId,
    totalNights,
    openNights: Math.max(0, getRecommendedNights(days) - totalNights),
    excessNights: Math.max(0, totalNights - getNightsLimit(days)),
    totalMinutes: legs.every((leg) => leg !== null)
      ? legs.reduce((total, leg) => total + leg.doorToDoorMinutes, 0)
      : null,
    isLoadingLegs: isFetching,
    retryLegs: isError && !isFetching ? refetch : undefined,
  };
}
