import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { canEditTrip, refreshTrip, type Segment, type Trip } from "../../sync";
import {
  Card,
  Column,
  colors,
  Divider,
  LinkButton,
  radii,
  SCREEN_MARGIN,
  SectionHeader,
  Text,
  useBottomPadding,
  VirtualList,
} from "../../ui";
import { getSegmentState, isActivity } from "../../utils/segments";
import { ROW_INSET, SegmentRow } from "./SegmentRow";

/** With more past rows than this, the list opens at today. */
const MAX_LEADING_PAST_COUNT = 4;

type ListItem =
  | { kind: "segment"; segment: Segment; isFirst: boolean; isLast: boolean }
  | { kind: "activitiesHeader" };

type Props = {
  trip: Trip;
  today: string;
  /** For a list that spans several months. */
  hasMonth: boolean;
  header: ReactElement;
  footer: ReactElement;
  onAddActivity: () => void;
};

/** A card of transport and stays, then one of tours and tickets. Only rows in view are rendered. */
export function SegmentList({ trip, today, hasMonth, header, footer, onAddActivity }: Props) {
  const pullToRefresh = usePullToRefresh(() => refreshTrip(trip.id));
  const paddingBottom = useBottomPadding() + 16;
  const canEdit = canEditTrip(trip);
  const activities = trip.segments.filter(isActivity);
  const nextSegment = trip.segments.find((segment) => getSegmentState(segment, today) === "due");
  const items: ListItem[] = [
    ...listCardItems(trip.segments.filter((segment) => !isActivity(segment))),
    { kind: "activitiesHeader" },
    ...listCardItems(activities),
  ];

  const firstOpenIndex = items.findIndex(
    (item) => item.kind === "segment" && (item.segment.endDate ?? item.segment.startDate) >= today,
  );

  function renderItem({ item }: { item: ListItem }) {
    if (item.kind === "activitiesHeader") {
      return (
        <ActivitiesHeader
          isEmpty={activities.length === 0}
          onAdd={canEdit ? onAddActivity : undefined}
        />
      );
    }
    const { segment, isFirst, isLast } = item;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider inset={ROW_INSET} />}
        <SegmentRow
          tripId={trip.id}
          segment={segment}
          today={today}
          canEdit={canEdit}
          isNext={canEdit && segment === nextSegment}
          hasMonth={hasMonth}
        />
      </View>
    );
  }

  return (
    <VirtualList
      {...pullToRefresh}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      data={items}
      getItemType={(item) => item.kind}
      initialScrollIndex={firstOpenIndex > MAX_LEADING_PAST_COUNT ? firstOpenIndex - 1 : undefined}
      keyExtractor={(item) => (item.kind === "segment" ? item.segment.id : item.kind)}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={renderItem}
    />
  );
}

function listCardItems(segments: Segment[]): ListItem[] {
  return segments.map((segment, index) => ({
    kind: "segment",
    segment,
    isFirst: index === 0,
    isLast: index === segments.length - 1,
  }));
}

function ActivitiesHeader({ isEmpty, onAdd }: { isEmpty: boolean; onAdd?: () => void }) {
  const { t } = useTranslation();
  return (
    <Column gap={12} style={styles.activitiesHeader}>
      <SectionHeader
        title={t("bookings.activities")}
        trailing={
          onAdd && (
            <LinkButton
              label={t("bookings.addShort")}
              accessibilityLabel={t("bookings.addActivity")}
              onPress={onAdd}
            />
          )
        }
      />
      {isEmpty && (
        <Card>
          <Text variant="bodySmall" color="muted">
            {t("bookings.noActivities")}
          </Text>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  footer: { gap: 12, paddingTop: 12 },
  activitiesHeader: { paddingTop: 12 },
  row: { backgroundColor: colors.surface, overflow: "hidden" },
  firstRow: { marginTop: 12, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
