import Headset from "lucide-react-native/icons/headset";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Reply from "lucide-react-native/icons/reply";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { InboxNotification } from "../../api/inbox";
import { useFormat } from "../../hooks/useFormat";
import {
  Column,
  colors,
  IconTile,
  type LucideIcon,
  Row,
  radii,
  Text,
  type Tone,
  TouchableCard,
} from "../../ui";

const APPEARANCE_BY_KIND: Record<InboxNotification["kind"], { icon: LucideIcon; tone: Tone }> = {
  like: { icon: Heart, tone: "rose" },
  comment: { icon: MessageCircle, tone: "accent" },
  reply: { icon: Reply, tone: "accent" },
  companionJoined: { icon: UserRoundPlus, tone: "green" },
  plannerMessage: { icon: Headset, tone: "teal" },
};

type Props = {
  notification: InboxNotification;
  onPress: (notification: InboxNotification) => void;
};

export function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, isRead } = notification;
  const title = t(`inbox.kinds.${kind}`, { name: notification.actorName });
  const excerpt = notification.excerpt ?? t("inbox.deleted");
  const detail = `${format.timeAgo(notification.createdAt)} · ${notification.tripTitle}`;
  const label = [title, excerpt, detail, !isRead && t("inbox.unread")].filter(Boolean).join(", ");
  return (
    <TouchableCard accessibilityLabel={label} onPress={() => onPress(notification)}>
      <Row gap={12} padding={12} align="flex-start">
        <IconTile {...APPEARANCE_BY_KIND[kind]} isRound />
        <Column flex gap={2}>
          <Text variant={isRead ? "body" : "label"}>{title}</Text>
          {excerpt ? (
            <Text variant="bodySmall" color={isRead ? "muted" : "text"} numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        {!isRead && <View style={styles.dot} />}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    margin: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
