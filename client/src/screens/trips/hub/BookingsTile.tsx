import { useNavigation } from "@react-navigation/native";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { countBookings } from "../../../utils/segments";
import { HubTile } from "./HubTile";

export function BookingsTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = countBookings(trip);
  const flaggedCount = trip.segments.filter(({ flag }) => flag).length;
  const progress = counts.total > 0 ? t("bookings.progress", counts) : t("bookings.whatToBook");
  return (
    <HubTile
      icon={Ticket}
      tone={flaggedCount > 0 ? "danger" : "rose"}
      title={t("bookings.title")}
      subtitle={flaggedCount > 0 ? t("bookings.toCheck", { count: flaggedCount }) : progress}
      onPress={() => navigation.navigate("Bookings", { tripId: trip.id })}
    />
  );
}
