// An export's name is stored with each queued edit, so it never changes.
export { deleteChecklistItem, saveChecklistItem } from "./checklist";
export { deleteDayItem, saveDayItem } from "./dayItems";
export { deleteSegment, saveSegment } from "./segments";
export { createTrip, deleteTrip, updateTrip } from "./trips";
