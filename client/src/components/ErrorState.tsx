import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../adapters";
import { hasErrorCode } from "../api/errors";
import { useErrorMessage } from "../hooks/useErrorMessage";
import { IconTile, StateCard } from "../ui";

type Props = { error: unknown; onRetry: () => void };

/** The error state, or the offline state if the server was unreachable. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const { network } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const isOffline = hasErrorCode(error, "offline");

  function retryRequest(): void {
    network.refresh();
    onRetry();
  }

  return (
    <StateCard
      illustration={
        <IconTile
          icon={isOffline ? CloudOff : TriangleAlert}
          tone={isOffline ? "neutral" : "amber"}
          size={64}
          isRound
        />
      }
      title={t(isOffline ? "common.offlineTitle" : "common.errorTitle")}
      message={getErrorMessage(error)}
      action={{
        label: t("common.retry"),
        variant: "secondary",
        size: "medium",
        onPress: retryRequest,
      }}
    />
  );
}
