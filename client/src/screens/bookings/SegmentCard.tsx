import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentIcon } from "../../components/booking/SegmentIcon";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import { useIsQueueWaiting } from "../../hooks/useSyncStatus";
import type { Segment } from "../../sync";
import { Card, Column, colors, Row, radii, Tag, Text } from "../../ui";
import { countDaysBetween } from "../../utils/dates";
import { isActivity } from "../../utils/segments";

/** A booking as a ticket: its name above the perforation, its two ends below. */
export function SegmentCard({ tripId, segment }: { tripId: string; segment: Segment }) {
  const { t } = useTranslation();
  const isQueueWaiting = useIsQueueWaiting(tripId);
  const format = useFormat();
  const { getTitle, getCityName } = useSegmentText();
  const { type, startDate, startTime, endTime, durationMinutes, operatorName } = segment;
  const endDate = segment.endDate ?? startDate;
  const dayCount = countDaysBetween(startDate, endDate);
  const isStay = type === "stay";
  const isBooked = segment.status === "booked";
  const proposedOperator = !isBooked && operatorName && format.text(operatorName);
  const city = segment.title && !segment.toCityId && getCityName(segment.fromCityId);
  // Without a name or a destination, the title already says the type.
  const typeName = (segment.title || segment.toCityId) && t(`bookings.types.${type}`);
  const subtitle = [typeName, city, segment.carrier || proposedOperator]
    .filter(Boolean)
    .join(" · ");
  const [startLabel, endLabel] = segment.toCityId
    ? [getCityName(segment.fromCityId), getCityName(segment.toCityId)]
    : [
        t(`bookings.ends.${isStay ? "checkIn" : "starts"}`),
        t(`bookings.ends.${isStay ? "checkOut" : "ends"}`),
      ];
  const duration = durationMinutes === null ? "" : format.duration(durationMinutes);

  return (
    <Card padding={0}>
      <Row gap={12} padding={16}>
        <SegmentIcon segment={segment} size={48} />
        <Column flex gap={2}>
          <Text variant="title3" role="heading">
            {getTitle(segment)}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Column gap={4} align="flex-end">
          {isBooked && <Tag label={t("bookings.booked")} tone="green" icon={Check} />}
          {segment.isSkipped && <Tag label={t("bookings.skipped")} />}
          {segment.isPending && isQueueWaiting && <Tag label={t("sync.queued")} tone="amber" />}
        </Column>
      </Row>
      <Row aria-hidden gap={6} style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.rule} />
        <View style={styles.notch} />
      </Row>
      <Row gap={12} padding={16}>
        <SegmentEnd label={startLabel} date={startDate} time={startTime} align="flex-start" />
        {(!isActivity(segment) || endTime) && (
          <>
            <Column gap={4} align="center" style={styles.span}>
              <Text variant="captionStrong" color="muted">
                {isStay ? t("format.nights", { count: dayCount }) : duration}
              </Text>
              <View style={styles.line} />
            </Column>
            <SegmentEnd
              label={endLabel}
              date={endDate}
              time={endTime}
              addedDays={isStay ? 0 : dayCount}
              align="flex-end"
            />
          </>
        )}
      </Row>
    </Card>
  );
}

type EndProps = {
  label: string;
  date: string;
  time: string | null;
  addedDays?: number;
  align: "flex-start" | "flex-end";
};

function SegmentEnd({ label, date, time, addedDays = 0, align }: EndProps) {
  const format = useFormat();
  return (
    <Column flex gap={4} align={align}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <Row gap={2} align="flex-start">
        <Text variant="numeralMedium">{time ?? format.date(date)}</Text>
        {addedDays > 0 && <Text variant="microStrong" color="rose">{`+${addedDays}`}</Text>}
      </Row>
      <Text variant="bodySmall">
        {format.date(date, time ? "weekdayDayMonth" : "standaloneWeekday")}
      </Text>
    </Column>
  );
}

const NOTCH_SIZE = 18;

const styles = StyleSheet.create({
  perforation: { marginHorizontal: -NOTCH_SIZE / 2, marginVertical: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  span: { minWidth: 72 },
  line: { alignSelf: "stretch", height: 2, borderRadius: 1, backgroundColor: colors.accentSoft },
});
