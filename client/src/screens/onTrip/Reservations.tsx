import { useNavigation } from "@react-navigation/native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentIcon } from "../../components/booking/SegmentIcon";
import { useFormat } from "../../hooks/useFormat";
import { useMapsApp } from "../../hooks/useMapsApp";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Segment, Trip } from "../../sync";
import {
  Column,
  IconButton,
  IconTile,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from "../../ui";
import type { Night } from "../../utils/dayPlans";
import { TicketButton } from "./TicketButton";

const MAX_LATER_RESERVATION_COUNT = 3;

type Props = { trip: Trip; today: string; night?: Night | null };

/** Tonight's stay, every confirmed booking of today, and the next few. */
export function Reservations({ trip, today, night }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = trip.id;
  const open = trip.segments.filter(
    ({ id, status, isSkipped, startDate, endDate }) =>
      status === "booked" &&
      !isSkipped &&
      (endDate ?? startDate) >= today &&
      id !== night?.stay?.id,
  );
  const todayCount = open.filter(({ startDate }) => startDate <= today).length;
  return (
    <>
      {night && <Tonight tripId={tripId} today={today} night={night} />}
      <SectionHeader
        title={t("onTrip.reservations")}
        trailing={
          <LinkButton
            label={t("common.seeAll")}
            onPress={() => navigation.navigate("Bookings", { tripId })}
          />
        }
      />
      <ListCard inset={64}>
        {open.slice(0, todayCount + MAX_LATER_RESERVATION_COUNT).map((segment) => (
          <ReservationRow key={segment.id} tripId={tripId} segment={segment} today={today} />
        ))}
        {open.length === 0 && (
          <ListRow title={t("onTrip.noReservations")} subtitle={t("onTrip.noReservationsHint")} />
        )}
      </ListCard>
    </>
  );
}

function Tonight({ tripId, today, night }: { tripId: string; today: string; night: Night }) {
  const { t } = useTranslation();
  const { getCityName } = useSegmentText();
  const { openDirections } = useMapsApp();
  const { stay, number, count } = night;
  const location = stay?.location;
  return (
    <>
      <SectionHeader
        title={t("onTrip.tonight")}
        subtitle={t("itinerary.night", { number, total: count })}
      />
      <ListCard>
        {stay ? (
          <ReservationRow tripId={tripId} segment={stay} today={today}>
            {location && (
              <IconButton
                icon={Navigation}
                variant="accentTint"
                accessibilityLabel={t("onTrip.directionsToStay")}
                onPress={() => openDirections({ to: location })}
              />
            )}
          </ReservationRow>
        ) : (
          <ListRow
            leading={<IconTile icon={BedDouble} tone="amber" size={36} />}
            title={getCityName(night.cityId)}
          />
        )}
      </ListCard>
    </>
  );
}

type ReservationRowProps = {
  tripId: string;
  segment: Segment;
  today: string;
  children?: ReactNode;
};

function ReservationRow({ tripId, segment, today, children }: ReservationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { getTitle } = useSegmentText();
  const { startDate, startTime, endDate, endTime, reference, files } = segment;

  function formatMoment(end: "start" | "end", date: string, time: string | null): string {
    const values = { date: format.date(date, "weekdayDayMonth"), time: time ? ` ${time}` : "" };
    return t(`onTrip.moments.${end}${date === today ? "Today" : ""}`, values);
  }

  const details = [
    segment.flag && t(`bookings.flags.${segment.flag.reason}.short`),
    segment.status === "todo" && t("bookings.missed"),
    startDate < today && endDate
      ? formatMoment("end", endDate, endTime)
      : formatMoment("start", startDate, startTime),
    reference,
  ];
  return (
    <Row>
      <Column flex>
        <ListRow
          leading={<SegmentIcon segment={segment} />}
          title={getTitle(segment)}
          subtitle={details.filter(Boolean).join(" · ")}
          trailing={files.length > 0 || children ? false : undefined}
          onPress={() => navigation.navigate("Booking", { tripId, segmentId: segment.id })}
        />
      </Column>
      {(files.length > 0 || children) && (
        <Row gap={8} style={{ paddingRight: 12 }}>
          {files.length > 0 && (
            <TicketButton
              tripId={tripId}
              segment={segment}
              variant="accentTint"
              size="small"
              isShort
            />
          )}
          {children}
        </Row>
      )}
    </Row>
  );
}
