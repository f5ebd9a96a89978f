import MessageCircle from "lucide-react-native/icons/message-circle";
import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import type { Comment } from "../../api/explore";
import type { Comments } from "../../hooks/useComments";
import { runSignedIn } from "../../hooks/useSignInGate";
import { Button, Card, Column, Divider, SectionHeader, SkeletonRows, Text } from "../../ui";
import { NextPageStatus } from "../NextPageStatus";
import { QueryView } from "../QueryView";
import { CommentPlaceholder, CommentRow } from "./CommentRow";
import { ContentMenu } from "./ContentMenu";

type Props = {
  comments: Comments;
  isTripOwner: boolean;
  targetRef: Ref<View>;
  /** `parent` is null for a new thread. */
  onCompose: (parent: Comment | null) => void;
};

export function CommentSection({ comments, isTripOwner, targetRef, onCompose }: Props) {
  const { t } = useTranslation();
  const [menuComment, setMenuComment] = useState<Comment | null>(null);

  function renderComment(comment: Comment) {
    return (
      <CommentRow
        key={comment.id}
        comment={comment}
        targetRef={comment.id === comments.targetComment?.id ? targetRef : undefined}
        onReply={onCompose}
        onOpenMenu={() =>
          runSignedIn(() => setMenuComment(comment), { message: t("moderation.signIn") })
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("comments.title")} />
      <Button
        label={t(isTripOwner ? "comments.write" : "comments.ask")}
        icon={MessageCircle}
        variant="surfaceAccent"
        size="medium"
        onPress={() => onCompose(null)}
      />
      <QueryView
        query={{ ...comments.list, data: comments.threads }}
        skeleton={<SkeletonRows rowCount={2} thumbnail={{ width: 32, height: 32 }} />}
      >
        {(threads) =>
          threads.length === 0 ? (
            <Column padding={12}>
              <Text variant="bodySmall" color="muted" align="center">
                {t(isTripOwner ? "comments.emptyForOwner" : "comments.empty")}
              </Text>
            </Column>
          ) : (
            <Card padding={0}>
              {threads.map((thread, index) => (
                <Column key={thread.id}>
                  {index > 0 && <Divider />}
                  <Column role="list" paddingY={6}>
                    {thread.comment ? renderComment(thread.comment) : <CommentPlaceholder />}
                    {thread.replies.map(renderComment)}
                  </Column>
                </Column>
              ))}
            </Card>
          )
        }
      </QueryView>
      <NextPageStatus query={comments.list} />
      {menuComment && (
        <ContentMenu
          content={{ tripId: menuComment.tripId, commentId: menuComment.id }}
          authorName={menuComment.authorName}
          isOwn={menuComment.isOwn}
          canDelete={menuComment.isOwn || isTripOwner}
          onClose={() => setMenuComment(null)}
        />
      )}
    </>
  );
}
