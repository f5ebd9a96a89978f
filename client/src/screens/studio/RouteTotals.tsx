import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { NightsBar } from "../../components/trip/NightsBar";
import { useFormat } from "../../hooks/useFormat";
import { Column, getHitSlop, Icon, LinkButton, Row, Tag, Text, Touchable } from "../../ui";
import type { RoutePlan } from "./useRoutePlan";

const LINK_HEIGHT = 18;

/** The route's nights and travel time. */
export function RouteTotals({ plan, onOptimize }: { plan: RoutePlan; onOptimize: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={8} paddingX={16}>
      <Row gap={8}>
        <Row flex wrap align="baseline" style={{ columnGap: 8 }}>
          <Text variant="title2" role="heading">
            {t("studio.title")}
          </Text>
          <Text variant="bodySmall" color="muted">
            {format.tripLength(plan.totalNights, plan.days)}
          </Text>
        </Row>
        <NightsTag plan={plan} />
      </Row>
      <NightsBar stops={plan.stops} legs={plan.legs} days={plan.days} />
      {plan.stops.length > 1 && (
        <Row gap={12}>
          <TravelTime plan={plan} />
          <Touchable
            accessibilityLabel={t("studio.optimization.title")}
            hitSlop={getHitSlop(LINK_HEIGHT)}
            onPress={onOptimize}
          >
            <Row gap={4}>
              <Icon icon={ArrowDownUp} size={14} color="accent" />
              <Text variant="labelSmall" color="accent">
                {t("studio.optimization.title")}
              </Text>
            </Row>
          </Touchable>
        </Row>
      )}
    </Column>
  );
}

function NightsTag({ plan: { excessNights, openNights } }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  if (excessNights > 0) {
    const label = t("studio.excessNights", { count: excessNights });
    return <Tag label={label} icon={TriangleAlert} tone="danger" background="solid" isPill />;
  }
  if (openNights > 0) {
    return <Tag label={t("studio.openNights", { count: openNights })} tone="amber" isPill />;
  }
  return <Tag label={t("studio.allNightsPlaced")} icon={Check} tone="green" isPill />;
}

function TravelTime({ plan: { totalMinutes, isLoadingLegs, retryLegs } }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unknownText = t(isLoadingLegs ? "studio.totalTimeLoading" : "studio.totalTimeUnknown");
  return (
    <Row flex gap={6}>
      <Icon icon={Clock} size={14} color="muted" />
      <Text variant="bodySmall" color="muted">
        {totalMinutes === null
          ? unknownText
          : t("studio.totalTime", { duration: format.duration(totalMinutes) })}
      </Text>
      {totalMinutes === null && retryLegs && (
        <LinkButton label={t("common.retry")} onPress={retryLegs} />
      )}
    </Row>
  );
}
