import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Column, Icon, Row, SelectionMark, Text, Touchable } from "../../ui";

export type EurailSegment = Schemas["EurailSegment"];

export function useSegmentTitle({ fromCityId, toCityId }: EurailSegment): string {
  const { getCityName } = useCities();
  return `${getCityName(fromCityId)} → ${getCityName(toCityId)}`;
}

type Props = {
  segment: EurailSegment;
  isSelected: boolean;
  /** Whether the chosen pass is better spent on other days. */
  isOffPass: boolean;
  onToggle: () => void;
  onEdit: () => void;
};

export function SegmentRow({ segment, isSelected, isOffPass, onToggle, onEdit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useSegmentTitle(segment);
  const fare = format.won(segment.fareKrw);
  const fareColor = isSelected ? "text" : "muted";

  function getNote(): string {
    if (!segment.isCovered) {
      return t("eurail.segments.notCovered", { mode: t(`route.modes.${segment.mode}`) });
    }
    if (segment.isSelected && isOffPass) return t("eurail.segments.buySingle");
    if (segment.reservationKrw > 0) {
      return t("eurail.segments.seatFee", { amount: format.won(segment.reservationKrw) });
    }
    return segment.dayTrip ? t("eurail.dayTrip.note") : segment.service;
  }

  const nightNote = segment.arrivalDate > segment.departureDate && t("route.nightOnBoard");
  const details = [format.date(segment.departureDate), nightNote, getNote()]
    .filter(Boolean)
    .join(" · ");
  return (
    <Row align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={`${title}, ${details}`}
        onPress={onToggle}
        style={styles.toggle}
      >
        <SelectionMark kind="checkbox" isOn={isSelected} />
        <Column flex>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </Column>
      </Touchable>
      <Touchable
        accessibilityLabel={t("eurail.fare.edit", { segment: title, fare })}
        onPress={onEdit}
        style={styles.fare}
      >
        <Text
          variant={isSelected ? "label" : "body"}
          color={segment.isCorrected ? "accent" : fareColor}
        >
          {fare}
        </Text>
        <Icon icon={Pencil} size={13} color={segment.isCorrected ? "accent" : "muted"} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 7,
  },
  fare: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: 8, paddingRight: 16 },
});
