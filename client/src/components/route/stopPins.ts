import type { MapCamera, MapPin } from "../../adapters/map";
import type { City } from "../../api/catalog";
import { projectCoordinate, TILE_SIZE } from "../../utils/mercator";

/** The area that a label needs, measured from its pin's centre. */
const LABEL_REACH = { x: 105, y: 24 };
/** Past this distance from the centre of the map, a label on the outer side leaves the screen. */
const MAX_LABEL_OFFSET = 80;

/** Numbered pins. Each label goes on a free side, or is left out where there is none. */
export function createStopPins(
  cities: City[],
  camera: MapCamera,
  getName: (city: City) => string,
): MapPin[] {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectCoordinate(camera.center);
  const points = cities.map(projectCoordinate).map(({ x, y }) => ({
    x: (x - center.x) * worldSize,
    y: (y - center.y) * worldSize,
  }));
  const obstacles = [...points];

  return cities.map((city, index) => {
    const point = points[index] ?? { x: 0, y: 0 };
    const directions = [1, -1].filter((direction) => point.x * direction < MAX_LABEL_OFFSET);
    const direction = directions.find((candidate) =>
      obstacles.every((obstacle) => {
        const distance = (obstacle.x - point.x) * candidate;
        const isInRow = Math.abs(obstacle.y - point.y) < LABEL_REACH.y;
        return !(isInRow && distance > 0 && distance < LABEL_REACH.x);
      }),
    );
    if (direction) obstacles.push({ x: point.x + direction * LABEL_REACH.x * 0.8, y: point.y });
    return {
      id: `stop-${index}`,
      coordinate: city,
      appearance: { kind: "number", number: index + 1 },
      accessibilityLabel: `${index + 1}. ${getName(city)}`,
      label: direction ? getName(city) : undefined,
      labelSide: direction === -1 ? "left" : "right",
    };
  });
}
