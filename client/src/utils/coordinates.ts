import type { Coordinate } from "../adapters/map";

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const COMMA_DECIMAL = String.raw`(-?\d{1,3},\d+)`;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*'\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*(?:"|'')\s*)?`;

// In a link, the place's own position takes precedence over the centre of the map.
const PAIR_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate)=${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:/@|^geo:)${DECIMAL},${DECIMAL}`,
  String.raw`^[([]?\s*${DECIMAL}\s*[,;/ ]\s*${DECIMAL}\s*[)\]]?$`,
  String.raw`^[([]?\s*${COMMA_DECIMAL}[,;]?\s+${COMMA_DECIMAL}\s*[)\]]?$`,
].map((pattern) => new RegExp(pattern));
const ANGLES_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,\s]*${ANGLE}([EW])$`, "i");

/** Reads decimal degrees, degrees with minutes and seconds, or a full maps link. Null otherwise. */
export function parseCoordinates(text: string): Coordinate | null {
  const normalized = text
    .normalize("NFKC")
    .replace(/%2C/gi, ",")
    .replace(/[′’]/g, "'")
    .replace(/”/g, '"')
    .replace(/−/g, "-")
    .trim();
  const [lat, lng] = findDecimalPair(normalized) ?? findAnglePair(normalized) ?? [];
  if (lat === undefined || lng === undefined) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Five decimals, which is about a metre. */
export function formatCoordinates({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function findDecimalPair(text: string): number[] | undefined {
  const match = PAIR_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return match?.slice(1).map((value) => Number(value.replace(",", ".")));
}

function findAnglePair(text: string): number[] | undefined {
  const match = text.match(ANGLES_PATTERN);
  if (!match) return undefined;
  return [match.slice(1, 5), match.slice(5, 9)].map(([degrees, minutes, seconds, hemisphere]) => {
    const angle = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
    return /[SW]/i.test(hemisphere ?? "") ? -angle : angle;
  });
}
