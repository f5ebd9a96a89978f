import BellRing from "lucide-react-native/icons/bell-ring";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { usePackGate } from "../../hooks/usePacks";
import { useUpdateUser, useUser } from "../../hooks/useSession";
import {
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  Switch,
  showToast,
  Text,
} from "../../ui";
import { PhonePermissionCard } from "./PhonePermissionCard";
import { UnreadMailCard } from "./UnreadMailCard";
import { UpcomingAlerts } from "./UpcomingAlerts";

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const user = useUser();
  const update = useUpdateUser();
  const { isUnlocked, runUnlocked } = usePackGate("alerts");
  const isOn = update.isPending ? update.variables.prepAlertsOn : user?.prepAlertsOn;

  function setAlerts(prepAlertsOn: boolean): void {
    update.mutate(
      { prepAlertsOn },
      { onError: (error) => showToast({ message: getErrorMessage(error) }) },
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t("account.notifications.title")} />
      <ScrollBody>
        <OfflineBanner message={t("account.offline")} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={BellRing} tone="amber" />}
            title={t("account.notifications.prepAlerts")}
            subtitle={t("account.notifications.prepAlertsDetail")}
            trailing={
              <Switch
                accessibilityLabel={t("account.notifications.prepAlerts")}
                isOn={isOn === true}
                onChange={setAlerts}
              />
            }
          />
          {!isUnlocked && (
            <ListRow
              leading={<IconTile icon={Lock} />}
              title={t("packs.offers.self")}
              subtitle={t("account.notifications.needsPack")}
              onPress={() => runUnlocked(() => setAlerts(true))}
            />
          )}
        </ListCard>
        <PhonePermissionCard />
        <Text variant="bodySmall" color="muted">
          {t("account.notifications.hint")}
        </Text>
        <UnreadMailCard />
        <UpcomingAlerts />
      </ScrollBody>
    </Screen>
  );
}
