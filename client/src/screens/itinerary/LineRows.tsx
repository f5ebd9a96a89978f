import { useNavigation } from "@react-navigation/native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import { segmentAppearances } from "../../components/booking/SegmentIcon";
import { waypointIcons } from "../../components/itinerary/dayMap";
import { useJourneyText } from "../../components/itinerary/useJourneyText";
import { useSegmentText } from "../../hooks/useSegmentText";
import { Icon, type LucideIcon, Tag, Text, Touchable } from "../../ui";
import type { Night, SegmentEvent } from "../../utils/dayPlans";
import { IconMarker, TimelineRow } from "./TimelineRow";

export function WaypointRow({ waypoint }: { waypoint: Schemas["Waypoint"] }) {
  const { t } = useTranslation();
  return (
    <LineRow
      icon={waypointIcons[waypoint.kind]}
      label={t(`itinerary.waypoints.${waypoint.kind}`)}
      name={waypoint.name}
      hint={waypoint.kind === "station" ? t("itinerary.checkStation") : undefined}
    />
  );
}

/** A check-in, a check-out, or a ticket or tour without an item. */
export function EventRow({ tripId, event }: { tripId: string; event: SegmentEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { segment, time } = event;
  const { title, label } = useJourneyText()({ kind: "segment", ...event });
  return (
    <LineRow
      icon={segmentAppearances[segment.type].icon}
      label={label}
      name={title}
      time={time}
      trailing={
        segment.flag ? (
          <Tag label={t("bookings.check")} tone="danger" icon={TriangleAlert} />
        ) : (
          segment.status === "booked" && <Icon icon={Check} size={16} color="green" />
        )
      }
      onPress={() => navigation.navigate("Booking", { tripId, segmentId: segment.id })}
    />
  );
}

export function NightRow({ tripId, night }: { tripId: string; night: Night }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCityName } = useSegmentText();
  const { stay, number, count } = night;
  return (
    <LineRow
      icon={BedDouble}
      label={t("itinerary.night", { number, total: count })}
      name={stay?.title || getCityName(night.cityId)}
      onPress={
        stay ? () => navigation.navigate("Booking", { tripId, segmentId: stay.id }) : undefined
      }
    />
  );
}

type LineRowProps = {
  icon: LucideIcon;
  label: string;
  name: string;
  hint?: string;
  time?: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
};

function LineRow({ icon, label, name, hint, time, trailing, onPress }: LineRowProps) {
  const content = (
    <View style={[styles.content, time ? styles.timedContent : null]}>
      <View style={styles.text}>
        <Text variant="bodySmall" color="muted">
          {label} · <Text variant="labelSmall">{name}</Text>
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  return (
    <TimelineRow marker={<IconMarker icon={icon} />} time={time}>
      {onPress ? (
        <Touchable
          accessibilityLabel={[label, name, time].filter(Boolean).join(", ")}
          onPress={() => onPress()}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  timedContent: { minHeight: 56 },
  text: { flexShrink: 1 },
});
