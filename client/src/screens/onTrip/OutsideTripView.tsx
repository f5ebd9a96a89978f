import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import House from "lucide-react-native/icons/house";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { RouteMap } from "../../components/route/RouteMap";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { BackButton, Button, Card, Column, IconTile, ListCard, ListRow, Row, Text } from "../../ui";
import { getEndDate, type TripProgress } from "../../utils/tripProgress";
import { MapLayout } from "./MapLayout";
import { Reservations } from "./Reservations";

/** Before the first day and after the last. */
export function OutsideTripView({ trip, progress }: { trip: Trip; progress: TripProgress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isBefore = progress.dayIndex < 0;
  return (
    <MapLayout
      renderMap={({ windowInsets }) => <RouteMap stops={trip.stops} insets={windowInsets} />}
      header={<BackButton variant="floating" />}
    >
      <Card gap={12}>
        <Row gap={12}>
          <Column flex gap={2}>
            <Text variant="labelSmall" color="accent">
              {format.dateRange(trip.startDate, getEndDate(trip), { hasYear: true })}
            </Text>
            <Text variant="title2" role="heading">
              {isBefore
                ? t("onTrip.beforeTitle", { count: -progress.dayIndex })
                : t("onTrip.afterTitle")}
            </Text>
            <Text variant="bodySmall" color="muted">
              {t(isBefore ? "onTrip.beforeMessage" : "onTrip.afterMessage")}
            </Text>
          </Column>
          <IconTile icon={isBefore ? PlaneTakeoff : House} size={64} />
        </Row>
        <Button
          label={t("onTrip.openItinerary")}
          size="medium"
          onPress={() => navigation.navigate("Itinerary", { tripId: trip.id })}
        />
      </Card>
      {isBefore ? (
        <Reservations trip={trip} today={progress.today} />
      ) : (
        <ListCard inset={48}>
          <ListRow
            icon={Ticket}
            title={t("bookings.title")}
            onPress={() => navigation.navigate("Bookings", { tripId: trip.id })}
          />
          <ListRow
            icon={BookOpen}
            title={t("guidebook.title")}
            onPress={() => navigation.navigate("Guidebook", { tripId: trip.id })}
          />
        </ListCard>
      )}
    </MapLayout>
  );
}
