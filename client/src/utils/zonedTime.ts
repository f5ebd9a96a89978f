/** The instant, in milliseconds, at which the clocks of `timeZone` show `date` and `time`. */
export function getZonedInstant(date: string, time: string, timeZone: string): number {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects a first guess that fell across a change of the clocks.
  const guess = wallTime - getZoneOffset(wallTime, timeZone);
  return wallTime - getZoneOffset(guess, timeZone);
}

function getZoneOffset(instant: number, timeZone: string): number {
  const text = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    ...{ year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" },
  }).format(instant);
  const [month = 1, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
}
