import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StartDateSheet } from "../../components/trip/StartDateSheet";
import { useAction } from "../../hooks/useAction";
import { type Edit, isEditOfKind, redoEdit } from "../../sync";
import { Button } from "../../ui";

/** Queues a refused edit again. Where the same edit could never succeed, it corrects the edit. */
export function RedoButton({ edit }: { edit: Edit }) {
  const { t } = useTranslation();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const redo = useAction((payload: Edit["payload"]) => redoEdit(edit.id, payload));

  const isDeleted = edit.refusalCode === "item_deleted" || edit.refusalCode === "segment_deleted";
  const isSave =
    isEditOfKind(edit, "saveDayItem") ||
    isEditOfKind(edit, "saveSegment") ||
    isEditOfKind(edit, "saveChecklistItem");
  if (isSave && isDeleted) {
    const creation = { ...edit.payload, snapshot: null };
    return (
      <Button label={t("sync.restore")} size="medium" onPress={() => redo.mutate(creation)} flex />
    );
  }
  if (isEditOfKind(edit, "createTrip") && edit.refusalCode === "start_date_in_past") {
    const { content, legs } = edit.payload;
    return (
      <>
        <Button
          label={t("sync.changeDate")}
          size="medium"
          onPress={() => setIsPickingDate(true)}
          flex
        />
        {isPickingDate && (
          <StartDateSheet
            days={content.days}
            submitLabel={t("trips.save")}
            onSubmit={(startDate) => redo.mutate({ content: { ...content, startDate }, legs })}
            onClose={() => setIsPickingDate(false)}
          />
        )}
      </>
    );
  }
  return (
    <Button label={t("sync.redo")} size="medium" onPress={() => redo.mutate(edit.payload)} flex />
  );
}
