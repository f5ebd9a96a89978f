import ChevronRight from "lucide-react-native/icons/chevron-right";
import Footprints from "lucide-react-native/icons/footprints";
import Navigation from "lucide-react-native/icons/navigation";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDistance, formatLocalLeg } from "../../components/itinerary/formatLocalLeg";
import { LineBadge } from "../../components/transit/LineBadge";
import { useFormat } from "../../hooks/useFormat";
import { useMapsApp } from "../../hooks/useMapsApp";
import { Column, colors, Icon, Row, radii, Text, Touchable } from "../../ui";
import type { LocalLeg } from "../../utils/timeline";
import { TimelineRow } from "./TimelineRow";
import { TransitSheet } from "./TransitSheet";

const WALK_DOTS = [1, 2, 3, 4, 5];

/** A ride opens its steps. Any other leg opens in the maps app at once. */
export function LocalLegRow({ leg }: { leg: LocalLeg }) {
  const { t } = useTranslation();
  const { openDirections } = useMapsApp();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { transit, from, to } = leg;
  const rides = transit?.steps.filter((step) => step.mode !== "walk") ?? [];
  const isWalk = transit?.kind === "walk";
  const duration = format.duration(transit?.durationMinutes ?? 0);
  const stations = [rides[0]?.fromStation, ...rides.map((ride) => ride.toStation)];

  const marker = rides.length ? (
    <Column flex gap={2} paddingY={2}>
      {rides.map(({ line, fromStation, colour }) => (
        <View
          key={`${line}/${fromStation}`}
          style={[styles.bar, { backgroundColor: colour ?? colors.controlOutline }]}
        />
      ))}
    </Column>
  ) : (
    <Column flex justify="space-between" paddingY={2}>
      {WALK_DOTS.map((dot) => (
        <View key={dot} style={styles.dot} />
      ))}
    </Column>
  );

  return (
    <TimelineRow marker={marker}>
      <Touchable
        accessibilityLabel={t("itinerary.leg.label", {
          name: format.name(to),
          leg: formatLocalLeg(leg, t, format),
        })}
        style={styles.content}
        onPress={() =>
          rides.length
            ? setIsSheetOpen(true)
            : openDirections({ from, to, mode: isWalk ? "walking" : "transit" })
        }
      >
        {rides.length > 0 && (
          <>
            <Row wrap gap={4}>
              {rides.map((ride, index) => (
                <Fragment key={`${ride.line}/${ride.fromStation}`}>
                  {index > 0 && <Icon icon={ChevronRight} size={12} color="muted" />}
                  <LineBadge step={ride} />
                </Fragment>
              ))}
              <Text variant="captionStrong"> {duration}</Text>
            </Row>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {stations.join(" → ")}
            </Text>
          </>
        )}
        {rides.length === 0 && (
          <Row gap={6}>
            <Icon icon={isWalk ? Footprints : Navigation} size={16} color="muted" />
            <Text variant="caption" color="muted">
              <Text variant="captionStrong">
                {isWalk ? duration : formatLocalLeg(leg, t, format)}
              </Text>
              {" · "}
              {isWalk
                ? t("itinerary.leg.onFoot", {
                    distance: formatDistance(transit.walkMeters, t, format),
                  })
                : t("itinerary.leg.seeInMaps")}
            </Text>
          </Row>
        )}
      </Touchable>
      {isSheetOpen && <TransitSheet leg={leg} onClose={() => setIsSheetOpen(false)} />}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 44, justifyContent: "center", gap: 2, padding: 12 },
  bar: { flex: 1, width: 4, borderRadius: radii.full },
  dot: { width: 4, height: 4, borderRadius: radii.full, backgroundColor: colors.controlOutline },
});
