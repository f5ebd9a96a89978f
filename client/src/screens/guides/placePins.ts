import type { MapBounds } from "../../adapters/map";
import type { Place } from "../../api/guides";
import { getDistanceKm } from "../../utils/distance";
import { projectCoordinate, TILE_SIZE } from "../../utils/mercator";

export type Viewport = { zoom: number; bounds?: MapBounds };

/** Each marker is a native view, so their number is what keeps the map smooth. */
const MAX_PIN_COUNT = 40;
const MIN_PIN_SPACING = 34;
/** A place further out than this multiple of the median distance does not widen the overview. */
const OUTLIER_DISTANCE_FACTOR = 2;

/** Leaves out excursions such as Versailles, which would shrink the centre to a dot. */
export function listCentralPlaces(places: Place[]): Place[] {
  const center = {
    lat: getMedian(places.map((place) => place.lat)),
    lng: getMedian(places.map((place) => place.lng)),
  };
  const medianKm = getMedian(places.map((place) => getDistanceKm(center, place)));
  return places.filter(
    (place) => getDistanceKm(center, place) <= OUTLIER_DISTANCE_FACTOR * medianKm,
  );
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
