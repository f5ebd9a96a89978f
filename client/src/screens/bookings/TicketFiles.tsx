import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { deleteTicketFile, getRemoteTicketFile, type SegmentPath } from "../../api/bookings";
import type { Schemas } from "../../api/types";
import { useAction } from "../../hooks/useAction";
import { useOpenFile, useSavedFile } from "../../hooks/useSavedFile";
import { refreshTrip } from "../../sync";
import {
  Column,
  confirmAction,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from "../../ui";
import { FileUploader } from "./FileUploader";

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
