import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { Card, Column, chartColors, colors, Divider, Row, radii, Tag, Text, tones } from "../../ui";
import { countDaysBetween } from "../../utils/dates";
import { countBookings, getSegmentState, type SegmentState, sumPrices } from "../../utils/segments";

/** In the order in which the bar fills. */
const BAR_PARTS: [SegmentState, string][] = [
  ["booked", tones.green.foreground],
  ["flagged", tones.danger.foreground],
  ["due", chartColors.due],
  ["missed", colors.divider],
  ["upcoming", colors.divider],
];
const MAX_WIDELY_SPACED_COUNT = 20;

export function ProgressCard({ trip, today }: { trip: Trip; today: string }) {
  const { t } = useTranslation();
  const { booked, total } = countBookings(trip);
  const daysLeft = countDaysBetween(today, trip.startDate);
  return (
    <Card gap={12} paddingY={12}>
      <Column gap={8}>
        <Row gap={8} justify="space-between">
          <Row
            accessible
            accessibilityLabel={t("bookings.progress", { booked, total })}
            gap={6}
            align="baseline"
          >
            <Text variant="numeralMedium">{booked}</Text>
            <Text variant="label">{t("bookings.ofTotal", { total })}</Text>
          </Row>
          {daysLeft > 0 && (
            <Tag
              label={t("trips.countdown", { count: daysLeft })}
              tone="accent"
              background="solid"
              isPill
            />
          )}
        </Row>
        <StateBar states={trip.segments.map((segment) => getSegmentState(segment, today))} />
      </Column>
      <PriceComparison trip={trip} />
    </Card>
  );
}

/** One part for each booking or, if they are many, one for each state. */
function StateBar({ states }: { states: SegmentState[] }) {
  const isCompact = states.length > MAX_WIDELY_SPACED_COUNT;
  const parts = BAR_PARTS.flatMap(([state, backgroundColor]) => {
    const count = states.filter((other) => other === state).length;
    const weights: number[] = isCompact ? [count] : Array(count).fill(1);
    return weights.map((flexGrow, index) => ({
      key: `${state}/${index}`,
      flexGrow,
      backgroundColor,
    }));
  });
  return (
    <Row aria-hidden gap={isCompact ? 0 : 4} style={styles.bar}>
      {parts.map(({ key, ...style }) => (
        <View key={key} style={[styles.part, !isCompact && styles.roundPart, style]} />
      ))}
    </Row>
  );
}

function PriceComparison({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { paidKrw, quotedKrw, differenceKrw } = sumPrices(trip);
  if (!paidKrw && !quotedKrw) return null;
  return (
    <>
      <Divider />
      <Row gap={12} align="flex-start">
        <Column flex gap={2}>
          <Text variant="caption" color="muted">
            {t("bookings.paidSoFar")}
          </Text>
          <Text variant="headline">{format.won(paidKrw)}</Text>
          {differenceKrw ? (
            <Text variant="captionStrong" color={differenceKrw < 0 ? "green" : "amber"}>
              {t(differenceKrw < 0 ? "bookings.underQuote" : "bookings.overQuote", {
                amount: format.won(Math.abs(differenceKrw)),
              })}
            </Text>
          ) : null}
        </Column>
        {quotedKrw > 0 && (
          <Column gap={2} align="flex-end">
            <Text variant="caption" color="muted">
              {t("bookings.quoted")}
            </Text>
            <Text variant="headline">{format.won(quotedKrw)}</Text>
            <Row>
              <Tag label={t("common.estimate")} />
            </Row>
          </Column>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: 4, borderRadius: radii.full, overflow: "hidden" },
  part: { height: 6 },
  roundPart: { borderRadius: radii.full },
});
