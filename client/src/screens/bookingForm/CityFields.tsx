import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CitySearchSheet } from "../../components/CitySearchSheet";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Trip } from "../../sync";
import { Button, Chip, Row, Sheet } from "../../ui";
import { INCHEON_ID, isTransport } from "../../utils/segments";
import { PickerField } from "./fields";
import type { BookingFormValues } from "./schema";

type Props = { trip: Trip; onSelectOrigin: (cityId: string) => void };

export function CityFields({ trip, onSelectOrigin }: Props) {
  const { t } = useTranslation();
  const hasTwoEnds = isTransport({ type: useWatch<BookingFormValues, "type">({ name: "type" }) });
  const fromLabel = t(hasTwoEnds ? "bookings.fields.from" : "bookings.fields.city");
  return (
    <Row gap={8} align="flex-start">
      <CityField trip={trip} name="fromCityId" label={fromLabel} onSelect={onSelectOrigin} />
      {hasTwoEnds && <CityField trip={trip} name="toCityId" label={t("bookings.fields.to")} />}
    </Row>
  );
}

type FieldProps = {
  trip: Trip;
  name: "fromCityId" | "toCityId";
  label: string;
  onSelect?: (cityId: string) => void;
};

function CityField({ trip, name, label, onSelect }: FieldProps) {
  const { t } = useTranslation();
  const { getCityName } = useSegmentText();
  const { field, fieldState } = useController<BookingFormValues, FieldProps["name"]>({ name });
  const [sheet, setSheet] = useState<"route" | "search" | null>(null);
  const routeCityIds = [...new Set([...trip.stops.map(({ cityId }) => cityId), INCHEON_ID])];

  function selectCity(cityId: string): void {
    field.onChange(cityId);
    onSelect?.(cityId);
    setSheet(null);
  }

  return (
    <>
      <PickerField
        label={label}
        value={field.value ? getCityName(field.value) : t("bookings.fields.chooseCity")}
        error={fieldState.error?.message}
        onPress={() => setSheet("route")}
      />
      {sheet === "route" && (
        <Sheet title={label} onClose={() => setSheet(null)}>
          <Row wrap gap={8}>
            {routeCityIds.map((cityId) => (
              <Chip
                key={cityId}
                label={getCityName(cityId)}
                isSelected={cityId === field.value}
                isOnSurface
                onPress={() => selectCity(cityId)}
              />
            ))}
          </Row>
          <Button
            label={t("common.searchCity")}
            icon={Search}
            variant="secondary"
            onPress={() => setSheet("search")}
          />
        </Sheet>
      )}
      {sheet === "search" && (
        <CitySearchSheet
          title={label}
          onSelect={({ id }) => selectCity(id)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
