import type { MapBounds } from "../../adapters/map";
import type { Place } from "../../api/guides";
import { getDistanceKm } from "../../utils/distance";
import { projectCoordinate, TILE_SIZE } from "../../utils/mercator";

export type Viewport = { zoom: number; bounds?: MapBounds };

/** Each marker is a native view, so their number is what keeps the map smooth. */
const MAX_PIN_COUNT = 40;
const MIN_PIN_SPACING = 34;
const OVERVIEW_SHARE_OF_PLACES = 0.8;

/** Leaves out the furthest places, such as Versailles, which would shrink the centre to a dot. */
export function listCentralPlaces(places: Place[]): Place[] {
  const center = {
    lat: getMedian(places.map((place) => place.lat)),
    lng: getMedian(places.map((place) => place.lng)),
  };
  return [...places]
    .sort((first, second) => getDistanceKm(center, first) - getDistanceKm(center, second))
    .slice(0, Math.round(places.length * OVERVIEW_SHARE_OF_PLACES));
}

/** The places in view whose pins do not overlap an earlier one, so zooming in reveals more. */
export function listPinnedPlaces(placesByPriority: Place[], { zoom, bounds }: Viewport): Place[] {
  const minSpacing = MIN_PIN_SPACING / (TILE_SIZE * 2 ** zoom);
  const pinnedPlaces: Place[] = [];
  for (const place of placesByPriority) {
    if (pinnedPlaces.length === MAX_PIN_COUNT) break;
    if (bounds && !isInBounds(place, bounds)) continue;
    if (pinnedPlaces.every((other) => getMapDistance(place, other) >= minSpacing)) {
      pinnedPlaces.push(place);
    }
  }
  return pinnedPlaces;
}

function isInBounds({ lat, lng }: Place, { north, south, east, west }: MapBounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function getMapDistance(first: Place, second: Place): number {
  const [from, to] = [projectCoordinate(first), projectCoordinate(second)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}
