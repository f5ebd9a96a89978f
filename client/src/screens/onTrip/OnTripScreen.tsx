import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import House from "lucide-react-native/icons/house";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import { RouteMap } from "../../components/route/RouteMap";
import { TripView } from "../../components/trip/TripView";
import { useCatalog } from "../../hooks/useCatalog";
import { useDayPlans } from "../../hooks/useDayPlans";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useTripProgress } from "../../hooks/useTripProgress";
import type { Trip } from "../../sync";
import {
  BackButton,
  Button,
  Card,
  Column,
  IconTile,
  NavigationHeader,
  Row,
  Screen,
  ScrollBody,
  Text,
} from "../../ui";
import { getEndDate, type TripProgress } from "../../utils/tripProgress";
import { MapLayout } from "./MapLayout";
import { Reservations } from "./Reservations";
import { TodayView } from "./TodayView";

export function OnTripScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("onTrip.title")}>
      {(trip) => <OnTrip trip={trip} />}
    </TripView>
  );
}

function OnTrip({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const now = useNow();
  const progress = useTripProgress()(trip);
  const plan = useDayPlans(trip)[progress.dayIndex];
  // The cities hold the time zones, without which today would be Seoul's date.
  if (!catalog.data) {
    return (
      <Screen>
        <NavigationHeader title={t("onTrip.title")} />
        <ScrollBody>
          <QueryView query={catalog}>{() => null}</QueryView>
        </ScrollBody>
      </Screen>
    );
  }
  return plan ? (
    <TodayView key={plan.date} trip={trip} plan={plan} now={now} />
  ) : (
    <OutsideTripView trip={trip} progress={progress} />
  );
}

/** Before the first day and after the last. */
function OutsideTripView({ trip, progress }: { trip: Trip; progress: TripProgress }) {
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
      {isBefore && <Reservations trip={trip} today={progress.today} />}
    </MapLayout>
  );
}
