import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, Chip, Row } from "../../ui";
import type { DayPlan } from "../../utils/dayPlans";
import type { AddKind } from "./useAddFlow";
import { useDayOptimization } from "./useDayOptimization";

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
