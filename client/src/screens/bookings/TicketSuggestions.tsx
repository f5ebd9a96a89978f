import { useNavigation } from "@react-navigation/native";
import { type UseQueryResult, useQueries } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { getPlacesQuery } from "../../api/guides";
import type { Schemas } from "../../api/types";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { IconTile, ListCard, ListRow, SectionHeader } from "../../ui";
import { listTicketSuggestions, type TicketSuggestion } from "./suggestions";

function listBookablePlaces(guides: UseQueryResult<Schemas["PlaceList"]>[]): Schemas["Place"][] {
  return guides
    .flatMap(({ data }) => data?.places ?? [])
    .filter(({ theme, bookAhead }) => bookAhead && theme === "sight")
    .sort((first, second) => first.rank - second.rank);
}

export function TicketSuggestions({ trip, today }: { trip: Trip; today: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { getCityName } = useCities();
  const cityIds = [...new Set(trip.stops.map(({ cityId }) => cityId))];
  const places = useQueries({ queries: cityIds.map(getPlacesQuery), combine: listBookablePlaces });
  const suggestions = listTicketSuggestions(trip, places, today);
  if (suggestions.length === 0) return null;

  function openForm({ place, date, startTime }: TicketSuggestion): void {
    const ticket = { title: format.name(place), placeId: place.id, fromCityId: place.cityId };
    navigation.navigate("BookingForm", {
      tripId: trip.id,
      initial: { ...ticket, type: "ticket", startDate: date, startTime },
    });
  }

  return (
    <>
      <SectionHeader title={t("bookings.suggestions")} />
      <ListCard>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.place.id}
            title={format.name(suggestion.place)}
            subtitle={
              suggestion.isPlanned
                ? t("bookings.inItinerary", {
                    date: format.date(suggestion.date, "weekdayDayMonth"),
                  })
                : getCityName(suggestion.place.cityId)
            }
            trailing={<IconTile icon={Plus} size={32} isRound />}
            onPress={() => openForm(suggestion)}
          />
        ))}
      </ListCard>
    </>
  );
}
