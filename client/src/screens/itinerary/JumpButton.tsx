import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Sun from "lucide-react-native/icons/sun";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Flag } from "../../components/Flag";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { IconButton, ListCard, ListRow, Sheet } from "../../ui";

type Props = {
  stops: Trip["stops"];
  /** Undefined outside the trip. */
  today: string | undefined;
  onSelect: (date: string) => void;
};

/** Selects today or a stop's first day, which a long day strip keeps out of view. */
export function JumpButton({ stops, today, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDate(date: string): void {
    setIsSheetOpen(false);
    onSelect(date);
  }

  return (
    <>
      <IconButton
        icon={CalendarSearch}
        variant="fill"
        accessibilityLabel={t("itinerary.jumpToCity")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t("itinerary.jumpToCity")}
          background="page"
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard inset={48}>
            {today && (
              <ListRow
                icon={Sun}
                color="accent"
                title={t("itinerary.today")}
                value={format.date(today)}
                onPress={() => selectDate(today)}
              />
            )}
            {stops.map(({ id, cityId, arrivalDate, departureDate }) => (
              <ListRow
                key={id}
                leading={<Flag country={getCity(cityId)?.country} size={20} />}
                title={getCityName(cityId)}
                value={format.dateRange(arrivalDate, departureDate)}
                onPress={() => selectDate(arrivalDate)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
