import { useTranslation } from "react-i18next";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { Card, SectionHeader } from "../../ui";
import { getNightsLimit } from "../../utils/tripLimits";
import { countNights } from "../../utils/tripProgress";

export function TripRoute({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stops = trip.stops.map((stop) => ({
    ...stop,
    summary: format.dateRange(stop.arrivalDate, stop.departureDate),
  }));
  return (
    <>
      <SectionHeader title={t("trips.detail.route")} />
      <Card>
        <RouteTimeline
          stops={stops}
          legs={trip.legs}
          flights={trip.flights}
          isLastNightOnPlane={countNights(trip) < getNightsLimit(trip.days)}
        />
      </Card>
    </>
  );
}
