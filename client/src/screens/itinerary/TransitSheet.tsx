import Footprints from "lucide-react-native/icons/footprints";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { formatDistance, formatLocalLeg } from "../../components/itinerary/formatLocalLeg";
import { LineBadge } from "../../components/transit/LineBadge";
import { useFormat } from "../../hooks/useFormat";
import { useMapsApp } from "../../hooks/useMapsApp";
import { Button, Column, Icon, Row, Sheet, Text } from "../../ui";
import { preventWrap } from "../../utils/preventWrap";
import type { LocalLeg } from "../../utils/timeline";

export function TransitSheet({ leg, onClose }: { leg: LocalLeg; onClose: () => void }) {
  const { t } = useTranslation();
  const { openDirections } = useMapsApp();
  const format = useFormat();
  return (
    <Sheet title={`${format.name(leg.from)} → ${format.name(leg.to)}`} onClose={onClose}>
      <Text color="muted">
        {t("itinerary.leg.estimate", { leg: formatLocalLeg(leg, t, format) })}
      </Text>
      {leg.transit?.steps.map((step) => (
        <StepRow
          key={`${step.line}/${step.fromStation}`}
          step={step}
          destinationName={format.name(leg.to)}
        />
      ))}
      <Button
        label={t("itinerary.openInMaps")}
        icon={Navigation}
        onPress={() => openDirections(leg)}
      />
    </Sheet>
  );
}

type StepRowProps = { step: Schemas["TransitStep"]; destinationName: string };

function StepRow({ step, destinationName }: StepRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWalk = step.mode === "walk";
  const details = [
    step.mode === "walk"
      ? formatDistance(step.walkMeters, t, format)
      : t(`guides.transit.modes.${step.mode}`),
    step.direction && t("itinerary.leg.towards", { name: step.direction }),
    step.stopCount && preventWrap(t("itinerary.leg.stops", { count: step.stopCount })),
    step.hasSeparateFare && t("itinerary.leg.separateFare"),
  ];
  return (
    <Row gap={12} paddingY={4}>
      <Column align="center" style={{ minWidth: 48 }}>
        {isWalk ? <Icon icon={Footprints} color="muted" /> : <LineBadge step={step} />}
      </Column>
      <Column flex gap={2}>
        <Text variant="label">
          {isWalk
            ? t("itinerary.leg.walkTo", { name: step.toStation ?? destinationName })
            : `${step.fromStation} → ${step.toStation}`}
        </Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </Column>
      <Text variant="captionStrong">{format.duration(step.durationMinutes)}</Text>
    </Row>
  );
}
