import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { TripView } from "../../components/trip/TripView";
import { useFormat } from "../../hooks/useFormat";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useToday } from "../../hooks/useToday";
import { canEditTrip, refreshTrip, type Segment, type Trip } from "../../sync";
import {
  Card,
  IconButton,
  IconTile,
  LinkButton,
  ListCard,
  NavigationHeader,
  Screen,
  ScrollBody,
  SectionHeader,
  StateCard,
  Text,
} from "../../ui";
import { getSegmentState, isActivity } from "../../utils/segments";
import { getEndDate } from "../../utils/tripProgress";
import { AlertStatusRow, PermissionBanner } from "./AlertStatusRow";
import { CalendarExportRow } from "./CalendarExportRow";
import { ProgressCard } from "./ProgressCard";
import { ROW_INSET, SegmentRow } from "./SegmentRow";
import { TicketSuggestions } from "./TicketSuggestions";

export function BookingsScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("bookings.title")}>
      {(trip) => <Bookings trip={trip} />}
    </TripView>
  );
}

function Bookings({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { refreshing, onRefresh } = usePullToRefresh(() => refreshTrip(trip.id));
  const canEdit = canEditTrip(trip);
  const activities = trip.segments.filter(isActivity);
  const journeys = trip.segments.filter((segment) => !isActivity(segment));
  const nextSegment = trip.segments.find((segment) => getSegmentState(segment, today) === "due");
  const month = trip.startDate.slice(0, 7);
  const hasMonth = trip.segments.some(({ startDate }) => !startDate.startsWith(month));
  const period = hasMonth
    ? format.dateRange(trip.startDate, getEndDate(trip))
    : format.date(trip.startDate, "monthYear");

  function addSegment(type: Segment["type"]): void {
    navigation.navigate("BookingForm", { tripId: trip.id, initial: { type } });
  }

  function renderList(segments: Segment[]) {
    return (
      <ListCard inset={ROW_INSET}>
        {segments.map((segment) => (
          <SegmentRow
            key={segment.id}
            tripId={trip.id}
            segment={segment}
            today={today}
            canEdit={canEdit}
            isNext={canEdit && segment === nextSegment}
            hasMonth={hasMonth}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t("bookings.title")}
        subtitle={t("bookings.subtitle", { period })}
        trailing={
          canEdit && (
            <IconButton
              icon={Plus}
              accessibilityLabel={t("bookings.add")}
              onPress={() => addSegment("train")}
            />
          )
        }
      />
      <ScrollBody isRefreshing={refreshing} onRefresh={onRefresh}>
        <SyncBanner tripId={trip.id} />
        {trip.segments.length > 0 && <ProgressCard trip={trip} today={today} />}
        {canEdit && <PermissionBanner />}
        {journeys.length > 0 ? (
          renderList(journeys)
        ) : (
          <StateCard
            illustration={<IconTile icon={Route} size={64} isRound />}
            title={t("bookings.unsyncedTitle")}
            message={t("bookings.unsyncedMessage")}
          />
        )}
        <SectionHeader
          title={t("bookings.activities")}
          trailing={
            canEdit && (
              <LinkButton
                label={t("bookings.addShort")}
                accessibilityLabel={t("bookings.addActivity")}
                onPress={() => addSegment("ticket")}
              />
            )
          }
        />
        {activities.length > 0 ? (
          renderList(activities)
        ) : (
          <Card>
            <Text variant="bodySmall" color="muted">
              {t("bookings.noActivities")}
            </Text>
          </Card>
        )}
        {canEdit && <TicketSuggestions trip={trip} today={today} />}
        <ListCard inset={48}>
          <CalendarExportRow tripId={trip.id} />
          {canEdit && <AlertStatusRow />}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
