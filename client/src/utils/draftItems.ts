import type { DraftDay, DraftItem } from "../api/assistant";
import type { DayItem, Trip } from "../sync";
import { isSameStopDay, listStopDays } from "./tripDays";

export type ProposalState = "open" | "applied" | "outdated";

export function buildDayItem({ stopId, dayOffset, date }: DraftDay, item: DraftItem): DayItem {
  const { id, order, note, place, ownPlace, startTime } = item;
  const placeId = place?.id ?? null;
  return { id, stopId, dayOffset, date, order, note, placeId, place, ownPlace, startTime };
}

export function listDraftedItems(days: DraftDay[]): DayItem[] {
  return days.flatMap((day) =>
    day.items.filter(({ source }) => source !== "kept").map((item) => buildDayItem(day, item)),
  );
}

/** What Apply creates. A place that was added to the trip after drafting is not repeated. */
export function listItemsToAdd(trip: Trip, days: DraftDay[]): DayItem[] {
  const ticketIds = days
    .flatMap(({ items }) => items)
    .flatMap(({ id, source }) => (source === "ticket" ? id : []));
  const takenIds = new Set(trip.dayItems.flatMap(({ id, placeId }) => [id, placeId ?? id]));
  return listDraftedItems(days).filter(
    ({ id, placeId }) =>
      !takenIds.has(id) && (ticketIds.includes(id) || !takenIds.has(placeId ?? id)),
  );
}

/** What Undo deletes. An item that someone has edited since is theirs, and stays. */
export function listItemsToRemove(trip: Trip, days: DraftDay[]): DayItem[] {
  const draftedById = new Map(listDraftedItems(days).map((item) => [item.id, item]));
  return trip.dayItems.filter((item) => {
    const drafted = draftedById.get(item.id);
    return (
      drafted !== undefined &&
      isSameStopDay(item, drafted) &&
      item.note === drafted.note &&
      item.startTime === drafted.startTime &&
      item.ownPlace?.name === drafted.ownPlace?.name
    );
  });
}

/** A draft is outdated once one of its days has another date or city, or is gone. */
export function getDraftState(trip: Trip, days: DraftDay[]): ProposalState {
  if (listItemsToRemove(trip, days).length > 0) return "applied";
  const stopDays = listStopDays(trip);
  const isCurrent = days.every((day) =>
    stopDays.some(
      (other) =>
        isSameStopDay(day, other) && day.date === other.date && day.cityId === other.cityId,
    ),
  );
  return isCurrent ? "open" : "outdated";
}
