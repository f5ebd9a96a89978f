import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import type { PickedFile } from "../../adapters/fileStore";
import { type SegmentPath, uploadTicketFile } from "../../api/bookings";
import { useAction } from "../../hooks/useAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { flushEdits, refreshTrip } from "../../sync";
import { Button, Column, ProgressBar, Row, Text } from "../../ui";

export function FileUploader({ path, hasFiles }: { path: SegmentPath; hasFiles: boolean }) {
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
