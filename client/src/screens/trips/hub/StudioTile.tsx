import { useNavigation } from "@react-navigation/native";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { HubTile } from "./HubTile";

export function StudioTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HubTile
      icon={Route}
      tone="teal"
      title={t("studio.title")}
      subtitle={t("studio.tileSubtitle", { count: trip.stops.length })}
      onPress={() => navigation.navigate("Studio", { tripId: trip.id })}
    />
  );
}
