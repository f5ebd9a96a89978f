import { type City, getCityDetailQuery } from "./catalog";
import { sendRequest } from "./client";
import { createOfflineQuery, queryClient } from "./queryClient";
import type { Schemas } from "./types";

export type Place = Schemas["Place"];
export type TransitNetwork = Schemas["TransitNetwork"];

export function getPlacesQuery(cityId: string) {
  return createOfflineQuery(["catalog", "places", cityId], () =>
    sendRequest("get", "/cities/{cityId}/places", { path: { cityId } }),
  );
}

export function getTransitNetworkQuery(cityId: string) {
  return createOfflineQuery(["catalog", "transitNetwork", cityId], () =>
    sendRequest("get", "/cities/{cityId}/transit/network", { path: { cityId } }),
  );
}

/** Stores all that the city's guide shows. It never rejects. */
export async function prefetchGuide(city: City): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(getPlacesQuery(city.id)),
    queryClient.prefetchQuery(getCityDetailQuery(city.id)),
    city.hasTransit && queryClient.prefetchQuery(getTransitNetworkQuery(city.id)),
  ]);
}
