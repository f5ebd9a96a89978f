import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Locate from "lucide-react-native/icons/locate-fixed";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Sunset from "lucide-react-native/icons/sunset";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DayPill } from "../../components/itinerary/DayPill";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useCities } from "../../hooks/useCatalog";
import type { Trip } from "../../sync";
import {
  BackButton,
  Card,
  Column,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Text,
} from "../../ui";
import { buildAgenda, getAgendaProgress } from "../../utils/agenda";
import type { DayPlan } from "../../utils/dayPlans";
import { AgendaList } from "./AgendaList";
import { FocusCard } from "./FocusCard";
import { MapLayout } from "./MapLayout";
import { Reservations } from "./Reservations";
import { TodayMap } from "./TodayMap";
import { usePosition } from "./usePosition";

export function TodayView({ trip, plan, now }: { trip: Trip; plan: DayPlan; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCity } = useCities();
  const { position, requestPosition } = usePosition();
  const [isCenteredOnPosition, setIsCenteredOnPosition] = useState(false);
  const [tappedRowId, setTappedRowId] = useState<string>();

  const rows = buildAgenda(plan, (cityId) => getCity(cityId)?.timezone);
  const progress = getAgendaProgress(rows, now, position);
  const liveRow = progress.current ?? progress.next;
  const focusedRow = rows.find(({ id }) => id === tappedRowId) ?? liveRow;
  const reachedNumbers = rows
    .slice(0, progress.firstOpenIndex + (progress.current ? 1 : 0))
    .map((row) => (row.kind === "item" && row.entry.number) || 0);
  const isFollowing = isCenteredOnPosition && position !== null;

  function focusRow(rowId: string): void {
    // The live row is not remembered, so that the card follows the clock again.
    setTappedRowId(rowId === liveRow?.id ? undefined : rowId);
    setIsCenteredOnPosition(false);
  }

  return (
    <MapLayout
      renderMap={(frame) => (
        <TodayMap
          {...frame}
          plan={plan}
          lastCityId={trip.stops.at(-1)?.cityId ?? ""}
          focusedRow={focusedRow}
          reachedNumber={Math.max(0, ...reachedNumbers)}
          position={position}
          isCenteredOnPosition={isCenteredOnPosition}
          onFocus={focusRow}
        />
      )}
      header={
        <>
          <BackButton variant="floating" />
          <DayPill plan={plan} />
          <IconButton
            icon={isFollowing ? Maximize2 : Locate}
            variant="floating"
            accessibilityLabel={t(isFollowing ? "onTrip.showDay" : "onTrip.showPosition")}
            onPress={async () => setIsCenteredOnPosition(!isFollowing && (await requestPosition()))}
          />
        </>
      }
    >
      {focusedRow ? (
        <FocusCard tripId={trip.id} row={focusedRow} progress={progress} />
      ) : (
        <RestCard state={rows.length > 0 ? "finished" : "free"} />
      )}
      <AgendaList rows={rows} progress={progress} focusedRow={focusedRow} onFocus={focusRow} />
      <OfflineBanner message={t("onTrip.offline")} />
      <Reservations trip={trip} today={plan.date} night={plan.night} />
      <ListCard>
        <ListRow
          icon={CalendarDays}
          title={t("onTrip.openItinerary")}
          onPress={() => navigation.navigate("Itinerary", { tripId: trip.id })}
        />
      </ListCard>
    </MapLayout>
  );
}

function RestCard({ state }: { state: "finished" | "free" }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={12}>
        <Column flex gap={2}>
          <Text variant="title2" role="heading">
            {t(`onTrip.${state}Title`)}
          </Text>
          <Text variant="bodySmall" color="muted">
            {t(`onTrip.${state}Message`)}
          </Text>
        </Column>
        <IconTile icon={Sunset} tone="amber" size={64} />
      </Row>
    </Card>
  );
}
