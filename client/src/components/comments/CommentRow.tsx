import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Comment } from "../../api/explore";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Column, IconButton, IconTile, LinkButton, Row, Tag, Text, tones } from "../../ui";

type Props = {
  comment: Comment;
  /** Highlights the row. */
  targetRef?: Ref<View>;
  onReply: (comment: Comment) => void;
  onOpenMenu: (comment: Comment) => void;
};

export function CommentRow({ comment, targetRef, onReply, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = comment.authorName;
  return (
    <View
      ref={targetRef}
      role="listitem"
      style={[styles.row, comment.parentId ? styles.reply : null, targetRef && styles.target]}
    >
      <Avatar name={name} size={comment.parentId ? 28 : 32} />
      <Column flex gap={4} align="flex-start">
        <Row gap={6} style={styles.fullWidth}>
          <Text variant="labelSmall" numberOfLines={1}>
            {name}
          </Text>
          {comment.isByTripAuthor && <Tag label={t("comments.author")} tone="accent" />}
          <Text variant="caption" color="muted" style={styles.time}>
            {format.timeAgo(comment.createdAt)}
          </Text>
        </Row>
        <Text selectable style={styles.fullWidth}>
          {comment.text}
        </Text>
        <LinkButton
          label={t("comments.reply")}
          accessibilityLabel={t("comments.replyTo", { name })}
          onPress={() => onReply(comment)}
        />
      </Column>
      <IconButton
        icon={Ellipsis}
        size={24}
        variant="plain"
        accessibilityLabel={t("comments.menu", { name })}
        onPress={() => onOpenMenu(comment)}
      />
    </View>
  );
}

/** Stands for a deleted or hidden comment whose replies remain. */
export function CommentPlaceholder() {
  const { t } = useTranslation();
  return (
    <Row role="listitem" style={styles.row}>
      <IconTile icon={MessageCircleOff} tone="neutral" size={32} isRound />
      <Text color="muted" style={{ alignSelf: "center" }}>
        {t("comments.errors.comment_not_found")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  reply: { paddingLeft: 56 },
  target: { backgroundColor: tones.accent.tint },
  fullWidth: { alignSelf: "stretch" },
  time: { flexShrink: 0 },
});
