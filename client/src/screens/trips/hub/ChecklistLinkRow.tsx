import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function ChecklistLinkRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = trip.checklist.length;
  const done = trip.checklist.filter(({ isDone }) => isDone).length;
  return (
    <ListRow
      icon={ListChecks}
      title={t("checklist.title")}
      value={total > 0 ? t("checklist.progress", { done, total }) : undefined}
      onPress={() => navigation.navigate("Checklist", { tripId: trip.id })}
    />
  );
}
