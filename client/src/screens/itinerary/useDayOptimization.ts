import { useTranslation } from "react-i18next";
import { fetchDayOptimization } from "../../api/itinerary";
import { useDayItemEdits } from "../../hooks/useDayItemEdits";
import { useFormat } from "../../hooks/useFormat";
import { flushEdits, getCurrentTrip } from "../../sync";
import { showToast } from "../../ui";
import type { DayPlan } from "../../utils/dayPlans";
import { renumberItems } from "../../utils/itemOrder";
import { isSameStopDay } from "../../utils/tripDays";

/** Gives the action that reorders a day as the server proposes, and offers Undo. */
export function useDayOptimization(tripId: string, plan: DayPlan): () => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const { changeItems } = useDayItemEdits(tripId);
  return async () => {
    await flushEdits();
    const { itemIds, minutesSaved } = await fetchDayOptimization(tripId, plan.date);
    const items = getCurrentTrip(tripId)?.dayItems.filter(({ date }) => date === plan.date) ?? [];
    const orderedItems = itemIds.flatMap((id) => items.find((item) => item.id === id) ?? []);
    if (orderedItems.length !== items.length) {
      return showToast({ message: t("itinerary.optimize.changed") });
    }
    if (orderedItems.every((item, index) => item === items[index])) {
      return showToast({ message: t("itinerary.optimize.alreadyBest") });
    }
    await changeItems(
      plan.stopDays.flatMap((day) =>
        renumberItems(orderedItems.filter((item) => isSameStopDay(item, day))),
      ),
      minutesSaved > 0
        ? t("itinerary.optimize.saved", { duration: format.duration(minutesSaved) })
        : t("itinerary.optimize.onTime"),
    );
  };
}
