import type { Coordinate } from "../../adapters/map";
import type { TripContent } from "../../sync";
import { getDistanceKm } from "../../utils/distance";

export type Stop = TripContent["stops"][number];

export function areStopsEqual(first: readonly Stop[], second: readonly Stop[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (stop, index) =>
        stop.id === second[index]?.id &&
        stop.nights === second[index].nights &&
        stop.outboundConnectionId === second[index].outboundConnectionId,
    )
  );
}

/** Moves `stop` if the route already has its id. */
export function insertStop(stops: readonly Stop[], stop: Stop, index: number): Stop[] {
  const others = stops.filter(({ id }) => id !== stop.id);
  return [...others.slice(0, index), stop, ...others.slice(index)];
}

/** Keeps the only stop, because the server refuses an empty route. */
export function removeStop(stops: Stop[], stopId: string): Stop[] {
  return stops.length > 1 ? stops.filter(({ id }) => id !== stopId) : stops;
}

export function changeStop(stops: readonly Stop[], stopId: string, changes: Partial<Stop>): Stop[] {
  return stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop));
}

/** The index at which `point` lengthens `path` least in a straight line; on a tie, the latest. */
export function findLeastDetourIndex(path: readonly Coordinate[], point: Coordinate): number {
  const detours = Array.from({ length: path.length + 1 }, (_, index) => {
    const [previous, next] = [path[index - 1], path[index]];
    return (
      (previous ? getDistanceKm(previous, point) : 0) +
      (next ? getDistanceKm(point, next) : 0) -
      (previous && next ? getDistanceKm(previous, next) : 0)
    );
  });
  return detours.lastIndexOf(Math.min(...detours));
}
