import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import type { City } from "../../api/catalog";
import { fetchInsertion } from "../../api/studio";
import { useCities } from "../../hooks/useCatalog";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Trip } from "../../sync";
import { playSelectionHaptic, showToast } from "../../ui";
import { MAX_STOP_COUNT } from "../../utils/tripLimits";
import { changeStop, findLeastDetourIndex, insertStop, removeStop, type Stop } from "./stopEdits";
import type { RouteDraft } from "./useRouteDraft";
import type { RoutePlan } from "./useRoutePlan";

export type StopActions = {
  /** The last stop's index until the user selects one. */
  selectedIndex: number;
  selectStop: (stop: Stop) => void;
  /** Without `index`, the city goes where it adds the least travel. */
  addCity: (city: City, index?: number) => void;
  removeStop: (stop: Stop) => void;
  moveStop: (stop: Stop, index: number) => void;
  /** Keeps its identity between renders. */
  changeStop: (stopId: string, changes: Partial<Stop>) => void;
};

export function useStopActions(trip: Trip, draft: RouteDraft, plan: RoutePlan): StopActions {
  const { t } = useTranslation();
  const { getCities, getCityName } = useCities();
  const isOnline = useIsOnline();
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const { stops } = draft.changes;
  // If this call fails, the stop keeps the index that straight distance gave it.
  const insertion = useMutation({ mutationFn: fetchInsertion });

  function announceEdit(message: string, revert: (current: Stop[]) => Stop[]): void {
    playSelectionHaptic();
    const action = { label: t("common.undo"), onPress: () => draft.editStops(revert) };
    showToast({ message, action });
  }

  function addCity(city: City, index?: number): void {
    if (stops.length >= MAX_STOP_COUNT) {
      showToast({ message: t("studio.tooManyStops", { count: MAX_STOP_COUNT }) });
      return;
    }
    const nights = Math.min(city.nights.usual, Math.max(plan.openNights, 1));
    const stop = { id: randomUUID(), cityId: city.id, nights, outboundConnectionId: null };
    const isRepeatVisit = stops.some(({ cityId }) => cityId === city.id);
    // The least detour of a repeat visit is next to the first one, where it would be pointless.
    const fixedIndex = index ?? (isRepeatVisit ? stops.length : undefined);
    const initialIndex =
      fixedIndex ?? findLeastDetourIndex(getCities(stops.map(({ cityId }) => cityId)), city);

    draft.editStops((current) => insertStop(current, stop, initialIndex));
    setSelectedStopId(stop.id);
    announceEdit(t("studio.added", { city: getCityName(city.id) }), (current) =>
      removeStop(current, stop.id),
    );
    if (fixedIndex !== undefined || !isOnline) return;
    insertion.mutate(
      { ...plan.request, cityId: city.id },
      {
        onSuccess: (best) =>
          draft.amendStops(
            insertStop(stops, stop, initialIndex),
            insertStop(stops, stop, best.index),
          ),
      },
    );
  }

  function removeStopWithUndo(stop: Stop): void {
    if (stops.length === 1) {
      showToast({ message: t("studio.lastStop") });
      return;
    }
    const index = stops.findIndex(({ id }) => id === stop.id);
    const city = getCityName(stop.cityId);
    const count = trip.dayItems.filter(({ stopId }) => stopId === stop.id).length;
    draft.editStops((current) => removeStop(current, stop.id));
    announceEdit(
      count > 0 ? t("studio.removedWithItems", { city, count }) : t("studio.removed", { city }),
      (current) => insertStop(current, stop, index),
    );
  }

  const changeStopById = useCallback<StopActions["changeStop"]>(
    (stopId, changes) => draft.editStops((current) => changeStop(current, stopId, changes)),
    [draft.editStops],
  );

  const selectedIndex = stops.findIndex(({ id }) => id === selectedStopId);
  return {
    selectedIndex: selectedIndex < 0 ? stops.length - 1 : selectedIndex,
    selectStop: (stop) => setSelectedStopId(stop.id),
    addCity,
    removeStop: removeStopWithUndo,
    moveStop: (stop, index) => draft.editStops((current) => insertStop(current, stop, index)),
    changeStop: changeStopById,
  };
}
