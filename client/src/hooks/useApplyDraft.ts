import { useTranslation } from "react-i18next";
import type { DraftDay } from "../api/assistant";
import { createDayItem, deleteDayItem, type Trip } from "../sync";
import { playSuccessHaptic, showToast } from "../ui";
import {
  getDraftState,
  listItemsToAdd,
  listItemsToRemove,
  type ProposalState,
} from "../utils/draftItems";
import { useAction } from "./useAction";

export type ProposalControls = {
  state: ProposalState;
  isBusy: boolean;
  apply: () => void;
  undo: () => void;
};

/** Applies and undoes drafted days as queued edits. The state follows from the trip itself. */
export function useApplyDraft(trip: Trip, days: DraftDay[]): ProposalControls {
  const { t } = useTranslation();
  const apply = useAction(async () => {
    const items = listItemsToAdd(trip, days);
    await Promise.all(items.map((item) => createDayItem(trip.id, item)));
    if (items.length > 0) playSuccessHaptic();
    else showToast({ message: t("aiDraft.nothingToAdd") });
  });
  const undo = useAction(async () => {
    await Promise.all(listItemsToRemove(trip, days).map((item) => deleteDayItem(trip.id, item)));
  });
  return {
    // The first stored item would otherwise turn Apply into Undo while the rest are being stored.
    state: apply.isPending ? "open" : getDraftState(trip, days),
    isBusy: apply.isPending || undo.isPending,
    apply: () => apply.mutate(),
    undo: () => undo.mutate(),
  };
}
