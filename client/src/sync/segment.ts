import { z } from "zod";
import type { Schemas } from "../api/types";
import { addCalendarDays } from "../utils/dates";
import type { Segment } from "./trip";

export const SEGMENT_TYPES = ["flight", "train", "bus", "ferry", "stay", "tour", "ticket"] as const;

/** The server's lead times, for a segment that has not synced yet. */
const LEAD_DAYS = { flight: 90, train: 60, bus: 30, ferry: 45, stay: 45, tour: 14, ticket: 14 };

const optionalText = z.string().nullable().default(null);

/** What an editor can change. Parsing a `Segment` strips the rest. */
export const segmentContentSchema = z.object({
  type: z.enum(SEGMENT_TYPES),
  title: z.string().default(""),
  fromCityId: z.string(),
  toCityId: optionalText,
  startDate: z.iso.date(),
  startTime: optionalText,
  endDate: optionalText,
  endTime: optionalText,
  status: z.enum(["todo", "booked"]).default("todo"),
  isSkipped: z.boolean().default(false),
  alertOn: z.boolean().default(true),
  url: optionalText,
  carrier: z.string().default(""),
  reference: z.string().default(""),
  pricePaid: z.object({ amount: z.string(), currency: z.string() }).nullable().default(null),
  note: z.string().default(""),
  placeId: optionalText,
  location: z
    .object({ name: z.string(), lat: z.number(), lng: z.number() })
    .nullable()
    .default(null),
  dismissedFlag: z.custom<Segment["flag"]>().default(null),
});

export type SegmentContent = z.input<typeof segmentContentSchema>;

type ParsedContent = z.output<typeof segmentContentSchema>;

/** A hand-added segment before the server has computed its zones, duration and stop. */
export function createPendingSegment(id: string, content: ParsedContent): Segment {
  const timing = { startTimezone: "UTC", endTimezone: "UTC", departAt: content.startDate };
  const estimates = { salesOpenOn: null, operatorName: null, quotedKrw: null, paidKrw: null };
  const segment: Schemas["Segment"] = {
    ...content,
    ...timing,
    ...estimates,
    id,
    isDerived: false,
    stopId: null,
    durationMinutes: null,
    bookBy: content.startDate,
    flag: null,
    files: [],
  };
  return changeSegment(segment, content);
}

export function changeSegment(current: Segment, changes: Partial<ParsedContent>): Segment {
  const segment = { ...current, ...changes, isPending: true };
  segment.bookBy = addCalendarDays(segment.startDate, -LEAD_DAYS[segment.type]);
  if ("pricePaid" in changes) {
    segment.paidKrw = segment.pricePaid?.currency === "KRW" ? +segment.pricePaid.amount : null;
  }
  const timeFields = ["startDate", "startTime", "endDate", "endTime"];
  if (timeFields.some((name) => name in changes)) segment.durationMinutes = null;
  if (changes.dismissedFlag || changes.isSkipped) segment.flag = null;
  return segment;
}
