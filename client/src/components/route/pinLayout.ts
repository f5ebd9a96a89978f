import type { MapBounds, MapPin } from "../../adapters/map";
import { type Point, projectCoordinate, TILE_SIZE } from "../../utils/mercator";

export type Viewport = { bounds: MapBounds; zoom: number };
export type Box = { left: number; right: number; top: number; bottom: number };

/** Each marker is a native view, so their number is what keeps the map smooth. */
export const MAX_CANDIDATE_COUNT = 30;

// Distances from a pin's centre, and upper estimates of the label sizes that `PinLabel` draws.
const STOP_METRICS = { radius: 14, labelOffset: 18, padding: 20, fontSize: 12, height: 26 };
const COMPACT_STOP_METRICS = { ...STOP_METRICS, radius: 12, labelOffset: 14 };
const CANDIDATE_METRICS = { radius: 10, labelOffset: 14, padding: 6, fontSize: 11, height: 20 };
/** Kept free around a candidate, so that no later pin's centre lies under its touch target. */
const CANDIDATE_CLEARANCE_RADIUS = 17;
const LATIN_WIDTH_EM = 0.6;
const HANGUL_PATTERN = /[가-힣]/g;

/**
 * Greedy label placement. Every stop shows, with its label where there is room. A candidate shows
 * only if its pin and label are in view and overlap nothing, so zooming in reveals lower ranks.
 */
export function layOutPins(
  stopPins: MapPin[],
  candidatesByRank: MapPin[],
  viewport: Viewport,
  fontScale = 1,
): MapPin[] {
  const { zoom, bounds } = viewport;
  const topLeft = getPoint({ lat: bounds.north, lng: bounds.west }, zoom);
  const bottomRight = getPoint({ lat: bounds.south, lng: bounds.east }, zoom);
  const frame = { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
  const sizedStopPins = compactOverlappingPins(stopPins, zoom);
  const occupiedBoxes = sizedStopPins.map((pin) => getPinBox(pin, zoom));

  function isBoxFree(box: Box, ownBox?: Box): boolean {
    return occupiedBoxes.every((other) => other === ownBox || !doBoxesOverlap(box, other));
  }

  function reserveLabel(pin: MapPin, ownBox?: Box): MapPin | undefined {
    for (const labelSide of ["right", "left"] as const) {
      const box = getLabelBox({ ...pin, labelSide }, zoom, fontScale);
      if (box.left < frame.left || box.right > frame.right || !isBoxFree(box, ownBox)) continue;
      occupiedBoxes.push(box);
      return { ...pin, labelSide };
    }
    return undefined;
  }

  const pins = sizedStopPins.map(
    (pin, index) => reserveLabel(pin, occupiedBoxes[index]) ?? { ...pin, label: undefined },
  );
  for (const candidate of candidatesByRank) {
    if (pins.length - stopPins.length === MAX_CANDIDATE_COUNT) break;
    const box = getPinBox(candidate, zoom);
    const pin = isBoxInside(box, frame) && isBoxFree(box) && reserveLabel(candidate);
    if (!pin) continue;
    occupiedBoxes.push(getPinBox(candidate, zoom, CANDIDATE_CLEARANCE_RADIUS));
    pins.push(pin);
  }
  return pins;
}

/** If the numbered pins of two coordinates overlap at `zoom`, makes all numbered pins compact. */
function compactOverlappingPins(pins: MapPin[], zoom: number): MapPin[] {
  const points = pins
    .filter((pin) => pin.appearance.kind === "number")
    .map((pin) => getPoint(pin.coordinate, zoom));
  const hasOverlap = points.some((first) =>
    points.some((second) => {
      const distance = Math.hypot(first.x - second.x, first.y - second.y);
      return distance > 0 && distance < 2 * STOP_METRICS.radius;
    }),
  );
  if (!hasOverlap) return pins;
  return pins.map((pin) =>
    pin.appearance.kind === "number"
      ? { ...pin, appearance: { ...pin.appearance, isCompact: true } }
      : pin,
  );
}

export function getLabelBox(pin: MapPin, zoom: number, fontScale: number): Box {
  const { labelOffset, padding, fontSize, height } = getMetrics(pin);
  const { x, y } = getPoint(pin.coordinate, zoom);
  const label = pin.label ?? "";
  const hangulCount = label.match(HANGUL_PATTERN)?.length ?? 0;
  const widthEm = hangulCount + (label.length - hangulCount) * LATIN_WIDTH_EM;
  const width = widthEm * fontSize * fontScale + padding;
  const left = pin.labelSide === "left" ? x - labelOffset - width : x + labelOffset;
  const halfHeight = (height * fontScale) / 2;
  return { left, right: left + width, top: y - halfHeight, bottom: y + halfHeight };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isBoxInside(box: Box, frame: Box): boolean {
  return (
    box.left >= frame.left &&
    box.right <= frame.right &&
    box.top >= frame.top &&
    box.bottom <= frame.bottom
  );
}

function getPinBox(pin: MapPin, zoom: number, radius = getMetrics(pin).radius): Box {
  const { x, y } = getPoint(pin.coordinate, zoom);
  return { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius };
}

function getMetrics({ appearance }: MapPin): typeof STOP_METRICS {
  if (appearance.kind === "candidate") return CANDIDATE_METRICS;
  const isCompact = appearance.kind === "number" && appearance.isCompact && !appearance.isSelected;
  return isCompact ? COMPACT_STOP_METRICS : STOP_METRICS;
}

function getPoint(coordinate: MapPin["coordinate"], zoom: number): Point {
  const { x, y } = projectCoordinate(coordinate);
  const worldSize = TILE_SIZE * 2 ** zoom;
  return { x: x * worldSize, y: y * worldSize };
}
