import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { DayPickerSheet } from "../../components/itinerary/DayPickerSheet";
import { getPlaceAppearance } from "../../components/place/placeKinds";
import { useAppendDayItem } from "../../hooks/useAppendDayItem";
import { useFormat } from "../../hooks/useFormat";
import { canEditTrip, type Trip } from "../../sync";
import { IconButton, IconTile, ListCard, ListRow, Tag } from "../../ui";
import { listStopDays } from "../../utils/tripDays";

/** Guide places in a reply. One in a city of the trip can be added to a day there. */
export function SuggestedPlaces({ trip, places }: { trip: Trip; places: Place[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const appendDayItem = useAppendDayItem();
  const [placeToAdd, setPlaceToAdd] = useState<Place>();
  const listDays = (place: Place) =>
    listStopDays(trip).filter(({ cityId }) => cityId === place.cityId);

  function renderAction(place: Place) {
    if (trip.dayItems.some(({ placeId }) => placeId === place.id)) {
      return <Tag label={t("assistant.planned")} tone="green" icon={Check} />;
    }
    if (!canEditTrip(trip) || listDays(place).length === 0) return undefined;
    return (
      <IconButton
        icon={Plus}
        variant="fill"
        size={32}
        accessibilityLabel={`${t("assistant.addPlace")}: ${format.name(place)}`}
        onPress={() => setPlaceToAdd(place)}
      />
    );
  }

  return (
    <>
      <ListCard inset={64}>
        {places.map((place) => (
          <ListRow
            key={place.id}
            leading={<IconTile {...getPlaceAppearance(place)} size={36} />}
            title={format.name(place)}
            subtitle={
              place.description ? format.text(place.description) : t(`guides.kinds.${place.kind}`)
            }
            trailing={renderAction(place)}
          />
        ))}
      </ListCard>
      {placeToAdd && (
        <DayPickerSheet
          title={t("guides.picker.title", { name: format.name(placeToAdd) })}
          days={listDays(placeToAdd)}
          onSelect={({ stopId, dayOffset }) => {
            setPlaceToAdd(undefined);
            appendDayItem.mutate({ tripId: trip.id, stopId, dayOffset, place: placeToAdd });
          }}
          onClose={() => setPlaceToAdd(undefined)}
        />
      )}
    </>
  );
}
