import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { City } from "../../api/catalog";
import { Flag } from "../../components/Flag";
import { useFormat } from "../../hooks/useFormat";
import { Column, IconButton, IconTile, ProgressBar, Row, Text } from "../../ui";

export const POPULARITY_ROW_HEIGHT = 40;

type Props = {
  city: City;
  /** From 0 to 1. Without it, `caption` takes the bar's room. */
  share: number | null | undefined;
  caption: string;
  isInRoute: boolean;
  addLabel: string;
  onAdd: () => void;
};

export function PopularityRow({ city, share, caption, isInRoute, addLabel, onAdd }: Props) {
  const { t } = useTranslation();
  const name = useFormat().name(city);
  return (
    <Row gap={12} style={styles.row}>
      <Flag country={city.country} size={24} />
      <Text variant="label" numberOfLines={1} flex>
        {name}
      </Text>
      {typeof share === "number" ? (
        <>
          <Column flex>
            <ProgressBar fraction={share} />
          </Column>
          <Text variant="labelSmall" align="right" style={styles.percentage}>
            {share < 0.005 ? "<1%" : `${Math.round(share * 100)}%`}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      )}
      {isInRoute ? (
        <View accessible role="img" aria-label={t("studio.popularity.inRoute", { city: name })}>
          <IconTile icon={Check} tone="green" size={32} />
        </View>
      ) : (
        <IconButton
          icon={Plus}
          variant="accentTint"
          size={32}
          isSquare
          accessibilityLabel={addLabel}
          onPress={onAdd}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: POPULARITY_ROW_HEIGHT },
  percentage: { minWidth: 34 },
});
