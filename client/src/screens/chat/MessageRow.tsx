import { isSameDay } from "date-fns/isSameDay";
import { isSameMinute } from "date-fns/isSameMinute";
import { isToday } from "date-fns/isToday";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { type ChatMessage, findMessageFiles } from "../../api/chat";
import { isIncoming } from "../../api/chatCache";
import { Bubble } from "../../components/chat/Bubble";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Column, Row, Tag, Text } from "../../ui";
import { FileAttachment } from "./FileAttachment";
import { PhotoAttachment } from "./PhotoAttachment";

const AVATAR_SIZE = 32;

type Props = { message: ChatMessage; older?: ChatMessage; newer?: ChatMessage };

/** A run of one sender's messages shows the name on its first, and the time on each minute's last. */
export const MessageRow = memo(function MessageRow({ message, older, newer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sentAt, senderId, senderName } = message;
  const isOwn = !isIncoming(message);
  const startsDay = !older || !isSameDay(older.sentAt, sentAt);
  const startsRun = startsDay || older.senderId !== senderId;
  const hasTime = newer?.senderId !== senderId || !isSameMinute(newer.sentAt, sentAt);
  return (
    <Column style={{ paddingTop: startsRun ? 12 : 4 }}>
      {startsDay && (
        <Text variant="captionStrong" color="muted" align="center" style={{ marginBottom: 12 }}>
          {isToday(sentAt) ? t("chat.today") : format.date(sentAt, "weekdayDayMonth")}
        </Text>
      )}
      <Row gap={8} align="flex-start">
        {!isOwn && (
          <Column style={{ width: AVATAR_SIZE }}>
            {startsRun && <Avatar name={senderName} size={AVATAR_SIZE} />}
          </Column>
        )}
        <Column flex gap={4} align={isOwn ? "flex-end" : "flex-start"}>
          {!isOwn && startsRun && (
            <Row gap={6} style={{ maxWidth: "100%" }}>
              <Text variant="captionStrong" numberOfLines={1}>
                {senderName}
              </Text>
              {message.role === "planner" && <Tag label={t("chat.planner")} tone="teal" />}
            </Row>
          )}
          <MessageContent message={message} isOwn={isOwn} />
          {hasTime && (
            <Text variant="micro" color="muted">
              {format.date(sentAt, "time")}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
});

function MessageContent({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  const files = findMessageFiles(message);
  if (!files) return <Bubble isOwn={isOwn} text={message.text} />;
  const { file, thumbnail } = files;
  if (thumbnail) return <PhotoAttachment message={message} file={file} thumbnail={thumbnail} />;
  return <FileAttachment file={file} sizeBytes={message.attachment?.sizeBytes ?? 0} />;
}
