import type { StaticScreenProps } from "@react-navigation/native";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TripView } from "../../components/trip/TripView";
import { canEditTrip, type Trip } from "../../sync";
import { Card, IconTile, NavigationHeader, Screen, ScrollBody, StateCard, Text } from "../../ui";
import { ItemEditor } from "./ItemEditor";
import { ItemSummary } from "./ItemSummary";

export function DayItemScreen({ route }: StaticScreenProps<{ tripId: string; itemId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("itinerary.title")}>
      {(trip) => <DayItemDetail trip={trip} itemId={route.params.itemId} />}
    </TripView>
  );
}

function DayItemDetail({ trip, itemId }: { trip: Trip; itemId: string }) {
  const { t } = useTranslation();
  const item = trip.dayItems.find(({ id }) => id === itemId);
  // The form outlives a companion's change or removal of the item, so that typed text is kept.
  const [snapshot] = useState(canEditTrip(trip) ? item : undefined);
  if (snapshot) return <ItemEditor trip={trip} snapshot={snapshot} isRemoved={!item} />;
  return (
    <ReadOnlyScreen trip={trip}>
      {item ? (
        <>
          <ItemSummary item={item} />
          {item.startTime || item.note ? (
            <Card gap={4}>
              {item.startTime ? <Text variant="headline">{item.startTime}</Text> : null}
              {item.note ? <Text selectable>{item.note}</Text> : null}
            </Card>
          ) : null}
        </>
      ) : (
        <StateCard
          illustration={<IconTile icon={MapPinOff} tone="neutral" size={64} isRound />}
          title={t("itinerary.form.removedTitle")}
          message={t("common.errors.not_found")}
        />
      )}
    </ReadOnlyScreen>
  );
}

function ReadOnlyScreen({ trip, children }: { trip: Trip; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t("itinerary.title")} subtitle={trip.title} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
