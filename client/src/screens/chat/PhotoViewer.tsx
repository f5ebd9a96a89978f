import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import type { RemoteFile } from "../../api/files";
import { useOpenFile, useSavedFile } from "../../hooks/useSavedFile";
import { colors, FloatingHeader, IconButton, Text } from "../../ui";

const MAX_ZOOM_SCALE = 5;

type Props = { file: RemoteFile; thumbnailUri?: string; label: string; onClose: () => void };

/** Shows the thumbnail until the full photo is downloaded. */
export function PhotoViewer({ file, thumbnailUri, label, onClose }: Props) {
  const { t } = useTranslation();
  const { data: uri, isError } = useSavedFile(file);
  const openFile = useOpenFile();
  return (
    <Modal statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
          <Image
            accessibilityLabel={label}
            contentFit="contain"
            source={uri ?? thumbnailUri}
            style={styles.fill}
          />
        </ScrollView>
        <FloatingHeader scrim="coverScrim">
          <IconButton icon={X} accessibilityLabel={t("common.close")} onPress={onClose} />
          {!uri && (
            <Text role="status" variant="bodySmall" color="onDark">
              {t(isError ? "chat.file.photoFailed" : "chat.file.downloading")}
            </Text>
          )}
          <IconButton
            icon={Share}
            accessibilityLabel={t("chat.file.share")}
            isDisabled={!uri}
            onPress={() => openFile.mutate(file)}
          />
        </FloatingHeader>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.primary },
  fill: { flex: 1 },
});
