import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { confirmAction } from "../ui";

/** Closes a form's screen once it is saved, and asks before leaving it with unsaved changes. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("trips.settings.discardTitle"),
      confirmLabel: t("sync.discard"),
      cancelLabel: t("trips.settings.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // In an effect, so that the guard above is off by then.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
