import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import type { GuidebookState } from "../../hooks/useGuidebook";
import { Column, Skeleton, Tag, Text } from "../../ui";

const BYTES_PER_MEGABYTE = 1_000_000;

export function GuidebookSummary({ guidebook }: { guidebook: GuidebookState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, file, isSaved, hasDownloadFailed } = guidebook;

  if (status === "unknown") {
    return (
      <Column align="center" gap={10}>
        <Skeleton width={200} height={20} />
        <Skeleton width={240} height={16} />
      </Column>
    );
  }

  const isShowingFile = file !== null && status !== "rendering";
  const fileTopic = status === "ready" ? "ready" : "earlier";
  const topic = status === "rendering" ? "rendering" : "intro";
  return (
    <Column role="status" align="center" gap={6}>
      <Text variant="title3" role="heading" align="center">
        {t(`guidebook.headlines.${isShowingFile ? fileTopic : topic}`)}
      </Text>
      <Text variant="bodySmall" color="muted" align="center">
        {isShowingFile
          ? t("guidebook.fileFacts", {
              count: file.pageCount,
              megabytes: Math.max(0.1, file.sizeBytes / BYTES_PER_MEGABYTE).toFixed(1),
              date: format.date(file.renderedAt),
            })
          : t(`guidebook.messages.${topic}`)}
      </Text>
      {status === "locked" && <Tag icon={Lock} tone="accent" label={t("packs.names.self")} />}
      {isShowingFile && isSaved && <Tag icon={Check} tone="green" label={t("guidebook.saved")} />}
      {isShowingFile && !isSaved && !hasDownloadFailed && <Tag label={t("guidebook.saving")} />}
    </Column>
  );
}
