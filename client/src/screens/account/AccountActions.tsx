import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import { signOut } from "../../api/session";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useUnsyncedCount } from "../../hooks/useSyncStatus";
import { confirmAction, ListCard, ListRow } from "../../ui";
import { useExportData } from "./useExportData";

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tokenStore } = useAdapters();
  const runSignedIn = useSignInGate();
  const unsyncedCount = useUnsyncedCount();
  const dataExport = useExportData();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction(
      unsyncedCount > 0
        ? {
            title: t("account.signOut.unsyncedTitle", { count: unsyncedCount }),
            message: t("account.signOut.unsyncedMessage"),
            confirmLabel: t("account.signOut.discard"),
            isDestructive: true,
          }
        : {
            title: t("account.signOut.title"),
            message: t("account.signOut.message"),
            confirmLabel: t("account.signOut.action"),
          },
    );
    if (isConfirmed) await signOut(tokenStore);
  }

  return (
    <ListCard inset={48}>
      <ListRow
        icon={Download}
        title={t("account.export")}
        value={dataExport.isPending ? t("account.exporting") : undefined}
        onPress={() => dataExport.isPending || runSignedIn(() => dataExport.mutate())}
      />
      <ListRow icon={LogOut} title={t("account.signOut.action")} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        color="danger"
        title={t("account.deletion.title")}
        onPress={() => runSignedIn(() => navigation.navigate("DeleteAccount"))}
      />
    </ListCard>
  );
}
