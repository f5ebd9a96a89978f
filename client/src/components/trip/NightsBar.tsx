import Moon from "lucide-react-native/icons/moon";
import Plane from "lucide-react-native/icons/plane";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useCities } from "../../hooks/useCatalog";
import {
  Column,
  colors,
  foregrounds,
  Icon,
  type LucideIcon,
  Row,
  radii,
  SCREEN_MARGIN,
  Text,
} from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { preventWrap } from "../../utils/preventWrap";
import { getNightsLimit, getRecommendedNights } from "../../utils/tripLimits";

/** Past this many nights, one segment a night would be thinner than the gaps. */
const MAX_SEGMENTED_NIGHTS = 24;
/** With a narrower group, the labels share one caption instead of standing under their groups. */
const MIN_LABEL_WIDTH = 62;
/** The mean width of a caption's Latin character; Hangul takes two of them. */
const CHARACTER_WIDTH = 6;

type Props = {
  stops: readonly { id: string; cityId: string; nights: number }[];
  /** `legs[i]` leaves `stops[i]`. */
  legs: readonly ({ isOvernight: boolean } | null | undefined)[];
  days: number;
};

type Group = { key: string; nights: number; color: string; label?: string; icon?: LucideIcon };

/** One segment a night: at each stop, on overnight legs, still open, and on the flight home. */
export const NightsBar = memoDeep(function NightsBar({ stops, legs, days }: Props) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  // The width inside a card, until it is measured.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * SCREEN_MARGIN);

  const routeGroups = stops.flatMap(({ id, cityId, nights }, index): Group[] => [
    {
      key: id,
      nights,
      color: colors.accent,
      label: t("trips.nightsBar.stop", { city: getCityName(cityId), nights }),
    },
    {
      key: `${id}-leg`,
      nights: legs[index]?.isOvernight ? 1 : 0,
      color: foregrounds.postmark,
      icon: Moon,
    },
  ]);
  const routeNights = sumNights(routeGroups);
  const openNights = Math.max(0, getRecommendedNights(days) - routeNights);
  const flightNights = getNightsLimit(days) - routeNights - openNights;
  const groups: Group[] = [
    ...routeGroups,
    {
      key: "open",
      nights: openNights,
      color: colors.divider,
      label: t("trips.nightsBar.open", { nights: openNights }),
    },
    { key: "flight", nights: flightNights, color: colors.accentSoft, icon: Plane },
  ].filter((group) => group.nights > 0);
  const totalNights = sumNights(groups);
  const isSegmented = totalNights <= MAX_SEGMENTED_NIGHTS;
  const gap = isSegmented ? 6 : 2;
  const nightWidth = (width - gap * (groups.length - 1)) / totalNights;
  const labels = groups.flatMap((group) => group.label ?? []);
  const caption = labels.map(preventWrap).join(" · ");
  const hasOwnLabels = groups.every(
    ({ label, nights }) =>
      !label || nights * nightWidth + gap >= Math.max(MIN_LABEL_WIDTH, estimateWidth(label)),
  );

  return (
    <Column
      accessible
      role="img"
      accessibilityLabel={labels.join(" · ")}
      gap={6}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Row align="flex-start" gap={gap}>
        {groups.map(({ key, nights, color, label, icon }) => (
          <Column key={key} gap={6} style={{ flex: nights }}>
            <Segments count={isSegmented ? nights : 1} color={color} />
            {hasOwnLabels && <GroupCaption label={label} icon={icon} />}
          </Column>
        ))}
      </Row>
      {!hasOwnLabels && (
        <Text variant="captionStrong" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Column>
  );
});

function Segments({ count, color }: { count: number; color: string }) {
  const keys = Array.from({ length: count }, (_, index) => `night-${index}`);
  return (
    <Row gap={2} style={styles.track}>
      {keys.map((key) => (
        <View key={key} style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </Row>
  );
}

function GroupCaption({ label, icon }: Pick<Group, "label" | "icon">) {
  return (
    <Row justify="center" style={styles.caption}>
      {icon ? (
        <Icon icon={icon} size={14} color="muted" />
      ) : (
        <Text variant="captionStrong" numberOfLines={1}>
          {label}
        </Text>
      )}
    </Row>
  );
}

function estimateWidth(label: string): number {
  return label.replace(/[가-힣]/g, "xx").length * CHARACTER_WIDTH;
}

function sumNights(groups: readonly Group[]): number {
  return groups.reduce((total, group) => total + group.nights, 0);
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: "hidden" },
  segment: { flex: 1, height: 8, borderRadius: 2 },
  caption: { minHeight: 16, marginHorizontal: -3 },
});
