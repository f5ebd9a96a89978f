import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import {
  type ChecklistItem,
  createChecklistItem,
  deleteChecklistItem,
  updateChecklistItem,
} from "../../sync";
import { Column, IconButton, Row, SelectionMark, showToast, Text, Touchable } from "../../ui";

type Props = { tripId: string; item: ChecklistItem; canEdit: boolean };

export function ChecklistRow({ tripId, item, canEdit }: Props) {
  const { t } = useTranslation();
  const openSite = useOpenSite();
  const { title, detail } = useItemText(item);
  const { url, isDone } = item;
  const toggle = useAction(() => updateChecklistItem(tripId, item, { isDone: !isDone }));
  const restoration = useAction(() => createChecklistItem(tripId, item));
  const removal = useAction(async () => {
    await deleteChecklistItem(tripId, item);
    const action = { label: t("common.undo"), onPress: () => restoration.mutate() };
    showToast({ message: t("checklist.deleted"), action });
  });
  return (
    <Row gap={8} paddingX={16}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        accessibilityLabel={detail ? `${title}, ${detail}` : title}
        disabled={!canEdit}
        onPress={() => toggle.mutate()}
        style={styles.content}
      >
        <SelectionMark kind="checkbox" isOn={isDone} />
        <Column flex gap={2}>
          <Text variant="label" color={isDone ? "muted" : "text"} style={isDone && styles.done}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {url && (
        <IconButton
          icon={ArrowUpRight}
          size={32}
          variant="accentTint"
          accessibilityLabel={t("checklist.openSite", { title })}
          onPress={() => openSite(url)}
        />
      )}
      {canEdit && item.kind === "own" && (
        <IconButton
          icon={X}
          size={32}
          variant="plain"
          accessibilityLabel={t("common.remove", { name: title })}
          onPress={removal.mutate}
        />
      )}
    </Row>
  );
}

function useItemText({ kind, text, dueDate, codes }: ChecklistItem): {
  title: string;
  detail?: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  if (kind === "own") return { title: text };
  const key = kind === "etias" && !dueDate ? "etiasUnknown" : kind;
  const values = { date: dueDate && format.date(dueDate, "dayMonthYear"), codes: codes.join(", ") };
  return {
    title: t(`checklist.${key}.title`, values),
    detail: t(`checklist.${key}.detail`, values),
  };
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
  },
  done: { textDecorationLine: "line-through" },
});
