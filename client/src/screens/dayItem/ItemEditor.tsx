import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isDayAtItemLimit } from "../../hooks/useAppendDayItem";
import { useDayItemEdits } from "../../hooks/useDayItemEdits";
import { createDayItem, type DayItem, getNextOrder, type Trip } from "../../sync";
import { Banner, showToast } from "../../ui";
import { getOrderForTime } from "../../utils/itemOrder";
import { isSameStopDay, listStopDays } from "../../utils/tripDays";
import { MAX_DAY_ITEM_COUNT } from "../../utils/tripLimits";
import { ItemForm } from "./ItemForm";
import { ItemSummary } from "./ItemSummary";
import { getItemKind, type ItemFields } from "./schema";

type Props = { trip: Trip; snapshot: DayItem; isRemoved: boolean };

export function ItemEditor({ trip, snapshot, isRemoved }: Props) {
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
    else
      await changeItems(
        [{ item: snapshot, changes }],
        isMoved ? movedMessage : t("itinerary.saved"),
      );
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
