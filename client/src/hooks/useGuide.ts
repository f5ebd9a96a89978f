import { type UseQueryResult, useQueries, useQuery } from "@tanstack/react-query";
import { type City, type CityDetail, getCityDetailQuery } from "../api/catalog";
import { getPlacesQuery, getTransitNetworkQuery, type TransitNetwork } from "../api/guides";
import type { Schemas } from "../api/types";

export function useCityDetail(cityId: string): UseQueryResult<CityDetail> {
  return useQuery(getCityDetailQuery(cityId));
}

/** One entry for each of `cityIds`, undefined until it has loaded. */
export function useCityDetails(cityIds: string[]): (CityDetail | undefined)[] {
  return useQueries({ queries: cityIds.map(getCityDetailQuery) }).map((query) => query.data);
}

export function usePlaces(cityId: string): UseQueryResult<Schemas["PlaceList"]> {
  return useQuery(getPlacesQuery(cityId));
}

export function useTransitNetwork(city: City): UseQueryResult<TransitNetwork> {
  return useQuery({ ...getTransitNetworkQuery(city.id), enabled: city.hasTransit });
}
