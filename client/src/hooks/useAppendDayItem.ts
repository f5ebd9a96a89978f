import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import {
  createDayItem,
  type DayItem,
  deleteDayItem,
  getCurrentTrip,
  getNextOrder,
  type Trip,
} from "../sync";
import { playSuccessHaptic, showToast } from "../ui";
import { getOrderForTime } from "../utils/itemOrder";
import { isSameStopDay, listStopDays, type StopDayKey } from "../utils/tripDays";
import { MAX_DAY_ITEM_COUNT } from "../utils/tripLimits";
import { useAction } from "./useAction";

export type NewDayItem = StopDayKey &
  Partial<Pick<DayItem, "place" | "ownPlace" | "note" | "startTime">> & { tripId: string };

/** True if the date of `day` already holds the most items that the server accepts. */
export function isDayAtItemLimit(trip: Trip, day: StopDayKey): boolean {
  const date = listStopDays(trip).find((other) => isSameStopDay(other, day))?.date;
  return trip.dayItems.filter((item) => item.date === date).length >= MAX_DAY_ITEM_COUNT;
}

export function useAppendDayItem(): ReturnType<typeof useAction<NewDayItem, boolean>> {
  return useAction(useDayItemAppender());
}

/**
 * Queues an item at the end of its day, or where its time belongs, and offers Undo. It resolves to
 * false for a day at the item limit.
 */
export function useDayItemAppender(): (item: NewDayItem) => Promise<boolean> {
  const { t } = useTranslation();
  const undo = useAction(({ tripId, item }: { tripId: string; item: DayItem }) =>
    deleteDayItem(tripId, item),
  );
  return async ({ tripId, stopId, dayOffset, startTime = null, ...fields }) => {
    const trip = getCurrentTrip(tripId);
    if (!trip) return false;
    const day = { stopId, dayOffset };
    if (isDayAtItemLimit(trip, day)) {
      showToast({ message: t("itinerary.dayLimit", { max: MAX_DAY_ITEM_COUNT }) });
      return false;
    }
    const item: DayItem = {
      ...day,
      id: randomUUID(),
      date: null,
      order: getOrderForTime(
        trip.dayItems.filter((other) => isSameStopDay(other, day)),
        { order: getNextOrder(trip, stopId, dayOffset), startTime },
      ),
      place: fields.place ?? null,
      placeId: fields.place?.id ?? null,
      ownPlace: fields.ownPlace ?? null,
      note: fields.note ?? "",
      startTime,
    };
    await createDayItem(tripId, item);
    playSuccessHaptic();
    const number = listStopDays(trip).find((other) => isSameStopDay(other, day))?.dayNumber;
    showToast({
      message: number ? t("itinerary.added", { number }) : t("itinerary.addedUnscheduled"),
      action: { label: t("common.undo"), onPress: () => undo.mutate({ tripId, item }) },
    });
    return true;
  };
}
