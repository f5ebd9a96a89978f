import type { Coordinate, MapCamera } from "../adapters/map";

export const TILE_SIZE = 256;

export type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** Web Mercator, onto a world of 1 x 1. */
export function projectCoordinate({ lat, lng }: Coordinate): Point {
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lng / 360 + 0.5, y: 0.5 - y / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}

const EUROPE_CAMERA: MapCamera = { center: { lat: 47, lng: 9 }, zoom: 4 };

/** The closest camera, up to `maxZoom`, that shows all `coordinates` within `size`. */
export function fitCamera(coordinates: Coordinate[], size: Size, maxZoom: number): MapCamera {
  if (coordinates.length === 0) return EUROPE_CAMERA;
  const points = coordinates.map(projectCoordinate);
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(size.width, 1) / (right - left),
    Math.max(size.height, 1) / (bottom - top),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE)),
  };
}
