import { useNavigation } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { ChatMessage, Consultation } from "../../api/chat";
import { isIncoming } from "../../api/chatCache";
import { UnreadCountTag } from "../../components/chat/UnreadCountTag";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Column, Row, Text, TouchableCard } from "../../ui";
import { addCalendarDays } from "../../utils/dates";

export function ConsultationCard({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tripId, tripTitle, ownerName, startDate, days, lastMessage, activeAt } = consultation;
  const count = consultation.unreadCount;
  const dates = format.dateRange(startDate, addCalendarDays(startDate, days - 1));
  const preview = lastMessage ? formatPreview(t, lastMessage) : t("chat.inbox.new");
  const labels = [ownerName, tripTitle, count > 0 && t("chat.unread", { count }), preview];
  const previewColor = count > 0 ? "text" : "muted";
  return (
    <TouchableCard
      accessibilityLabel={labels.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Chat", { tripId })}
      style={{ marginBottom: 8 }}
    >
      <Row gap={12} padding={12}>
        <Avatar name={ownerName} size={48} />
        <Column flex gap={2}>
          <Row gap={8}>
            <Text variant="headline" numberOfLines={1} flex>
              {ownerName}
            </Text>
            <Text variant="caption" color="muted">
              {format.date(activeAt, isToday(activeAt) ? "time" : "dayMonth")}
            </Text>
          </Row>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {dates} · {tripTitle}
          </Text>
          <Row gap={8} style={{ minHeight: 24 }}>
            <Text color={lastMessage ? previewColor : "accent"} numberOfLines={1} flex>
              {preview}
            </Text>
            <UnreadCountTag count={count} />
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}

function formatPreview(t: TFunction, message: ChatMessage): string {
  const text = message.thumbnailUrl
    ? t("chat.inbox.photo")
    : (message.attachment?.name ?? message.text);
  return isIncoming(message) ? text : t("chat.inbox.ownMessage", { text });
}
