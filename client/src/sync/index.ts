export { deleteAccountStorage } from "./accountStorage";
export * from "./actions";
export { refusedEditsAtom, tripsAtom, tripsByIdAtom } from "./atoms";
export { type Edit, getEditKind, isEditOfKind } from "./edit";
export { getNextOrder, scheduleDayItems, scheduleStops } from "./schedule";
export {
  canEditTrip,
  type DayItem,
  type DayItemContent,
  type Trip,
  type TripContent,
} from "./trip";
