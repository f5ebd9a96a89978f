import { enqueueEdit } from "./actions";
import { type SegmentContent, segmentContentSchema } from "./segment";
import type { ChecklistItem, Segment } from "./trip";

export function createSegment(
  tripId: string,
  segment: SegmentContent & { id: string },
): Promise<void> {
  const content = segmentContentSchema.parse(segment);
  return enqueueEdit(tripId, "saveSegment", { segmentId: segment.id, snapshot: null, content });
}

/** `snapshot` is the segment as the form opened with it, not the latest one. */
export function updateSegment(
  tripId: string,
  snapshot: Segment,
  changes: Partial<SegmentContent>,
): Promise<void> {
  return enqueueEdit(tripId, "saveSegment", {
    segmentId: snapshot.id,
    snapshot: segmentContentSchema.parse(snapshot),
    content: segmentContentSchema.parse({ ...snapshot, ...changes }),
  });
}

export function deleteSegment(tripId: string, { id, title }: Segment): Promise<void> {
  return enqueueEdit(tripId, "deleteSegment", { segmentId: id, title });
}

/** Also undoes a deletion: pass the deleted item. */
export function createChecklistItem(
  tripId: string,
  item: Pick<ChecklistItem, "id" | "text" | "isDone">,
): Promise<void> {
  return enqueueEdit(tripId, "saveChecklistItem", {
    itemId: item.id,
    snapshot: null,
    content: item,
  });
}

export function updateChecklistItem(
  tripId: string,
  snapshot: ChecklistItem,
  changes: Partial<Pick<ChecklistItem, "text" | "isDone">>,
): Promise<void> {
  const content = { ...snapshot, ...changes };
  return enqueueEdit(tripId, "saveChecklistItem", { itemId: snapshot.id, snapshot, content });
}

export function deleteChecklistItem(tripId: string, { id, text }: ChecklistItem): Promise<void> {
  return enqueueEdit(tripId, "deleteChecklistItem", { itemId: id, text });
}
