export { deleteAccountStorage } from "./accountStorage";
export * from "./actions";
export { refusedEditsAtom, tripsAtom, tripsByIdAtom } from "./atoms";
export * from "./bookingActions";
export { type Edit, getEditKind, isEditOfKind } from "./edit";
export { getNextOrder, scheduleDayItems, scheduleStops } from "./schedule";
export type { SegmentContent } from "./segment";
export {
  type ChecklistItem,
  canEditTrip,
  type DayItem,
  type Segment,
  type Trip,
  type TripContent,
} from "./trip";
