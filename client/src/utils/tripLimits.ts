// The server enforces these limits. The app repeats them to bound its controls, also offline.

export const MAX_DAYS = 60;
export const MAX_STOP_COUNT = 60;
export const MAX_PICKED_COUNT = 40;
export const MAX_TRAVELLER_COUNT = 12;
const MAX_GUESTS_PER_ROOM = 4;
export const MAX_TITLE_LENGTH = 100;
export const MAX_AGE = 120;
/** From this length up, the last night is spent on the flight home. */
const MIN_DAYS_WITH_NIGHT_FLIGHT = 4;

export function getMinRoomCount(travellerCount: number): number {
  return Math.ceil(travellerCount / MAX_GUESTS_PER_ROOM);
}

export function getNightsLimit(days: number): number {
  return days - 1;
}

export function hasNightFlight(days: number): boolean {
  return days >= MIN_DAYS_WITH_NIGHT_FLIGHT;
}

export function getRecommendedNights(days: number): number {
  return getNightsLimit(days) - (hasNightFlight(days) ? 1 : 0);
}

/** The days of a trip with `nights` in Europe and one on the flight home. */
export function getDaysForNights(nights: number): number {
  return nights + 2;
}

export const MAX_DAY_ITEM_COUNT = 50;
export const MAX_NOTE_LENGTH = 5000;
