import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { LinearTransition, ZoomIn } from "react-native-reanimated";
import { RemoteImage } from "../../components/RemoteImage";
import type { Card } from "../../hooks/useCards";
import { useFormat } from "../../hooks/useFormat";
import {
  Button,
  Column,
  colors,
  Icon,
  motionDurationsMs,
  radii,
  SCREEN_MARGIN,
  shadows,
  Text,
  Touchable,
  useBottomPadding,
} from "../../ui";

type Props = { cards: Card[]; onRemove: (card: Card) => void; onContinue: () => void };

export function SelectedTray({ cards, onRemove, onContinue }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const row = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.tray, { paddingBottom }]}>
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => row.current?.scrollToEnd()}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {cards.map((card) => (
          <Animated.View
            key={card.id}
            entering={ZoomIn.duration(motionDurationsMs.toggle)}
            layout={LinearTransition}
          >
            <Touchable
              accessibilityLabel={t("common.remove", { name: format.name(card) })}
              hitSlop={2}
              onPress={() => onRemove(card)}
              style={styles.item}
            >
              <RemoteImage path={card.imagePath} style={styles.thumbnail} />
              <Text variant="labelSmall">{format.name(card)}</Text>
              <Icon icon={X} size={14} color="muted" />
            </Touchable>
          </Animated.View>
        ))}
        {cards.length === 0 && (
          <>
            <View style={styles.emptySlot} />
            <Text variant="bodySmall" color="muted">
              {t("plan.picker.emptyTray")}
            </Text>
          </>
        )}
      </ScrollView>
      <Column paddingX={SCREEN_MARGIN}>
        <Button
          label={
            cards.length > 0
              ? t("plan.picker.continue", { count: cards.length })
              : t("plan.picker.pickOne")
          }
          isDisabled={cards.length === 0}
          onPress={onContinue}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    gap: 12,
    paddingTop: 16,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  items: { alignItems: "center", gap: 8, paddingHorizontal: SCREEN_MARGIN },
  item: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 4,
    paddingRight: 10,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  thumbnail: { width: 32, height: 32, borderRadius: radii.thumbnail },
  emptySlot: {
    width: 40,
    height: 40,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlOutline,
    borderRadius: radii.control,
  },
});
