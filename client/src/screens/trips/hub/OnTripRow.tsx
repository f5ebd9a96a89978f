import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function OnTripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { screen: "OnTrip", params: { tripId: trip.id } } as const;
  return (
    <ListRow
      icon={Navigation}
      title={t("onTrip.title")}
      value={t("onTrip.rowHint")}
      onPress={() => navigation.navigate("Main", { screen: "Trips", params })}
    />
  );
}
