import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { Button, Column, IconTile, ListCard, ListRow, Tag } from "../../ui";

const TONE_BY_PERMISSION = { granted: "green", denied: "amber", undetermined: "neutral" } as const;

export function PhonePermissionCard() {
  const { t } = useTranslation();
  const { permission, askForPermission } = useNotificationPermission();
  if (!permission) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Smartphone} />}
        title={t("alerts.phone")}
        subtitle={t(`alerts.permissionDetail.${permission}`)}
        trailing={
          <Tag label={t(`alerts.permission.${permission}`)} tone={TONE_BY_PERMISSION[permission]} />
        }
      />
      <Column paddingX={16} paddingY={12}>
        <Button
          label={t(
            permission === "undetermined" ? "alerts.allowNotifications" : "alerts.openSettings",
          )}
          variant={permission === "undetermined" ? "primary" : "secondary"}
          size="medium"
          onPress={askForPermission}
        />
      </Column>
    </ListCard>
  );
}
