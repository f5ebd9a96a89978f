import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StartDateSheet } from "../../components/trip/StartDateSheet";
import { useAction } from "../../hooks/useAction";
import { useSaveNewTrip } from "../../hooks/useSaveNewTrip";
import { discardEdit, type Edit, isEditOfKind, redoEdit, type Trip } from "../../sync";
import { Button, confirmAction } from "../../ui";

/** The dialog does not scroll. */
const MAX_SHOWN_NOTE_LENGTH = 300;

type Props = { edit: Edit; trip: Trip | undefined };

/** Queues a refused edit again. Where the same edit could never succeed, it corrects the edit. */
export function RedoButton({ edit, trip }: Props) {
  const { t } = useTranslation();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const redo = useAction((payload: Edit["payload"]) => redoEdit(edit.id, payload));
  const { saveTrip } = useSaveNewTrip();

  function renderButton(label: string, onPress: () => void) {
    return <Button label={label} size="medium" onPress={onPress} flex />;
  }

  if (!trip && edit.refusalCode === "trip_not_found") {
    if (!isEditOfKind(edit, "updateTrip")) return null;
    return renderButton(t("sync.saveAsNew"), () =>
      saveTrip(edit.payload.content, () => void discardEdit(edit.id)),
    );
  }

  const isDeleted = edit.refusalCode === "item_deleted" || edit.refusalCode === "segment_deleted";
  const isSave =
    isEditOfKind(edit, "saveDayItem") ||
    isEditOfKind(edit, "saveSegment") ||
    isEditOfKind(edit, "saveChecklistItem");
  if (isSave && isDeleted) {
    return renderButton(t("sync.restore"), () => redo.mutate({ ...edit.payload, snapshot: null }));
  }

  const isItemEdit = isEditOfKind(edit, "saveDayItem") || isEditOfKind(edit, "deleteDayItem");
  if (isItemEdit && edit.refusalCode === "note_changed") {
    const { itemId, snapshot } = edit.payload;
    const note = trip?.dayItems.find(({ id }) => id === itemId)?.note;
    const label = t(edit.kind === "saveDayItem" ? "sync.useMine" : "sync.deleteAnyway");
    if (snapshot && note !== undefined) {
      return renderButton(label, async () => {
        const isConfirmed = await confirmAction({
          title: t("sync.overwriteTitle"),
          message: note.slice(0, MAX_SHOWN_NOTE_LENGTH),
          confirmLabel: label,
          isDestructive: true,
        });
        if (isConfirmed) redo.mutate({ ...edit.payload, snapshot: { ...snapshot, note } });
      });
    }
  }

  if (isEditOfKind(edit, "createTrip") && edit.refusalCode === "start_date_in_past") {
    const { content, legs } = edit.payload;
    return (
      <>
        {renderButton(t("sync.changeDate"), () => setIsPickingDate(true))}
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
  return renderButton(t("sync.redo"), () => redo.mutate(edit.payload));
}
