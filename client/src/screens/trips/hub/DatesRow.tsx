import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function DatesRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CalendarRange}
      title={t("trips.settings.title")}
      value={t("tripForm.travellers", { count: trip.party.ages.length })}
      onPress={() => navigation.navigate("TripSettings", { tripId: trip.id })}
    />
  );
}
