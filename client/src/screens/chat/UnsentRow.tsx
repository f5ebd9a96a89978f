import { Image } from "expo-image";
import { useAtomValue } from "jotai";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hasErrorStatus } from "../../api/errors";
import { Bubble } from "../../components/chat/Bubble";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { UnsentFile } from "../../state/chat";
import {
  Button,
  Card,
  Column,
  colors,
  Icon,
  LinkButton,
  ProgressBar,
  Row,
  radii,
  Text,
} from "../../ui";
import { ATTACHMENT_WIDTH, FileSummary } from "./FileAttachment";
import { attemptsAtom, deliverMessage, removeUnsentMessage, type UnsentMessage } from "./outbox";

export function UnsentRow({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const attempt = useAtomValue(attemptsAtom)[message.id];
  const fraction = attempt?.status === "sending" ? attempt.fraction : null;
  const isFile = "file" in message;
  return (
    <Column gap={4} align="flex-end" style={styles.row}>
      {isFile ? (
        <UploadCard message={message} fraction={fraction} />
      ) : (
        <Bubble isOwn text={message.text} />
      )}
      {fraction === null ? (
        <Failure message={message} error={attempt?.status === "failed" ? attempt.error : null} />
      ) : (
        <Row gap={12}>
          <Text variant="micro" color="muted">
            {isFile && fraction < 1
              ? t("chat.outbox.uploading", { percent: Math.round(fraction * 100) })
              : t("chat.outbox.sending")}
          </Text>
          {isFile && fraction < 1 && (
            <LinkButton
              label={t("common.cancel")}
              onPress={() => removeUnsentMessage(message.id)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

function UploadCard({ message, fraction }: { message: UnsentFile; fraction: number | null }) {
  const { name, uri } = message.file;
  const thumbnail = message.isPhoto ? (
    <Image accessibilityLabel="" source={{ uri }} style={styles.thumbnail} />
  ) : undefined;
  return (
    <Card padding={0} style={{ width: ATTACHMENT_WIDTH }}>
      <FileSummary name={name} thumbnail={thumbnail}>
        {fraction !== null && <ProgressBar fraction={fraction} />}
      </FileSummary>
    </Card>
  );
}

function Failure({ message, error }: { message: UnsentMessage; error: unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  // The server would refuse the same content again.
  const isRefused = hasErrorStatus(error, 422);
  return (
    <Column gap={6} align="flex-end" style={styles.failure}>
      <Row role="alert" gap={4}>
        <Icon icon={CircleAlert} size={14} color="danger" />
        <Text variant="captionStrong" color="danger">
          {t("chat.outbox.failed")}
        </Text>
      </Row>
      {error ? (
        <Text variant="caption" color="muted" align="right">
          {getErrorMessage(error)}
        </Text>
      ) : null}
      <Row gap={8}>
        <Button
          label={t("common.delete")}
          variant="surface"
          size="small"
          onPress={() => removeUnsentMessage(message.id)}
        />
        {!isRefused && (
          <Button
            label={t("common.retry")}
            variant="surfaceAccent"
            size="small"
            isDisabled={!isOnline}
            onPress={() => deliverMessage(message)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 8 },
  failure: { maxWidth: "85%" },
  thumbnail: {
    width: 40,
    height: 40,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.skeleton,
  },
});
