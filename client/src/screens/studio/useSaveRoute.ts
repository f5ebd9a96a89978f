import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { type Trip, updateTrip } from "../../sync";
import { confirmAction, playSuccessHaptic, showToast } from "../../ui";
import type { RouteDraft } from "./useRouteDraft";
import type { RoutePlan } from "./useRoutePlan";

/** Saving queues the edit and opens Trip Detail. Leaving with unsaved changes asks first. */
export function useSaveRoute(
  trip: Trip,
  { baseStops, changes, isDirty }: RouteDraft,
  plan: RoutePlan,
): { saveRoute: () => void; isSaving: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrip = useOpenTrip();
  const save = useAction(async () => {
    const knownLegs = plan.legs.filter((leg) => leg !== null);
    if (isDirty) await updateTrip({ ...trip, stops: baseStops }, changes, knownLegs);
    playSuccessHaptic();
    showToast({ message: t("studio.saved") });
  });

  usePreventRemove(isDirty && !save.isSuccess, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("trips.settings.discardTitle"),
      confirmLabel: t("sync.discard"),
      cancelLabel: t("trips.settings.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // In an effect, so that the guard above is off by then.
  const closeStudio = useEffectEvent(() => openTrip(trip.id));
  useEffect(() => {
    if (save.isSuccess) closeStudio();
  }, [save.isSuccess]);

  return { saveRoute: save.mutate, isSaving: save.isPending || save.isSuccess };
}
