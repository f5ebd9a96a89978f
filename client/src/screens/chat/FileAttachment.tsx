import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RemoteFile } from "../../api/files";
import { useOpenFile } from "../../hooks/useSavedFile";
import { Column, IconTile, Row, Text, TouchableCard } from "../../ui";

export const ATTACHMENT_WIDTH = 240;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function FileAttachment({ file, sizeBytes }: { file: RemoteFile; sizeBytes: number }) {
  const { t } = useTranslation();
  const openFile = useOpenFile();
  const size =
    sizeBytes < MEGABYTE
      ? t("chat.file.kilobytes", { size: Math.ceil(sizeBytes / KILOBYTE) })
      : t("chat.file.megabytes", { size: (sizeBytes / MEGABYTE).toFixed(1) });
  return (
    <TouchableCard
      accessibilityLabel={`${file.name}, ${size}`}
      disabled={openFile.isPending}
      onPress={() => openFile.mutate(file)}
      style={{ width: ATTACHMENT_WIDTH }}
    >
      <FileSummary name={file.name}>
        <Text variant="caption" color="muted">
          {openFile.isPending ? t("chat.file.downloading") : size}
        </Text>
      </FileSummary>
    </TouchableCard>
  );
}

type SummaryProps = { name: string; thumbnail?: ReactNode; children?: ReactNode };

export function FileSummary({ name, thumbnail, children }: SummaryProps) {
  return (
    <Row gap={10} padding={12}>
      {thumbnail ?? <IconTile icon={FileText} />}
      <Column flex gap={4}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
