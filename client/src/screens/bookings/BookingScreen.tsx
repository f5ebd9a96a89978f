import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";
import type { SegmentPath } from "../../api/bookings";
import { SyncBanner } from "../../components/SyncBanner";
import { TripView } from "../../components/trip/TripView";
import { useTripToday } from "../../hooks/useToday";
import { canEditTrip, type Segment, type Trip } from "../../sync";
import {
  Button,
  Card,
  Footer,
  IconButton,
  IconTile,
  NavigationHeader,
  Screen,
  ScrollBody,
  StateCard,
  Text,
} from "../../ui";
import { BookingWindow } from "./BookingWindow";
import { BookOnSiteButton } from "./BookOnSiteButton";
import { FlagNotice } from "./FlagNotice";
import { SegmentCard } from "./SegmentCard";
import { SegmentFacts } from "./SegmentFacts";
import { SegmentOptions } from "./SegmentOptions";
import { TicketFiles } from "./TicketFiles";
import { useSegmentActions } from "./useSegmentActions";

export function BookingScreen({ route }: StaticScreenProps<SegmentPath>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("bookings.detailTitle")}>
      {(trip) => {
        const segment = trip.segments.find(({ id }) => id === route.params.segmentId);
        return segment ? <Booking trip={trip} segment={segment} /> : <MissingBooking trip={trip} />;
      }}
    </TripView>
  );
}

function Booking({ trip, segment }: { trip: Trip; segment: Segment }) {
  const { t } = useTranslation();
  const today = useTripToday(trip);
  const segmentActions = useSegmentActions(trip.id, segment);
  const actions = canEditTrip(trip) ? segmentActions : null;
  const isToBook = segment.status === "todo" && !segment.isSkipped;
  return (
    <Screen>
      <NavigationHeader
        title={t("bookings.detailTitle")}
        subtitle={trip.title}
        trailing={
          actions && (
            <IconButton
              icon={Pencil}
              accessibilityLabel={t("bookings.edit")}
              onPress={actions.openForm}
            />
          )
        }
      />
      <ScrollBody>
        <SyncBanner tripId={trip.id} />
        <FlagNotice segment={segment} actions={actions} />
        <SegmentCard tripId={trip.id} segment={segment} />
        <BookingWindow segment={segment} today={today} actions={actions} />
        <SegmentFacts segment={segment} />
        {segment.note ? (
          <Card gap={4}>
            <Text variant="caption" color="muted">
              {t("bookings.fields.note")}
            </Text>
            <Text selectable>{segment.note}</Text>
          </Card>
        ) : null}
        {(segment.status === "booked" || segment.files.length > 0) && (
          <TicketFiles
            path={{ tripId: trip.id, segmentId: segment.id }}
            files={segment.files}
            canEdit={actions !== null}
          />
        )}
        {actions && <SegmentOptions tripId={trip.id} segment={segment} actions={actions} />}
      </ScrollBody>
      {actions && isToBook && (
        <Footer>
          <Button
            label={t("bookings.markBooked")}
            variant={segment.url ? "secondary" : "primary"}
            size={segment.url ? "medium" : "large"}
            flex={!segment.url}
            onPress={() => actions.openForm({ status: "booked" })}
          />
          {segment.url && <BookOnSiteButton url={segment.url} size="medium" />}
        </Footer>
      )}
    </Screen>
  );
}

function MissingBooking({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationHeader title={t("bookings.detailTitle")} subtitle={trip.title} />
      <ScrollBody>
        <StateCard
          illustration={<IconTile icon={TicketX} tone="neutral" size={64} isRound />}
          title={t("bookings.goneTitle")}
          message={t("bookings.errors.segment_deleted")}
          action={{
            label: t("bookings.seeAll"),
            onPress: () => navigation.navigate("Bookings", { tripId: trip.id }, { pop: true }),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
