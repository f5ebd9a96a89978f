import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { CitySearchSheet } from "../../components/CitySearchSheet";
import { useCatalog, useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { ListCard, ListRow, Sheet } from "../../ui";
import { addCalendarDays } from "../../utils/dates";

type Props = {
  trip: Trip;
  onAdd: (dayTrip: Schemas["EurailDayTrip"]) => void;
  onClose: () => void;
};

/** Asks for the day, then for the city. */
export function DayTripSheets({ trip, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  const cities = useCatalog().data?.cities ?? [];
  const [day, setDay] = useState<{ date: string; cityId: string }>();

  if (day) {
    const country = getCity(day.cityId)?.country;
    return (
      <CitySearchSheet
        title={t("eurail.dayTrip.where", { city: getCityName(day.cityId) })}
        suggestedCities={cities.filter(
          (city) => city.country === country && city.id !== day.cityId,
        )}
        onSelect={(city) => {
          onAdd({ travelDate: day.date, cityId: city.id });
          onClose();
        }}
        onClose={onClose}
      />
    );
  }

  const days = trip.stops.flatMap(({ cityId, arrivalDate, nights }) =>
    Array.from({ length: nights }, (_, offset) => ({
      cityId,
      date: addCalendarDays(arrivalDate, offset),
    })),
  );
  return (
    <Sheet title={t("eurail.dayTrip.when")} background="page" onClose={onClose}>
      <ListCard>
        {days.map((option) => (
          <ListRow
            key={option.date}
            title={format.date(option.date, "weekdayDayMonth")}
            value={getCityName(option.cityId)}
            onPress={() => setDay(option)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
