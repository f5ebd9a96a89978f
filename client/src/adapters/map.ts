import type { Foreground, LucideIcon } from "../ui";

export type Coordinate = { lat: number; lng: number };

export type PinAppearance =
  | { kind: "number"; number: number; isSelected?: boolean; isCompact?: boolean }
  | { kind: "icon"; icon: LucideIcon; color: Foreground; isSelected?: boolean }
  /** A city that can be added. */
  | { kind: "candidate" }
  /** A point along the route. */
  | { kind: "waypoint" }
  /** The traveller's own position. */
  | { kind: "position" };

export type MapPin = {
  id: string;
  coordinate: Coordinate;
  appearance: PinAppearance;
  accessibilityLabel: string;
  label?: string;
  labelSide?: "left" | "right";
  onPress?: () => void;
};

export type MapLine = { id: string; coordinates: Coordinate[]; isCompleted?: boolean };

export type MapCamera = {
  center: Coordinate;
  /** Google's scale: the world is 256 x 2^zoom points wide. */
  zoom: number;
  pitch?: number;
  heading?: number;
  /** How long the move to this camera takes. */
  durationMs?: number;
};

export type MapBounds = { north: number; south: number; east: number; west: number };

export type MapViewProps = {
  /** The map moves when this value changes; in between, the user pans freely. */
  camera: MapCamera;
  pins: MapPin[];
  lines?: MapLine[];
  /** The heights that controls cover. The camera is centred on what is left. */
  insets: { top: number; bottom: number };
  onPress?: (coordinate: Coordinate) => void;
  onViewportChange?: (viewport: { bounds: MapBounds; zoom: number }) => void;
};
