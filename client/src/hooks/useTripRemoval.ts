import { useTranslation } from "react-i18next";
import { removeMember } from "../api/trips";
import { deleteTrip, flushEdits, refreshTrip, type Trip } from "../sync";
import { confirmAction, showToast } from "../ui";
import { useAction } from "./useAction";
import { useOpenTrip } from "./useOpenTrip";
import { useUser } from "./useSession";

/** Asks, deletes the trip and returns to My Trips. */
export function useDeleteTrip(trip: Trip): () => void {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("trips.detail.deleteTitle", { title: trip.title }),
      message: t(
        trip.members.length > 1 ? "trips.detail.deleteSharedMessage" : "trips.detail.deleteMessage",
      ),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    openTrip();
    await deleteTrip(trip);
    showToast({ message: t("trips.detail.deleted") });
  }).mutate;
}

/** Asks, sends the edits that still wait, leaves the trip and returns to My Trips. */
export function useLeaveTrip(trip: Trip): () => void {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  const user = useUser();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("share.leaveTitle"),
      message: t("share.leaveMessage"),
      confirmLabel: t("share.leave"),
      isDestructive: true,
    });
    if (!isConfirmed || !user) return;
    await flushEdits();
    await removeMember(trip.id, user.id);
    openTrip();
    showToast({ message: t("share.left") });
    await refreshTrip(trip.id);
  }).mutate;
}
