import Moon from "lucide-react-native/icons/moon";
import Plane from "lucide-react-native/icons/plane";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCities } from "../../hooks/useCatalog";
import { Column, colors, foregrounds, Icon, type LucideIcon, Row, radii, Text } from "../../ui";
import { getNightsLimit, getRecommendedNights } from "../../utils/tripLimits";

/** Past this many nights, one segment a night would be thinner than the gaps. */
const MAX_SEGMENTED_NIGHTS = 24;
/** The width that a name needs. A narrower group shows only its count, and a sliver nothing. */
const MIN_NAME_WIDTH = 56;
const MIN_COUNT_WIDTH = 16;

type Props = {
  stops: readonly { id: string; cityId: string; nights: number }[];
  /** `legs[i]` leaves `stops[i]`. */
  legs: readonly ({ isOvernight: boolean } | null | undefined)[];
  days: number;
};

type Group = { key: string; nights: number; color: string; label?: string; icon?: LucideIcon };

/** One segment a night: at each stop, on overnight legs, still open, and on the flight home. */
export function NightsBar({ stops, legs, days }: Props) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const [width, setWidth] = useState(0);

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

  return (
    <Row
      accessible
      role="img"
      accessibilityLabel={groups.flatMap((group) => group.label ?? []).join(", ")}
      align="flex-start"
      gap={gap}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {groups.map(({ key, ...group }) => (
        <NightsGroup
          key={key}
          {...group}
          width={group.nights * nightWidth}
          isSegmented={isSegmented}
        />
      ))}
    </Row>
  );
}

type GroupProps = Omit<Group, "key"> & { width: number; isSegmented: boolean };

function NightsGroup({ nights, color, label, icon, width, isSegmented }: GroupProps) {
  const segmentKeys = Array.from(
    { length: isSegmented ? nights : 1 },
    (_, index) => `night-${index}`,
  );
  const caption = icon ? (
    <Icon icon={icon} size={14} color="muted" />
  ) : (
    <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
      {width >= MIN_NAME_WIDTH ? label : nights}
    </Text>
  );
  return (
    <Column gap={6} style={{ flex: nights }}>
      <Row gap={2} style={styles.track}>
        {segmentKeys.map((key) => (
          <View key={key} style={[styles.segment, { backgroundColor: color }]} />
        ))}
      </Row>
      <Row justify="center" style={styles.caption}>
        {width >= MIN_COUNT_WIDTH && caption}
      </Row>
    </Column>
  );
}

function sumNights(groups: readonly Group[]): number {
  return groups.reduce((total, group) => total + group.nights, 0);
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: "hidden" },
  segment: { flex: 1, height: 8, borderRadius: 2 },
  caption: { minHeight: 16, marginHorizontal: -3 },
});
