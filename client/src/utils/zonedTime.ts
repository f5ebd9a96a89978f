const HOUR_MS = 3_600_000;

// Constructing a format costs far more than using one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();
// Lists ask for the date once per row, and each use of a format is a native call on Hermes.
const offsetsByZoneAndHour = new Map<string, number>();

/** The instant, in milliseconds, at which the clocks of `timeZone` show `date` and `time`. */
export function getZonedInstant(date: string, time: string, timeZone: string): number {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects a first guess that fell across a change of the clocks.
  const guess = wallTime - getZoneOffset(wallTime, timeZone);
  return wallTime - getZoneOffset(guess, timeZone);
}

/** The date that the clocks of `timeZone` show at `instant`. */
export function getZonedDate(instant: number, timeZone: string): string {
  return new Date(instant + getZoneOffset(instant, timeZone)).toISOString().slice(0, 10);
}

/** The clocks of Europe and Korea change only on a whole hour of UTC. */
function getZoneOffset(instant: number, timeZone: string): number {
  const hourStart = instant - (instant % HOUR_MS);
  const key = `${timeZone} ${hourStart}`;
  const offset = offsetsByZoneAndHour.get(key) ?? getWallTime(hourStart, timeZone) - hourStart;
  offsetsByZoneAndHour.set(key, offset);
  return offset;
}

/** What the clocks of `timeZone` show at `instant`, to the minute, as a UTC timestamp. */
function getWallTime(instant: number, timeZone: string): number {
  const text = getZoneFormat(timeZone).format(instant);
  const [month = 1, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      ...{ year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" },
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}
