import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useFormExit } from "../../hooks/useFormExit";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { type Trip, updateTrip } from "../../sync";
import { playSuccessHaptic, showToast } from "../../ui";
import type { RouteDraft } from "./useRouteDraft";
import type { RoutePlan } from "./useRoutePlan";

/** Saving queues the edit and opens Trip Detail. Leaving with unsaved changes asks first. */
export function useSaveRoute(
  trip: Trip,
  { baseStops, changes, isDirty, deleteStoredDraft }: RouteDraft,
  plan: RoutePlan,
): { saveRoute: () => void; isSaving: boolean } {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  const save = useAction(async () => {
    const knownLegs = plan.legs.filter((leg) => leg !== null);
    if (isDirty) await updateTrip({ ...trip, stops: baseStops }, changes, knownLegs);
    await deleteStoredDraft();
    playSuccessHaptic();
    showToast({ message: t("studio.saved") });
  });

  useFormExit({
    isDirty,
    isSaved: save.isSuccess,
    onExit: () => openTrip(trip.id),
    onDiscard: deleteStoredDraft,
  });

  return { saveRoute: save.mutate, isSaving: save.isPending || save.isSuccess };
}
