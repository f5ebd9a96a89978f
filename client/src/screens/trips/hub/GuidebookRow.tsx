import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { useTranslation } from "react-i18next";
import { useGuidebook } from "../../../hooks/useGuidebook";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function GuidebookRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useGuidebook(trip);
  return (
    <ListRow
      icon={BookOpen}
      title={t("guidebook.title")}
      value={status === "unknown" ? undefined : t(`guidebook.statuses.${status}`)}
      onPress={() => navigation.navigate("Guidebook", { tripId: trip.id })}
    />
  );
}
