import { useNavigation } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function PublishRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Compass}
      title={t("publish.title")}
      value={t(`publish.visibility.${trip.visibility}`)}
      onPress={() => navigation.navigate("Publish", { tripId: trip.id })}
    />
  );
}
