import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import CreditCard from "lucide-react-native/icons/credit-card";
import Download from "lucide-react-native/icons/download";
import Luggage from "lucide-react-native/icons/luggage";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import { deleteAccount } from "../../api/session";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useUser } from "../../hooks/useSession";
import { useTrips } from "../../hooks/useTrips";
import { findRenewingEntitlement } from "../../state/packs";
import {
  Button,
  Column,
  confirmAction,
  Footer,
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from "../../ui";
import { ManageSubscriptionRow } from "./PacksCard";
import { useExportData } from "./useExportData";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tokenStore } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const subscription = findRenewingEntitlement(useUser());
  const dataExport = useExportData();
  const sharedTitles = (useTrips().data ?? [])
    .filter(({ role, members }) => role === "owner" && members.length > 1)
    .map(({ title }) => title);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(tokenStore),
    onSuccess: () => showToast({ message: t("account.deletion.done") }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("account.deletion.confirmTitle"),
      message: t("account.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <NavigationHeader title={t("account.deletion.title")} />
      <ScrollBody>
        <OfflineBanner message={t("account.offline")} />
        <Column gap={4} paddingY={8}>
          <Text variant="title1" role="heading">
            {t("account.deletion.headline")}
          </Text>
          <Text color="muted">{t("account.deletion.message")}</Text>
        </Column>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Luggage} />}
            title={t("account.deletion.trips")}
            subtitle={t("account.deletion.tripsDetail")}
          />
          <ListRow
            leading={<IconTile icon={Users} tone="teal" />}
            title={t("account.deletion.companions")}
            subtitle={
              sharedTitles.length > 0
                ? t("account.deletion.sharedTrips", { titles: sharedTitles.join(", ") })
                : t("account.deletion.companionsDetail")
            }
          />
          <ListRow
            leading={<IconTile icon={MessageCircle} tone="rose" />}
            title={t("account.deletion.posts")}
            subtitle={t("account.deletion.postsDetail")}
          />
          <ListRow
            leading={<IconTile icon={CreditCard} tone="amber" />}
            title={t("account.deletion.billing")}
            subtitle={t("account.deletion.billingDetail")}
          />
          {subscription && <ManageSubscriptionRow store={subscription.store} />}
        </ListCard>
        <Button
          label={t("account.deletion.exportFirst")}
          icon={Download}
          variant="surface"
          isDisabled={!isOnline}
          isLoading={dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t("account.deletion.action")}
          variant="danger"
          flex
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      </Footer>
    </Screen>
  );
}
