import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { TripView } from "../../components/trip/TripView";
import { useFormat } from "../../hooks/useFormat";
import { useTripToday } from "../../hooks/useToday";
import { canEditTrip, type Segment, type Trip } from "../../sync";
import {
  Card,
  IconButton,
  IconTile,
  ListCard,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonRows,
  StateCard,
} from "../../ui";
import { isActivity } from "../../utils/segments";
import { getEndDate } from "../../utils/tripProgress";
import { AlertStatusRow } from "./AlertStatusRow";
import { CalendarExportRow } from "./CalendarExportRow";
import { PermissionBanner } from "./PermissionBanner";
import { ProgressCard } from "./ProgressCard";
import { SegmentList } from "./SegmentList";
import { TicketSuggestions } from "./TicketSuggestions";

export function BookingsScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView
      tripId={route.params.tripId}
      title={t("bookings.title")}
      skeleton={<BookingsSkeleton />}
    >
      {(trip) => <Bookings trip={trip} />}
    </TripView>
  );
}

function BookingsSkeleton() {
  return (
    <>
      <Card gap={12}>
        <Skeleton width={120} height={20} />
        <Skeleton height={6} />
      </Card>
      <Card paddingY={10}>
        <SkeletonRows rowCount={7} thumbnail={{ width: 36, height: 36 }} />
      </Card>
    </>
  );
}

function Bookings({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useTripToday(trip);
  const canEdit = canEditTrip(trip);
  const month = trip.startDate.slice(0, 7);
  const hasMonth = trip.segments.some(({ startDate }) => !startDate.startsWith(month));
  const period = hasMonth
    ? format.dateRange(trip.startDate, getEndDate(trip))
    : format.date(trip.startDate, "monthYear");

  function addSegment(type: Segment["type"]): void {
    navigation.navigate("BookingForm", { tripId: trip.id, initial: { type } });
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
      <SegmentList
        trip={trip}
        today={today}
        hasMonth={hasMonth}
        onAddActivity={() => addSegment("ticket")}
        header={
          <>
            <SyncBanner tripId={trip.id} />
            {trip.segments.length > 0 && <ProgressCard trip={trip} today={today} />}
            {canEdit && <PermissionBanner />}
            {trip.segments.every(isActivity) && (
              <StateCard
                illustration={<IconTile icon={Route} size={64} isRound />}
                title={t("bookings.unsyncedTitle")}
                message={t("bookings.unsyncedMessage")}
              />
            )}
          </>
        }
        footer={
          <>
            {canEdit && <TicketSuggestions trip={trip} today={today} />}
            <ListCard inset={48}>
              <CalendarExportRow tripId={trip.id} />
              {canEdit && <AlertStatusRow />}
            </ListCard>
          </>
        }
      />
    </Screen>
  );
}
