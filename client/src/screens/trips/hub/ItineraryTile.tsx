import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { getItemLocation } from "../../../utils/timeline";
import { HubTile } from "./HubTile";

export function ItineraryTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = trip.dayItems.filter(getItemLocation).length;
  return (
    <HubTile
      icon={CalendarDays}
      tone="accent"
      title={t("itinerary.title")}
      subtitle={count > 0 ? t("itinerary.placeCount", { count }) : t("itinerary.tileHint")}
      onPress={() => navigation.navigate("Itinerary", { tripId: trip.id })}
    />
  );
}
