import type { Adapters } from "..";
import { GoogleMapView } from "./GoogleMapView";
import { createNativeNetwork } from "./network";
import { secureTokenStore } from "./tokenStore";

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    MapView: GoogleMapView,
    network: createNativeNetwork(apiUrl),
    tokenStore: secureTokenStore,
  };
}
