import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { useTrip } from "../../hooks/useTrips";
import type { Trip } from "../../sync";
import { IconTile, NavigationHeader, Screen, ScrollBody, StateCard } from "../../ui";
import { QueryView } from "../QueryView";

type Props = {
  tripId: string;
  title: string;
  skeleton?: ReactNode;
  children: (trip: Trip) => ReactNode;
};

/** Renders a trip's screen; without the trip, a screen with its loading, error or "gone" state. */
export function TripView({ tripId, title, skeleton, children }: Props) {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  const query = useTrip(tripId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <NavigationHeader title={title} />
      <ScrollBody>
        {hasErrorCode(query.error, "trip_not_found") ? (
          <StateCard
            illustration={<IconTile icon={MapPinOff} tone="neutral" size={64} isRound />}
            title={t("trips.detail.goneTitle")}
            message={t("trips.errors.trip_not_found")}
            action={{ label: t("trips.detail.backToTrips"), onPress: openTrip }}
          />
        ) : (
          <QueryView query={query} skeleton={skeleton}>
            {() => null}
          </QueryView>
        )}
      </ScrollBody>
    </Screen>
  );
}
