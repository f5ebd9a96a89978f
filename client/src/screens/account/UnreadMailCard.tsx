import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { updateUser } from "../../api/account";
import { useAction } from "../../hooks/useAction";
import { useUser } from "../../hooks/useSession";
import { IconTile, ListCard, ListRow, Switch } from "../../ui";

export function UnreadMailCard() {
  const { t } = useTranslation();
  const user = useUser();
  const update = useAction((unreadMailOn: boolean) => updateUser({ unreadMailOn }));
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title={t("inbox.mail")}
        subtitle={t("inbox.mailDetail")}
        trailing={
          <Switch
            accessibilityLabel={t("inbox.mail")}
            isOn={update.isPending ? update.variables : user?.unreadMailOn === true}
            onChange={update.mutate}
          />
        }
      />
    </ListCard>
  );
}
