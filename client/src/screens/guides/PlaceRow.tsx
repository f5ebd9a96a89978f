import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Place } from "../../api/guides";
import { getPlaceAppearance } from "../../components/place/placeKinds";
import { usePlaceFacts } from "../../components/place/usePlaceFacts";
import { useFormat } from "../../hooks/useFormat";
import { Button, Column, colors, IconTile, Row, Text, Touchable } from "../../ui";
import { preventWrap } from "../../utils/preventWrap";

export type AddablePlaceProps = {
  place: Place;
  addLabel: string;
  /** Set if the place is already planned. */
  dayNumber: number | undefined;
  onAdd: () => void;
};

type Props = AddablePlaceProps & { isSelected: boolean; onPress: () => void };

export function PlaceRow({ place, addLabel, dayNumber, isSelected, onAdd, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.name(place);
  const summary = place.description
    ? format.text(place.description)
    : t(`guides.kinds.${place.kind}`);
  const facts = usePlaceFacts(place)
    .map((fact) => preventWrap(fact.label))
    .join(" · ");
  const fullLabel = dayNumber ? t("guides.onDay", { number: dayNumber }) : addLabel;
  return (
    <Row gap={8} paddingX={16} style={isSelected && styles.selected}>
      <Touchable
        accessibilityLabel={`${name}, ${summary}, ${facts}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.details}
      >
        <IconTile {...getPlaceAppearance(place)} size={48} />
        <Column flex gap={2}>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {summary}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {facts}
          </Text>
        </Column>
      </Touchable>
      <Button
        label={dayNumber ? t("trips.dayNumber", { number: dayNumber }) : t("guides.add")}
        accessibilityLabel={`${fullLabel}: ${name}`}
        icon={dayNumber ? Check : Plus}
        variant={dayNumber ? "green" : "accentTint"}
        size="small"
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  selected: { backgroundColor: colors.fill },
});
