import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { copyTrip } from "../../api/trips";
import { StartDateSheet } from "../../components/trip/StartDateSheet";
import { useAction } from "../../hooks/useAction";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { flushEdits, refreshTrip, type Trip } from "../../sync";
import { showToast } from "../../ui";
import { MAX_TITLE_LENGTH } from "../../utils/tripLimits";

export function DuplicateSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  // One id for as long as the sheet is open, so that a retry after a lost response makes one copy.
  const [id] = useState(() => randomUUID());
  const duplicate = useAction(async (startDate: string) => {
    const fullTitle = t("trips.detail.copyTitle", { title: trip.title });
    const title = [...fullTitle].slice(0, MAX_TITLE_LENGTH).join("");
    await flushEdits();
    await copyTrip(trip.id, { id, title, startDate });
    await refreshTrip(id);
    onClose();
    openTrip(id);
    showToast({ message: t("trips.detail.duplicated") });
  });
  return (
    <StartDateSheet
      days={trip.days}
      initialDate={trip.startDate}
      submitLabel={t("trips.detail.duplicate")}
      isSubmitting={duplicate.isPending}
      onSubmit={duplicate.mutate}
      onClose={onClose}
    />
  );
}
