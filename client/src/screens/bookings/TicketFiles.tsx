import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import type { PickedFile } from "../../adapters/fileStore";
import {
  deleteTicketFile,
  getRemoteTicketFile,
  type SegmentPath,
  uploadTicketFile,
} from "../../api/bookings";
import type { Schemas } from "../../api/types";
import { useAction } from "../../hooks/useAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOpenFile, useSavedFile } from "../../hooks/useSavedFile";
import { flushEdits, refreshTrip } from "../../sync";
import {
  Button,
  Column,
  confirmAction,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
} from "../../ui";

type Props = { path: SegmentPath; files: Schemas["TicketFile"][]; canEdit: boolean };

export function TicketFiles({ path, files, canEdit }: Props) {
  const { t } = useTranslation();
  if (!canEdit && files.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("bookings.files.title")} />
      <ListCard>
        {files.map((file) => (
          <FileRow key={file.id} path={path} file={file} canEdit={canEdit} />
        ))}
        {canEdit && <FileUploader path={path} hasFiles={files.length > 0} />}
      </ListCard>
    </>
  );
}

function FileRow({ path, file, canEdit }: Omit<Props, "files"> & { file: Schemas["TicketFile"] }) {
  const { t } = useTranslation();
  const remoteFile = getRemoteTicketFile(path, file);
  const savedFile = useSavedFile(remoteFile);
  const openFile = useOpenFile();
  const removal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("bookings.files.deleteTitle"),
      message: file.name,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTicketFile(path, file.id);
    await refreshTrip(path.tripId);
  });
  const icon = file.mediaType.startsWith("image/") ? Image : FileText;
  return (
    <Row>
      <Column flex>
        <ListRow
          leading={<IconTile icon={icon} size={36} />}
          title={file.name}
          subtitle={t(`bookings.files.${savedFile.status}`)}
          trailing={false}
          onPress={() => openFile.mutate(remoteFile)}
        />
      </Column>
      {canEdit && (
        <Column paddingX={12}>
          <IconButton
            icon={Trash}
            size={32}
            variant="plain"
            accessibilityLabel={t("common.remove", { name: file.name })}
            isDisabled={removal.isPending}
            onPress={removal.mutate}
          />
        </Column>
      )}
    </Row>
  );
}

function FileUploader({ path, hasFiles }: { path: SegmentPath; hasFiles: boolean }) {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const isOnline = useIsOnline();
  const [fraction, setFraction] = useState(0);
  const upload = useAction(async (file: PickedFile) => {
    setFraction(0);
    // The segment itself may still be in the queue.
    await flushEdits();
    await uploadTicketFile(path, file, setFraction);
    await refreshTrip(path.tripId);
  });
  const pick = useAction(async (pickFile: () => Promise<PickedFile | null>) => {
    const file = await pickFile();
    if (file) upload.mutate(file);
  });

  if (upload.isPending) {
    return (
      <Column role="status" gap={8} padding={16}>
        <Text variant="bodySmall" numberOfLines={1}>
          {t("bookings.files.uploading", { name: upload.variables.name })}
        </Text>
        <ProgressBar fraction={fraction} />
      </Column>
    );
  }
  const button = {
    variant: "secondary",
    size: "medium",
    isDisabled: !isOnline,
    flex: true,
  } as const;
  return (
    <Column gap={12} padding={16}>
      {(!hasFiles || !isOnline) && (
        <Text variant="bodySmall" color="muted">
          {t(isOnline ? "bookings.files.hint" : "bookings.files.offline")}
        </Text>
      )}
      <Row gap={8}>
        <Button
          {...button}
          icon={FileText}
          label={t("bookings.files.addFile")}
          onPress={() => pick.mutate(fileStore.pickDocument)}
        />
        <Button
          {...button}
          icon={Image}
          label={t("bookings.files.addPhoto")}
          onPress={() => pick.mutate(fileStore.pickPhoto)}
        />
      </Row>
    </Column>
  );
}
