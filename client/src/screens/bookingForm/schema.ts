import type { TFunction } from "i18next";
import { z } from "zod";
import type { SegmentContent } from "../../sync";
import { SEGMENT_TYPES, segmentContentSchema } from "../../sync/segment";
import { parseCoordinates } from "../../utils/coordinates";
import { isActivity, isTransport } from "../../utils/segments";
import { createTextSchema } from "../../utils/textSchema";
import { parseTime } from "../../utils/time";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../../utils/tripLimits";
import { getZonedInstant } from "../../utils/zonedTime";
import { parseAmount, parseWebUrl } from "./parsers";

function createFieldsSchema(t: TFunction) {
  const createOptional = <Value>(parse: (text: string) => Value | null, message: string) =>
    z
      .string()
      .refine((text) => !text.trim() || parse(text) !== null, { message, abort: true })
      .transform((text) => (text.trim() ? parse(text) : null));
  const time = createOptional(parseTime, t("bookings.invalid.time"));
  return z.object({
    type: z.enum(SEGMENT_TYPES),
    status: z.enum(["todo", "booked"]),
    title: createTextSchema(t, MAX_TITLE_LENGTH),
    fromCityId: z.string(),
    toCityId: z.string().nullable(),
    startDate: z.iso.date(),
    startTime: time,
    endDate: z.iso.date(),
    endTime: time,
    carrier: createTextSchema(t, MAX_TITLE_LENGTH),
    reference: createTextSchema(t, MAX_TITLE_LENGTH),
    amount: createOptional(parseAmount, t("bookings.invalid.price")),
    currency: z.string(),
    url: createOptional(parseWebUrl, t("bookings.invalid.url")),
    position: createOptional(parseCoordinates, t("bookings.invalid.position")),
    note: createTextSchema(t, MAX_NOTE_LENGTH),
  });
}

export type BookingFormValues = z.input<ReturnType<typeof createFieldsSchema>>;
export type ParsedBookingForm = z.output<ReturnType<typeof createFieldsSchema>>;

export function createBookingSchema(t: TFunction, getTimeZone: (cityId: string) => string) {
  return createFieldsSchema(t).superRefine((values, context) => {
    const addIssue = (field: keyof BookingFormValues, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    const { fromCityId, startDate, startTime, endDate, endTime } = values;
    const toCityId = getDestinationId(values);

    if (isActivity(values) && !values.title) addIssue("title", t("bookings.invalid.titleRequired"));
    if (isTransport(values) && !toCityId) addIssue("toCityId", t("bookings.invalid.cityRequired"));
    if (values.currency === "KRW" && values.amount?.includes(".")) {
      addIssue("amount", t("bookings.invalid.wonDecimals"));
    }
    if (values.type === "stay" && endDate <= startDate) {
      addIssue("endDate", t("bookings.invalid.checkOut"));
    } else if (startTime && endTime) {
      const start = getZonedInstant(startDate, startTime, getTimeZone(fromCityId));
      const end = getZonedInstant(endDate, endTime, getTimeZone(toCityId ?? fromCityId));
      if (end < start) addIssue("endTime", t("bookings.invalid.endsBeforeStart"));
    } else if (endDate < startDate) {
      addIssue("endDate", t("bookings.invalid.endsBeforeStart"));
    }
  });
}

export function getFormValues(segment: SegmentContent): BookingFormValues {
  const { pricePaid, location, ...content } = segmentContentSchema.parse(segment);
  return {
    type: content.type,
    status: content.status,
    title: content.title,
    fromCityId: content.fromCityId,
    toCityId: content.toCityId,
    startDate: content.startDate,
    startTime: content.startTime ?? "",
    endDate: content.endDate ?? content.startDate,
    endTime: content.endTime ?? "",
    carrier: content.carrier,
    reference: content.reference,
    amount: pricePaid?.amount ?? "",
    currency: pricePaid?.currency ?? "KRW",
    url: content.url ?? "",
    position: location ? `${location.lat}, ${location.lng}` : "",
    note: content.note,
  };
}

/** `locationName` names the map position of a stay. */
export function getSegmentContent(values: ParsedBookingForm, locationName: string): SegmentContent {
  const { amount, currency, position, ...fields } = values;
  return {
    ...fields,
    toCityId: getDestinationId(values),
    pricePaid: amount ? { amount, currency } : null,
    location: position && { ...position, name: locationName },
  };
}

/** Ignores a destination that was chosen before the type changed. */
function getDestinationId(values: ParsedBookingForm): string | null {
  return isTransport(values) ? values.toCityId : null;
}
