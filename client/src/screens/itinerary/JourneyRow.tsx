import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getJourneyAppearance } from "../../components/itinerary/journeyAppearance";
import { useJourneyText } from "../../components/itinerary/useJourneyText";
import { Column, Row, radii, Tag, Text, Touchable, tones } from "../../ui";
import type { Journey } from "../../utils/dayPlans";
import { IconMarker, TimelineRow } from "./TimelineRow";

export function JourneyRow({ tripId, journey }: { tripId: string; journey: Journey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = useJourneyText()(journey);
  const appearance = getJourneyAppearance(journey);
  const { segment, time } = journey.kind === "segment" ? journey : { segment: null, time: null };
  const tone = segment?.flag ? "danger" : appearance.tone;
  const status = segment?.flag
    ? ({ label: t("bookings.check"), tone: "danger" } as const)
    : segment?.status === "booked"
      ? ({ label: t("bookings.booked"), tone: "green", icon: Check } as const)
      : segment && ({ label: t("bookings.toBook"), tone: "neutral" } as const);

  return (
    <Column paddingY={4}>
      <TimelineRow marker={<IconMarker icon={appearance.icon} />} time={time}>
        <Touchable
          accessibilityLabel={[title, time, detail, status?.label].filter(Boolean).join(", ")}
          style={[styles.card, { backgroundColor: tones[tone].tint }]}
          onPress={() =>
            segment
              ? navigation.navigate("Booking", { tripId, segmentId: segment.id })
              : navigation.navigate("Bookings", { tripId })
          }
        >
          <Row gap={8}>
            <Column flex gap={2}>
              <Text variant="headline">{title}</Text>
              <Text variant="caption" color={tone}>
                {detail}
              </Text>
            </Column>
            {status && <Tag {...status} background="surface" />}
          </Row>
        </Touchable>
      </TimelineRow>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, borderRadius: radii.card } });
