import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useAction } from "../hooks/useAction";
import { useIsOnline } from "../hooks/useIsOnline";
import { useIsSignedIn, useUser } from "../hooks/useSession";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { flushEdits } from "../sync";
import { Banner, Button } from "../ui";
import { OfflineBanner } from "./OfflineBanner";
import { SignInBanner } from "./SignInBanner";

/** The offline, waiting and "Not synced" states of a screen that edits. Otherwise it is empty. */
export function SyncBanner({ tripId }: { tripId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const isSessionEnded = useUser() !== null && !isSignedIn;
  const { state, pendingCount, refusedCount } = useSyncStatus(tripId);
  const retry = useAction(flushEdits);
  return (
    <>
      <OfflineBanner
        message={
          pendingCount > 0
            ? t("sync.offlineEdits", { count: pendingCount })
            : t("sync.offlineNoEdits")
        }
      />
      {isOnline && isSessionEnded && (
        <SignInBanner title={t("sync.signInTitle")} message={t("sync.signInMessage")} />
      )}
      {isOnline && !isSessionEnded && state === "waiting" && (
        <Banner
          icon={Clock}
          tone="amber"
          title={t("sync.waiting", { count: pendingCount })}
          message={t("sync.retrying")}
          trailing={
            <Button
              label={t("common.retry")}
              size="small"
              isLoading={retry.isPending}
              onPress={retry.mutate}
            />
          }
        />
      )}
      {state === "notSynced" && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t("sync.notSynced")}
          message={t("sync.refused", { count: refusedCount })}
          trailing={
            <Button
              label={t("sync.review")}
              size="small"
              onPress={() => navigation.navigate("NotSynced")}
            />
          }
        />
      )}
    </>
  );
}
