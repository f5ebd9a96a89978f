import { useNavigation } from "@react-navigation/native";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import { useUser } from "../../../hooks/useSession";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function ShareRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const [companion, ...others] = trip.members.filter((member) => member.userId !== userId);
  const names = { name: companion?.displayName, count: others.length };
  const companions = t(others.length > 0 ? "share.withMany" : "share.withOne", names);
  return (
    <ListRow
      icon={UserRoundPlus}
      title={t("share.title")}
      value={companion ? companions : t("share.invite")}
      onPress={() => navigation.navigate("Share", { tripId: trip.id })}
    />
  );
}
