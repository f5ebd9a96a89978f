import CalendarDays from "lucide-react-native/icons/calendar-days";
import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DayPickerSheet } from "../../components/itinerary/DayPickerSheet";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { ListRow } from "../../ui";
import { isSameStopDay, type StopDay, type StopDayKey } from "../../utils/tripDays";
import type { ItemFormValues } from "./schema";

/** An item whose stop is not in the route is Unscheduled, and no stop has the nil UUID. */
const UNSCHEDULED_DAY: StopDayKey = {
  stopId: "00000000-0000-0000-0000-000000000000",
  dayOffset: 0,
};

export function DayField({ days }: { days: StopDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const { field } = useController<ItemFormValues, "day">({ name: "day" });
  const [isPicking, setIsPicking] = useState(false);
  const day = days.find((other) => isSameStopDay(other, field.value));

  function selectDay({ stopId, dayOffset }: StopDayKey): void {
    field.onChange({ stopId, dayOffset });
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        icon={day ? CalendarDays : Inbox}
        title={
          day
            ? `${t("trips.dayNumber", { number: day.dayNumber })} · ${getCityName(day.cityId)}`
            : t("itinerary.unscheduled.title")
        }
        subtitle={day && format.date(day.date, "weekdayDayMonth")}
        value={t("itinerary.form.move")}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DayPickerSheet
          title={t("itinerary.form.moveTitle")}
          days={days}
          selectedDay={field.value}
          lastRow={
            <ListRow
              icon={Inbox}
              title={t("itinerary.unscheduled.title")}
              onPress={() => selectDay(UNSCHEDULED_DAY)}
            />
          }
          onSelect={selectDay}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
