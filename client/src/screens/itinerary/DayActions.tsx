import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { fetchDayOptimization } from "../../api/itinerary";
import { useAction } from "../../hooks/useAction";
import { useDayItemEdits } from "../../hooks/useDayItemEdits";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../hooks/useIsOnline";
import { flushEdits, getCurrentTrip } from "../../sync";
import { Button, Chip, Row, showToast } from "../../ui";
import type { DayPlan } from "../../utils/dayPlans";
import { renumberItems } from "../../utils/itemOrder";
import { isSameStopDay } from "../../utils/tripDays";
import type { AddKind } from "./useAddFlow";

const MIN_OPTIMIZED_LEG_COUNT = 2;

type Props = { tripId: string; plan: DayPlan; onAdd: (kind: AddKind) => void };

export function DayActions({ tripId, plan, onAdd }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const optimize = useAction(useDayOptimization(tripId, plan));
  const canOptimize = plan.stopDays.some(
    ({ entries }) => entries.filter((entry) => entry.inboundLeg).length >= MIN_OPTIMIZED_LEG_COUNT,
  );
  return (
    <>
      <Row wrap gap={8}>
        {(["ownPlace", "note", "dayTrip"] as const).map((kind) => (
          <Chip
            key={kind}
            label={t(`itinerary.add.${kind}`)}
            icon={Plus}
            onPress={() => onAdd(kind)}
          />
        ))}
      </Row>
      {canOptimize && (
        <Button
          label={t(isOnline ? "itinerary.optimize.button" : "itinerary.optimize.offline")}
          icon={Route}
          variant="surfaceAccent"
          size="medium"
          isDisabled={!isOnline}
          isLoading={optimize.isPending}
          onPress={optimize.mutate}
        />
      )}
    </>
  );
}

function useDayOptimization(tripId: string, plan: DayPlan): () => Promise<void> {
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
