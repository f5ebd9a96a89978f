import { useTranslation } from "react-i18next";
import { createDayItem, type DayItem, deleteDayItem, updateDayItem } from "../sync";
import { showToast } from "../ui";
import { useAction } from "./useAction";

export type ItemChange = { item: DayItem; changes: Partial<DayItem> };

type DayItemEdits = {
  changeItems: (itemChanges: ItemChange[], message: string) => Promise<void>;
  removeItem: (item: DayItem) => Promise<void>;
};

/** Queued edits that end in a toast with Undo. They reject if storing fails: see `useAction`. */
export function useDayItemEdits(tripId: string): DayItemEdits {
  const { t } = useTranslation();
  const undo = useAction((revert: () => Promise<void>) => revert());

  function offerUndo(message: string, revert: () => Promise<void>): void {
    showToast({ message, action: { label: t("common.undo"), onPress: () => undo.mutate(revert) } });
  }

  async function queueChanges(itemChanges: ItemChange[]): Promise<void> {
    await Promise.all(itemChanges.map(({ item, changes }) => updateDayItem(tripId, item, changes)));
  }

  return {
    async changeItems(itemChanges, message) {
      await queueChanges(itemChanges);
      offerUndo(message, () =>
        queueChanges(
          itemChanges.map(({ item, changes }) => ({
            item: { ...item, ...changes },
            changes: item,
          })),
        ),
      );
    },
    async removeItem(item) {
      await deleteDayItem(tripId, item);
      offerUndo(t("itinerary.removed"), () => createDayItem(tripId, item));
    },
  };
}
