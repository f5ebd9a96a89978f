import { SyncStatusTag } from "../../components/SyncStatusTag";
import { NightsBar } from "../../components/trip/NightsBar";
import { TripCover } from "../../components/trip/TripCover";
import { TripHeading } from "../../components/trip/TripHeading";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import type { Trip } from "../../sync";
import { Column, TouchableCard } from "../../ui";

export function TripCard({ trip }: { trip: Trip }) {
  const openTrip = useOpenTrip();
  return (
    <TouchableCard accessibilityLabel={trip.title} onPress={() => openTrip(trip.id)}>
      <TripCover stops={trip.stops} height={136} maxPosterCount={4} />
      <Column gap={12} paddingX={16} paddingY={12}>
        <TripHeading
          trip={trip}
          titleVariant="title3"
          syncStatus={<SyncStatusTag tripId={trip.id} hidesSaved />}
        />
        <NightsBar stops={trip.stops} legs={trip.legs} days={trip.days} />
      </Column>
    </TouchableCard>
  );
}
