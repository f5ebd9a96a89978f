import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Icon, ListCard, ListRow, Sheet } from "../../ui";
import { isSameStopDay, type StopDay, type StopDayKey } from "../../utils/tripDays";
import { Flag } from "../Flag";

type Props = {
  title: string;
  days: StopDay[];
  selectedDay?: StopDayKey;
  /** A row after the days. */
  lastRow?: ReactNode;
  onSelect: (day: StopDay) => void;
  onClose: () => void;
};

export function DayPickerSheet({ title, days, selectedDay, lastRow, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  return (
    <Sheet title={title} background="page" onClose={onClose}>
      <ListCard inset={48}>
        {days.map((day) => (
          <ListRow
            key={`${day.stopId}/${day.dayOffset}`}
            leading={<Flag country={getCity(day.cityId)?.country} size={20} />}
            title={`${t("trips.dayNumber", { number: day.dayNumber })} · ${getCityName(day.cityId)}`}
            value={format.date(day.date, "weekdayDayMonth")}
            trailing={
              selectedDay && isSameStopDay(day, selectedDay) ? (
                <Icon icon={Check} size={18} color="accent" />
              ) : undefined
            }
            onPress={() => onSelect(day)}
          />
        ))}
        {lastRow}
      </ListCard>
    </Sheet>
  );
}
