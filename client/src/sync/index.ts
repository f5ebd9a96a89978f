export { deleteAccountStorage } from "./accountStorage";
export * from "./actions";
export { refusedEditsAtom, tripsAtom, tripsByIdAtom } from "./atoms";
export { type Edit, getEditKind } from "./edit";
export { getNextOrder, scheduleDayItems, scheduleStops } from "./schedule";
export type { DayItem, DayItemContent, Trip, TripContent } from "./trip";
