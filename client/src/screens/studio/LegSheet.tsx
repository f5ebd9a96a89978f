import { useTranslation } from "react-i18next";
import { formatLeg } from "../../components/route/formatLeg";
import { travelModeIcons } from "../../components/route/travelModeIcons";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Column, IconTile, Row, SelectableCard, SelectionMark, Sheet, Text } from "../../ui";
import { formatLegDetail } from "./formatLegDetail";
import type { StopSheetProps } from "./StopSheet";

/** The ways to leave the stop at `index`. */
export function LegSheet({ index, plan, actions, onClose }: StopSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const [stop, nextStop] = plan.stops.slice(index);
  if (!stop || !nextStop) return null;
  const options = [...(plan.legOptions[index] ?? [])].sort(
    (first, second) => first.doorToDoorMinutes - second.doorToDoorMinutes,
  );
  const cities = { from: getCityName(stop.cityId), to: getCityName(nextStop.cityId) };

  return (
    <Sheet title={t("studio.leg.title", cities)} background="page" onClose={onClose}>
      <Column role="radiogroup" gap={8}>
        {options.map((leg) => {
          const isSelected = leg.connectionId === plan.legs[index]?.connectionId;
          const title = formatLeg(leg, t, format);
          const details = [
            t("studio.totalTime", { duration: format.duration(leg.doorToDoorMinutes) }),
            formatLegDetail(leg, t, format),
          ];
          const detail = details.filter(Boolean).join(" · ");
          const note = leg.isOvernight ? t("studio.leg.overnightNote") : undefined;
          return (
            <SelectableCard
              key={leg.connectionId}
              accessibilityLabel={`${title}, ${detail}`}
              accessibilityHint={note}
              isSelected={isSelected}
              onPress={() => {
                onClose();
                if (!isSelected)
                  actions.changeStop(stop.id, { outboundConnectionId: leg.connectionId });
              }}
            >
              <Row gap={12} padding={12}>
                <IconTile icon={travelModeIcons[leg.mode]} />
                <Column flex gap={2}>
                  <Text variant="label">{title}</Text>
                  <Text variant="caption" color="muted">
                    {detail}
                  </Text>
                  {note ? (
                    <Text variant="caption" color="accent">
                      {note}
                    </Text>
                  ) : null}
                </Column>
                <SelectionMark kind="radio" isOn={isSelected} />
              </Row>
            </SelectableCard>
          );
        })}
      </Column>
    </Sheet>
  );
}
