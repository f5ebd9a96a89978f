import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type ContentReference, deleteComment, refreshExplore } from "../../api/explore";
import { blockAuthor, type ReportReason, reportContent } from "../../api/moderation";
import { useAction } from "../../hooks/useAction";
import {
  Button,
  Column,
  confirmAction,
  ListRow,
  SCREEN_MARGIN,
  Sheet,
  showToast,
  Text,
} from "../../ui";
import { ChoiceList } from "../ChoiceList";

const REASONS = ["spam", "abuse", "privacy", "other"] as const satisfies ReportReason[];

type Props = {
  content: ContentReference;
  authorName: string;
  isOwn: boolean;
  canDelete?: boolean;
  onBlocked?: () => void;
  onClose: () => void;
};

/** Delete, report and block, for a public trip or a comment. The user is signed in. */
export function ContentMenu({ content, authorName: name, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);

  const block = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("moderation.blockTitle", { name }),
      message: t("moderation.blockMessage"),
      confirmLabel: t("moderation.block"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockAuthor(content);
    onClose();
    props.onBlocked?.();
    showToast({ message: t("moderation.blocked", { name }) });
    await refreshExplore();
  });

  const remove = useAction(async (commentId: string) => {
    const isConfirmed = await confirmAction({
      title: t("comments.deleteTitle"),
      message: t("comments.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteComment(content.tripId, commentId);
    onClose();
    await refreshExplore();
  });

  if (isReporting) return <ReportSheet content={content} onClose={onClose} />;
  const { commentId } = content;
  return (
    <Sheet title={name} onClose={onClose}>
      <Column style={{ marginHorizontal: -SCREEN_MARGIN }}>
        {!props.isOwn && (
          <>
            <ListRow
              icon={Flag}
              title={t("moderation.report")}
              onPress={() => setIsReporting(true)}
            />
            <ListRow
              icon={Ban}
              title={t("moderation.blockUser", { name })}
              trailing={false}
              onPress={block.mutate}
            />
          </>
        )}
        {props.canDelete && commentId ? (
          <ListRow
            icon={Trash}
            color="danger"
            title={t("comments.delete")}
            trailing={false}
            onPress={() => remove.mutate(commentId)}
          />
        ) : null}
      </Column>
    </Sheet>
  );
}

function ReportSheet({ content, onClose }: Pick<Props, "content" | "onClose">) {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useAction(async (reason: ReportReason) => {
    await reportContent({ ...content, reason });
    onClose();
    showToast({ message: t("moderation.reported") });
  });
  return (
    <Sheet title={t("moderation.reportTitle")} onClose={onClose}>
      <ChoiceList<ReportReason | null>
        options={REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
        value={selectedReason}
        onChange={setSelectedReason}
      />
      <Text variant="caption" color="muted">
        {t("moderation.reportHint")}
      </Text>
      <Button
        label={t("moderation.sendReport")}
        isDisabled={!selectedReason}
        isLoading={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason)}
      />
    </Sheet>
  );
}
