import type { Coordinate, MapCamera } from "../../adapters/map";
import type { Schemas } from "../../api/types";
import type { DayPlan } from "../../utils/dayPlans";
import { getDistanceKm } from "../../utils/distance";
import { projectCoordinate } from "../../utils/mercator";
import {
  getItemLocation,
  type LocalLeg,
  type NamedLocation,
  type TimelineEntry,
} from "../../utils/timeline";

export const PREVIEW_PITCH = 60;
/** Google's map draws buildings in 3D from this zoom up. */
const PREVIEW_ZOOM = 17;
const MIN_MOVE_MS = 1500;
const MAX_MOVE_MS = 5000;
const MOVE_MS_PER_KM = 700;
/** Android rejects an animation of 0 ms, so a cut takes 1. */
export const CUT_MS = 1;

type Subject =
  { kind: "item"; entry: TimelineEntry } | { kind: "waypoint"; waypoint: Schemas["Waypoint"] };

type PathPoint = { subject: Subject; location: NamedLocation; leg: LocalLeg | null };

export type CameraFrame = PathPoint & {
  cityId: string;
  camera: MapCamera & { durationMs: number };
};

/** One frame for each place, stay and station. Between cities the camera cuts instead of flying. */
export function buildCameraPath({ stopDays }: DayPlan): CameraFrame[] {
  return stopDays.flatMap(({ cityId, origin, entries, finalLeg, destination }) => {
    const points = entries.flatMap((entry): PathPoint[] => {
      const location = getItemLocation(entry.item);
      return location
        ? [{ subject: { kind: "item", entry }, location, leg: entry.inboundLeg }]
        : [];
    });
    if (points.length === 0) return [];
    if (origin) points.unshift(createWaypointPoint(origin, null));
    if (destination && finalLeg) points.push(createWaypointPoint(destination, finalLeg));

    const firstLeg = points.find((point) => point.leg)?.leg;
    let heading = firstLeg ? getBearing(firstLeg.from, firstLeg.to) : 0;
    return points.map((point) => {
      const { leg, location } = point;
      if (leg) heading = getBearing(leg.from, leg.to);
      const center = { lat: location.lat, lng: location.lng };
      const durationMs = leg ? getMoveDurationMs(leg) : CUT_MS;
      const camera = { center, zoom: PREVIEW_ZOOM, pitch: PREVIEW_PITCH, heading, durationMs };
      return { ...point, cityId, camera };
    });
  });
}

function createWaypointPoint(waypoint: Schemas["Waypoint"], leg: LocalLeg | null): PathPoint {
  return { subject: { kind: "waypoint", waypoint }, location: waypoint, leg };
}

function getMoveDurationMs({ from, to }: LocalLeg): number {
  return Math.round(Math.min(MAX_MOVE_MS, MIN_MOVE_MS + getDistanceKm(from, to) * MOVE_MS_PER_KM));
}

/** Degrees clockwise from north, from 0 up to 360, along the line that the map draws. */
function getBearing(from: Coordinate, to: Coordinate): number {
  const [start, end] = [projectCoordinate(from), projectCoordinate(to)];
  const degrees = (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
  return (degrees + 360) % 360;
}
