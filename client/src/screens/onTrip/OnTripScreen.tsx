import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { useCatalog } from "../../hooks/useCatalog";
import { useDayPlan } from "../../hooks/useDayPlan";
import { useNow } from "../../hooks/useNow";
import { useTripProgress } from "../../hooks/useTripProgress";
import type { Trip } from "../../sync";
import { NavigationHeader, Screen, ScrollBody } from "../../ui";
import { OutsideTripView } from "./OutsideTripView";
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
  const plan = useDayPlan(trip, progress.today);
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
