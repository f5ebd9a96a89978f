import type { StaticScreenProps } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { useCatalog } from "../../hooks/useCatalog";
import { canEditTrip, type Trip } from "../../sync";
import { IconTile, NavigationHeader, Screen, ScrollBody, StateCard } from "../../ui";
import { RouteEditor } from "./RouteEditor";

export function StudioScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("studio.title")}>
      {(trip) => <Studio key={trip.id} trip={trip} />}
    </TripView>
  );
}

function Studio({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  if (catalog.data && canEditTrip(trip)) return <RouteEditor trip={trip} />;
  return (
    <Screen>
      <NavigationHeader title={t("studio.title")} subtitle={trip.title} />
      <ScrollBody>
        <QueryView query={catalog}>
          {() => (
            <StateCard
              illustration={<IconTile icon={Eye} tone="neutral" size={64} isRound />}
              title={t("studio.viewOnlyTitle")}
              message={t("studio.viewOnlyMessage")}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
