import type { TFunction } from "i18next";
import { z } from "zod";
import type { DayItem } from "../../sync";
import { formatCoordinates, parseCoordinates } from "../../utils/coordinates";
import { createTextSchema } from "../../utils/textSchema";
import { parseTime } from "../../utils/time";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../../utils/tripLimits";

export type ItemKind = "guidePlace" | "ownPlace" | "note";
export type ItemFields = Pick<DayItem, "stopId" | "dayOffset" | "note" | "startTime" | "ownPlace">;
export type ItemFormValues = z.input<ReturnType<typeof createItemSchema>>;

export function getItemKind({ place, ownPlace }: DayItem): ItemKind {
  if (place) return "guidePlace";
  return ownPlace ? "ownPlace" : "note";
}

export function getFormValues(item: ItemFields): ItemFormValues {
  return {
    day: { stopId: item.stopId, dayOffset: item.dayOffset },
    name: item.ownPlace?.name ?? "",
    position: item.ownPlace ? formatCoordinates(item.ownPlace) : "",
    time: item.startTime ?? "",
    note: item.note,
  };
}

/** Parses the form into the fields of an item that started as `initial`. */
export function createItemSchema(t: TFunction, kind: ItemKind, initial: ItemFields) {
  const isOwnPlace = kind === "ownPlace";
  const getPositionError = (text: string): string => {
    if (/https?:\/\//.test(text)) return t("itinerary.form.linkWithoutPosition");
    return t(text.trim() ? "itinerary.form.invalidPosition" : "itinerary.form.positionRequired");
  };

  return z
    .object({
      day: z.object({ stopId: z.string(), dayOffset: z.number() }),
      name: createTextSchema(t, MAX_TITLE_LENGTH).refine(
        (name) => !isOwnPlace || name,
        t("itinerary.form.nameRequired"),
      ),
      position: z.string().refine((text) => !isOwnPlace || parseCoordinates(text), {
        error: ({ input }) => getPositionError(String(input)),
      }),
      time: z
        .string()
        .refine((text) => !text.trim() || parseTime(text), t("itinerary.form.invalidTime")),
      note: createTextSchema(t, MAX_NOTE_LENGTH).refine(
        (note) => kind !== "note" || note,
        t("itinerary.form.noteRequired"),
      ),
    })
    .transform(({ day, name, position, time, note }): ItemFields => {
      // The field shows rounded coordinates, so an untouched one keeps the stored position.
      const isUnmoved = position === getFormValues(initial).position;
      const coordinate = isUnmoved ? initial.ownPlace : parseCoordinates(position);
      const ownPlace = coordinate && { dayTripMinutes: null, ...coordinate, name };
      return { ...day, note, startTime: parseTime(time), ownPlace };
    });
}
