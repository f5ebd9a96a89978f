// An export's name is stored with each queued edit, so it never changes.
export { deleteDayItem, saveDayItem } from "./dayItems";
export { createTrip, deleteTrip, updateTrip } from "./trips";
