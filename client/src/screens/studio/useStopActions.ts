import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";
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

/** Each function keeps its identity, so that an edit re-renders only what it changes. */
export type StopActions = {
  selectStop: (stop: Stop) => void;
  /** Without `index`, the city goes where it adds the least travel. */
  addCity: (city: City, index?: number) => void;
  removeStop: (stopId: string) => void;
  moveStop: (stop: Stop, index: number) => void;
  changeStop: (stopId: string, changes: Partial<Stop>) => void;
};

/** `selectedIndex` is the last stop's until the user selects one. */
export function useStopActions(
  trip: Trip,
  draft: RouteDraft,
  plan: RoutePlan,
): { actions: StopActions; selectedIndex: number } {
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

  function removeStopWithUndo(stopId: string): void {
    const stop = stops.find(({ id }) => id === stopId);
    if (!stop) return;
    if (stops.length === 1) {
      showToast({ message: t("studio.lastStop") });
      return;
    }
    const index = stops.indexOf(stop);
    const city = getCityName(stop.cityId);
    const count = trip.dayItems.filter((item) => item.stopId === stopId).length;
    draft.editStops((current) => removeStop(current, stop.id));
    announceEdit(
      count > 0 ? t("studio.removedWithItems", { city, count }) : t("studio.removed", { city }),
      (current) => insertStop(current, stop, index),
    );
  }

  const actions: StopActions = {
    selectStop: useLatestCallback((stop: Stop) => setSelectedStopId(stop.id)),
    addCity: useLatestCallback(addCity),
    removeStop: useLatestCallback(removeStopWithUndo),
    moveStop: useLatestCallback((stop: Stop, index: number) =>
      draft.editStops((current) => insertStop(current, stop, index)),
    ),
    changeStop: useLatestCallback((stopId: string, changes: Partial<Stop>) =>
      draft.editStops((current) => changeStop(current, stopId, changes)),
    ),
  };
  const selectedIndex = stops.findIndex(({ id }) => id === selectedStopId);
  return { actions, selectedIndex: selectedIndex < 0 ? stops.length - 1 : selectedIndex };
}
