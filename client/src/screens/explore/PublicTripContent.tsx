import { useTranslation } from "react-i18next";
import type { PublicTrip } from "../../api/explore";
import { TotalsCard } from "../../components/prices/TotalsCard";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { useFormat } from "../../hooks/useFormat";
import { Card, Column, Row, SectionHeader, Skeleton, SkeletonGroup, Tag, Text } from "../../ui";
import { getNightsLimit } from "../../utils/tripLimits";
import { AuthorRow } from "./AuthorRow";
import { PublicDays } from "./PublicDays";
import { RouteArt } from "./RouteArt";

/** All that others see of a trip. The public screen and the owner's preview both render it. */
export function PublicTripContent({ trip }: { trip: PublicTrip }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card gap={10}>
        <AuthorRow trip={trip} />
        <RouteArt stops={trip.stops} />
        <Column gap={8}>
          <Text variant="title2" role="heading">
            {trip.title}
          </Text>
          <Row wrap gap={6}>
            <Tag label={format.tripLength(trip.totalNights, trip.days)} tone="accent" isPill />
            <Tag label={format.date(`${trip.month}-01`, "monthYear")} isPill />
          </Row>
        </Column>
      </Card>
      {trip.quote && <TotalsCard totals={trip.quote} caption={t("explore.sharedQuote")} />}
      <SectionHeader title={t("trips.detail.route")} />
      <Card>
        <RouteTimeline
          stops={trip.stops}
          legs={trip.legs}
          isLastNightOnPlane={trip.totalNights < getNightsLimit(trip.days)}
        />
      </Card>
      {trip.itinerary.length > 0 && <PublicDays days={trip.itinerary} />}
    </>
  );
}

export function PublicTripSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={304} radius="card" />
      <Skeleton width="25%" height={18} />
      <Skeleton height={280} radius="card" />
    </SkeletonGroup>
  );
}
