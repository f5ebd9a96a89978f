import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import X from "lucide-react-native/icons/x";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { type Comment, createComment, refreshExplore } from "../../api/explore";
import type { Schemas } from "../../api/types";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormExit } from "../../hooks/useFormExit";
import {
  Column,
  confirmAction,
  FieldError,
  IconButton,
  playSuccessHaptic,
  Row,
  Text,
} from "../../ui";
import { Composer } from "../chat/Composer";

const MAX_COMMENT_LENGTH = 1000;

const commentSchema = z.object({ text: z.string().trim().min(1) });

type Props = {
  tripId: string;
  /** The comment that is answered; null for a new thread. */
  parent: Comment | null;
  onPosted: () => void;
  onClose: () => void;
};

export function CommentComposer({ tripId, parent, onPosted, onClose }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver: zodResolver(commentSchema), defaultValues: { text: "" } });
  const { field } = useController({ control: form.control, name: "text" });
  const hasText = field.value.trim() !== "";
  useFormExit({ isDirty: hasText, isSaved: false });

  const send = useMutation({
    mutationFn: (request: Schemas["CommentRequest"]) => createComment(tripId, request),
    onSuccess: () => {
      playSuccessHaptic();
      void refreshExplore();
      onPosted();
    },
  });

  const submitForm = form.handleSubmit(({ text }) => {
    const failedRequest = send.variables;
    // The same id again, so that a retry after a lost response makes one comment.
    const isRetry = failedRequest?.text === text && failedRequest.parentId === parent?.id;
    send.mutate(isRetry ? failedRequest : { id: randomUUID(), text, parentId: parent?.id });
  });

  async function discardComment(): Promise<void> {
    const question = {
      title: t("comments.discardTitle"),
      confirmLabel: t("sync.discard"),
      cancelLabel: t("comments.keepWriting"),
      isDestructive: true,
    };
    if (!hasText || (await confirmAction(question))) onClose();
  }

  return (
    <Composer
      // Remounts the input for another parent, which focuses it again.
      key={parent?.id}
      autoFocus
      value={field.value}
      onChangeText={field.onChange}
      onSend={() => submitForm()}
      placeholder={t(parent ? "comments.replyPlaceholder" : "comments.placeholder")}
      maxLength={MAX_COMMENT_LENGTH}
      isSendDisabled={send.isPending}
      header={
        <Column gap={4} paddingX={4}>
          <Row gap={8}>
            <Text variant="caption" color="muted" numberOfLines={1} flex>
              <Text variant="captionStrong">
                {parent ? t("comments.replyingTo", { name: parent.authorName }) : null}
              </Text>
              {parent ? `  ${parent.text}` : t("comments.publicHint")}
            </Text>
            <IconButton
              icon={X}
              size={24}
              variant="fill"
              accessibilityLabel={t("common.cancel")}
              onPress={discardComment}
            />
          </Row>
          {send.error && <FieldError message={getErrorMessage(send.error)} />}
        </Column>
      }
    />
  );
}
