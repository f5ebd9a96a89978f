import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { usePackGate } from "../../hooks/usePacks";
import { useUser } from "../../hooks/useSession";
import { Banner, Button } from "../../ui";

/** Explains the system's prompt before it appears, to those whose alerts need it. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { isUnlocked } = usePackGate("alerts");
  const { permission, askForPermission } = useNotificationPermission();
  if (!useUser()?.prepAlertsOn || !isUnlocked || permission !== "undetermined") return null;
  return (
    <Banner
      icon={Bell}
      tone="accent"
      title={t("alerts.askTitle")}
      message={t("alerts.askMessage")}
      trailing={<Button label={t("alerts.allow")} size="small" onPress={askForPermission} />}
    />
  );
}
