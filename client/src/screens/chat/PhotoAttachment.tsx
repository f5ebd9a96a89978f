import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ChatMessage } from "../../api/chat";
import type { RemoteFile } from "../../api/files";
import { useSavedFile } from "../../hooks/useSavedFile";
import { colors, Icon, Text, TouchableCard } from "../../ui";
import { ATTACHMENT_WIDTH } from "./FileAttachment";
import { PhotoViewer } from "./PhotoViewer";

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

type Props = { message: ChatMessage; file: RemoteFile; thumbnail: RemoteFile };

export function PhotoAttachment({ message, file, thumbnail }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: uri, isError, refetch } = useSavedFile(thumbnail);
  const label = t("chat.file.photoFrom", { name: message.senderName });
  const fullRatio = (message.attachment?.width ?? 1) / (message.attachment?.height ?? 1);
  const aspectRatio = Math.min(Math.max(fullRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <>
      <TouchableCard
        accessibilityLabel={isError ? `${t("chat.file.photoFailed")}, ${t("common.retry")}` : label}
        onPress={() => (isError && !uri ? refetch() : setIsOpen(true))}
        style={[styles.frame, { aspectRatio }]}
      >
        {uri && <Image accessibilityLabel="" source={{ uri }} style={StyleSheet.absoluteFill} />}
        {isError && !uri && (
          <>
            <Icon icon={ImageOff} color="disabled" />
            <Text variant="caption" color="disabled">
              {t("chat.file.photoFailed")}
            </Text>
            <Text variant="labelSmall">{t("common.retry")}</Text>
          </>
        )}
      </TouchableCard>
      {isOpen && (
        <PhotoViewer
          file={file}
          thumbnailUri={uri}
          label={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: ATTACHMENT_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    backgroundColor: colors.skeleton,
  },
});
