import Download from "lucide-react-native/icons/download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import type { GuidebookState } from "../../hooks/useGuidebook";
import { Banner, Button } from "../../ui";

export function GuidebookBanner({ guidebook }: { guidebook: GuidebookState }) {
  const { t } = useTranslation();
  const { status, isSaved, hasDownloadFailed, retry } = guidebook;
  return (
    <>
      <OfflineBanner message={t(isSaved ? "guidebook.offlineSaved" : "guidebook.offline")} />
      {hasDownloadFailed && (
        <Banner
          icon={Download}
          tone="amber"
          title={t("guidebook.notSaved.title")}
          message={t("guidebook.notSaved.message")}
          trailing={
            <Button label={t("common.retry")} variant="surface" size="small" onPress={retry} />
          }
        />
      )}
      {status === "failed" && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t("guidebook.failed.title")}
          message={t("guidebook.failed.message")}
        />
      )}
      {status === "outdated" && (
        <Banner
          icon={RefreshCw}
          tone="amber"
          title={t("guidebook.outdated.title")}
          message={t("guidebook.outdated.message")}
        />
      )}
    </>
  );
}
