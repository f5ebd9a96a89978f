import type { StaticScreenProps } from "@react-navigation/native";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TripView } from "../../components/trip/TripView";
import { isDayAtItemLimit } from "../../hooks/useAppendDayItem";
import { useDayItemEdits } from "../../hooks/useDayItemEdits";
import { canEditTrip, createDayItem, type DayItem, getNextOrder, type Trip } from "../../sync";
import {
  Banner,
  Card,
  IconTile,
  NavigationHeader,
  Screen,
  ScrollBody,
  StateCard,
  showToast,
  Text,
} from "../../ui";
import { getOrderForTime } from "../../utils/itemOrder";
import { isSameStopDay, listStopDays } from "../../utils/tripDays";
import { MAX_DAY_ITEM_COUNT } from "../../utils/tripLimits";
import { ItemForm } from "./ItemForm";
import { ItemSummary } from "./ItemSummary";
import { getItemKind, type ItemFields } from "./schema";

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

type ItemEditorProps = { trip: Trip; snapshot: DayItem; isRemoved: boolean };

function ItemEditor({ trip, snapshot, isRemoved }: ItemEditorProps) {
  const { t } = useTranslation();
  const { changeItems, removeItem } = useDayItemEdits(trip.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const kind = getItemKind(snapshot);

  async function saveItem(fields: ItemFields): Promise<boolean> {
    const day = listStopDays(trip).find((other) => isSameStopDay(other, fields));
    const isMoved = !isSameStopDay(fields, snapshot);
    if (day?.date !== snapshot.date && isDayAtItemLimit(trip, fields)) {
      showToast({ message: t("itinerary.dayLimit", { max: MAX_DAY_ITEM_COUNT }) });
      return false;
    }
    let order = isMoved ? getNextOrder(trip, fields.stopId, fields.dayOffset) : snapshot.order;
    if (isMoved || fields.startTime !== snapshot.startTime) {
      const others = trip.dayItems.filter(
        (item) => item.id !== snapshot.id && isSameStopDay(item, fields),
      );
      order = getOrderForTime(others, { order, startTime: fields.startTime });
    }
    const changes = { ...fields, order };
    const movedMessage = day
      ? t("itinerary.moved", { number: day.dayNumber })
      : t("itinerary.movedToUnscheduled");
    if (isRemoved) await createDayItem(trip.id, { ...snapshot, ...changes });
    else await changeItems([{ item: snapshot, changes }], isMoved ? movedMessage : t("sync.saved"));
    return true;
  }

  return (
    <ItemForm
      trip={trip}
      title={t(`itinerary.form.edit.${kind}`)}
      kind={kind}
      initial={snapshot}
      header={
        <>
          {isRemoved && !isRemoving && (
            <Banner
              icon={TriangleAlert}
              tone="amber"
              title={t("itinerary.form.removedTitle")}
              message={t("itinerary.form.removedMessage")}
            />
          )}
          <ItemSummary item={snapshot} />
        </>
      }
      onSave={saveItem}
      onRemove={() => {
        setIsRemoving(true);
        return removeItem(snapshot);
      }}
    />
  );
}
