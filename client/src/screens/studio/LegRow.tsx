import ChevronDown from "lucide-react-native/icons/chevron-down";
import MoonStar from "lucide-react-native/icons/moon-star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Leg } from "../../api/routes";
import { formatLeg, formatLegDuration } from "../../components/route/formatLeg";
import { travelModeIcons } from "../../components/route/travelModeIcons";
import { useFormat } from "../../hooks/useFormat";
import { colors, getHitSlop, Icon, Row, Skeleton, Tag, Text, Touchable } from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { formatLegDetail } from "./formatLegDetail";

export const LEG_ROW_HEIGHT = 28;

type Props = {
  /** The stop that the leg leaves. */
  stopId: string;
  leg: Leg | null;
  options: Leg[];
  /** True while an unknown `leg` is being fetched. */
  isLoading: boolean;
  onOpenOptions: (stopId: string) => void;
};

export const LegRow = memoDeep(function LegRow({
  stopId,
  leg,
  options,
  isLoading,
  onOpenOptions,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasChoice = options.length > 1;
  const overnightOption = leg?.isOvernight ? undefined : options.find((other) => other.isOvernight);
  const isSameCity = leg && leg.fromCityId === leg.toCityId;

  // The icon shows the mode, so only the accessibility label spells it out.
  function getText(formatTitle: typeof formatLeg): string {
    if (!leg) return t("studio.leg.unknown");
    if (isSameCity) return t("studio.leg.sameCity");
    const parts = [
      formatTitle(leg, t, format),
      leg.isOvernight && t("route.nightOnBoard"),
      formatLegDetail(leg, t, format),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  const content = (
    <Row gap={6} style={styles.row}>
      <View style={styles.connector} />
      {leg && !isSameCity && <Icon icon={travelModeIcons[leg.mode]} size={14} color="muted" />}
      {isLoading ? (
        <Skeleton width={140} />
      ) : (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          accessibilityLabel={getText(formatLeg)}
        >
          {getText(formatLegDuration)}
        </Text>
      )}
      {overnightOption && (
        <Tag label={t("studio.leg.overnightOption")} icon={MoonStar} tone="accent" />
      )}
      {hasChoice && <Icon icon={ChevronDown} size={14} color="accent" />}
    </Row>
  );
  if (!hasChoice) return content;
  return (
    <Touchable
      accessibilityLabel={getText(formatLeg)}
      hitSlop={getHitSlop(LEG_ROW_HEIGHT)}
      onPress={() => onOpenOptions(stopId)}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: LEG_ROW_HEIGHT, paddingLeft: 72, paddingRight: 8 },
  connector: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 57,
    width: 2,
    backgroundColor: colors.outline,
  },
});
