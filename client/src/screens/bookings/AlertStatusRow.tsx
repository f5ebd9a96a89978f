import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { usePackGate } from "../../hooks/usePacks";
import { useUser } from "../../hooks/useSession";
import { ListRow } from "../../ui";

export function AlertStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked } = usePackGate("alerts");
  const { permission } = useNotificationPermission();
  const channel = permission === "granted" ? "on" : "inApp";
  const setting = useUser()?.prepAlertsOn ? channel : "off";
  return (
    <ListRow
      icon={Bell}
      title={t("alerts.channelName")}
      value={t(`alerts.status.${isUnlocked ? setting : "locked"}`)}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
