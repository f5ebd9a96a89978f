import { useNavigation } from "@react-navigation/native";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Sortable from "react-native-sortables";
import {
  getItemAppearance,
  getItemDetail,
  getItemTitle,
} from "../../components/itinerary/itemAppearance";
import { useFormat } from "../../hooks/useFormat";
import { Column, colors, Icon, IconTile, Row, radii, Tag, Text, Touchable } from "../../ui";
import { type CardEntry, useItemTags } from "./useItemTags";

type Props = {
  tripId: string;
  entry: CardEntry;
  isQueueWaiting: boolean;
  /** The screen reader's moves. With any of them, the card has a drag handle. */
  moves?: { name: "moveUp" | "moveDown"; run: () => void }[];
};

export function ItemCard({ tripId, entry, isQueueWaiting, moves = [] }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { item, time } = entry;
  const title = getItemTitle(item, format);
  const detail = getItemDetail(item, format);

  const tags = useItemTags(entry, isQueueWaiting);

  return (
    <Row role="listitem" style={styles.card}>
      <Touchable
        accessibilityLabel={[title, time, detail, ...tags.map(({ label }) => label)]
          .filter(Boolean)
          .join(", ")}
        accessibilityActions={moves.map(({ name }) => ({ name, label: t(`itinerary.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onPress={() => navigation.navigate("DayItem", { tripId, itemId: item.id })}
        style={[styles.body, moves.length > 0 && styles.bodyBesideHandle]}
      >
        <IconTile {...getItemAppearance(item)} />
        <Column flex gap={2}>
          <Row wrap style={styles.titleRow}>
            <Text variant="headline" numberOfLines={2}>
              {title}
            </Text>
            {tags.map(({ id, ...tag }) => (
              <Tag key={id} {...tag} />
            ))}
          </Row>
          {detail ? (
            <Text variant="caption" color="muted" numberOfLines={item.note ? 2 : 1}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {moves.length > 0 && (
        <Sortable.Handle style={styles.handle}>
          <Column flex align="center" justify="center" testID="drag-handle">
            <Icon icon={GripVertical} color="muted" />
          </Column>
        </Sortable.Handle>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, borderRadius: radii.card, backgroundColor: colors.surface },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  bodyBesideHandle: { paddingRight: 0 },
  titleRow: { columnGap: 6, rowGap: 2 },
  handle: { width: 44, alignSelf: "stretch" },
});
