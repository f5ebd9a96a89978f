import type { Segment, Trip } from "../sync";

/** The one end of a segment that is not a catalog city. */
export const INCHEON_ID = "incheon";

export type SegmentState = "booked" | "flagged" | "skipped" | "missed" | "due" | "upcoming";

export function isTransport({ type }: Pick<Segment, "type">): boolean {
  return type === "flight" || type === "train" || type === "bus" || type === "ferry";
}

export function isActivity({ type }: Pick<Segment, "type">): boolean {
  return type === "tour" || type === "ticket";
}

export function getSegmentState(segment: Segment, today: string): SegmentState {
  if (segment.isSkipped) return "skipped";
  if (segment.flag) return "flagged";
  if (segment.status === "booked") return "booked";
  if (segment.startDate < today) return "missed";
  return segment.bookBy <= today ? "due" : "upcoming";
}

/** Skipped segments count for nothing. */
export function countBookings({ segments }: Trip): { booked: number; total: number } {
  const needed = segments.filter(({ isSkipped }) => !isSkipped);
  return {
    booked: needed.filter(({ status }) => status === "booked").length,
    total: needed.length,
  };
}

/** `differenceKrw` compares only the bookings that have both prices; null if there are none. */
export function sumPrices({ segments }: Trip): {
  paidKrw: number;
  quotedKrw: number;
  differenceKrw: number | null;
} {
  const totals = { paidKrw: 0, quotedKrw: 0, differenceKrw: null as number | null };
  for (const { isSkipped, status, paidKrw, quotedKrw } of segments) {
    if (isSkipped) continue;
    totals.quotedKrw += quotedKrw ?? 0;
    if (status !== "booked" || paidKrw === null) continue;
    totals.paidKrw += paidKrw;
    if (quotedKrw !== null)
      totals.differenceKrw = (totals.differenceKrw ?? 0) + paidKrw - quotedKrw;
  }
  return totals;
}
