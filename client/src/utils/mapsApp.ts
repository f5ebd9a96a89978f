import { Linking, Platform } from "react-native";
import type { Coordinate } from "../adapters/map";

// Both are links that the phone hands to its maps app: Apple Maps on iOS, Google Maps on Android.
const APPLE_MAPS_URL = "https://maps.apple.com/";
const GOOGLE_MAPS_URL = "https://www.google.com/maps";

type Directions = {
  /** Omit it to start from the phone's position. */
  from?: Coordinate;
  to: Coordinate;
  mode?: "walking" | "transit";
};

export function openPlaceInMaps(place: Coordinate & { name: string }): Promise<void> {
  const position = formatCoordinate(place);
  return Platform.OS === "ios"
    ? openUrl(APPLE_MAPS_URL, { ll: position, q: place.name })
    : openUrl(`${GOOGLE_MAPS_URL}/search/`, { api: "1", query: position });
}

export function openDirectionsInMaps({ from, to, mode = "transit" }: Directions): Promise<void> {
  const [origin, destination] = [from && formatCoordinate(from), formatCoordinate(to)];
  const dirflg = mode === "walking" ? "w" : "r";
  return Platform.OS === "ios"
    ? openUrl(APPLE_MAPS_URL, { saddr: origin, daddr: destination, dirflg })
    : openUrl(`${GOOGLE_MAPS_URL}/dir/`, { api: "1", origin, destination, travelmode: mode });
}

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

function openUrl(baseUrl: string, parameters: Record<string, string | undefined>): Promise<void> {
  const query = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return Linking.openURL(`${baseUrl}?${query.join("&")}`);
}
