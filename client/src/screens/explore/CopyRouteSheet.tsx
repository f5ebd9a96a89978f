import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { copyPublicTrip, type PublicTripCard } from "../../api/explore";
import { StartDateSheet } from "../../components/trip/StartDateSheet";
import { useAction } from "../../hooks/useAction";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { refreshTrip } from "../../sync";
import { playSuccessHaptic, showToast } from "../../ui";

export function CopyRouteSheet({ trip, onClose }: { trip: PublicTripCard; onClose: () => void }) {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  // One id for as long as the sheet is open, so that a retry after a lost response makes one copy.
  const [id] = useState(() => randomUUID());
  const copy = useAction(async (startDate: string) => {
    await copyPublicTrip(trip.id, { id, startDate });
    await refreshTrip(id);
    onClose();
    openTrip(id);
    playSuccessHaptic();
    showToast({ message: t("trips.saved") });
  });
  return (
    <StartDateSheet
      days={trip.days}
      submitLabel={t("trips.save")}
      isSubmitting={copy.isPending}
      onSubmit={copy.mutate}
      onClose={onClose}
    />
  );
}
