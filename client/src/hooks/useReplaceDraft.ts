import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { type Draft, draftAtom, EMPTY_DRAFT } from "../state/draft";
import { showToast } from "../ui";

/** Starts a new draft from `fields`. If the old one had picks, a toast offers to restore it. */
export function useReplaceDraft(): (fields: Partial<Draft>) => void {
  const { t } = useTranslation();
  const [draft, setDraft] = useAtom(draftAtom);
  return (fields) => {
    setDraft({ ...EMPTY_DRAFT, ...fields });
    if (draft.pickedIds.length === 0) return;
    showToast({
      message: t(fields.pickedIds ? "plan.start.draftReplaced" : "plan.start.draftDiscarded"),
      action: { label: t("common.undo"), onPress: () => setDraft(draft) },
    });
  };
}
