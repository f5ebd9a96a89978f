import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../adapters";
import { useIsOnline } from "../hooks/useIsOnline";
import { Banner, Button } from "../ui";

/** Renders nothing while online. `message` says what being offline means on this screen. */
export function OfflineBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const { network } = useAdapters();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon={CloudOff}
      tone="inverse"
      title={t("common.offlineTitle")}
      message={message}
      trailing={
        <Button
          label={t("common.retry")}
          variant="surface"
          size="small"
          onPress={network.refresh}
        />
      }
    />
  );
}
