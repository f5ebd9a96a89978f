import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { confirmAction } from "../ui";

type Options = {
  isDirty: boolean;
  isSaved: boolean;
  /** Leaves the screen once it is saved; by default, to the previous one. */
  onExit?: () => void;
  onDiscard?: () => void;
};

/** Closes a form's screen once it is saved, and asks before leaving it with unsaved changes. */
export function useFormExit({ isDirty, isSaved, onExit, onDiscard }: Options): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("trips.settings.discardTitle"),
      confirmLabel: t("sync.discard"),
      cancelLabel: t("trips.settings.keepEditing"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  const exitScreen = useEffectEvent(() => (onExit ? onExit() : navigation.goBack()));
  // In an effect, so that the guard above is off by then.
  useEffect(() => {
    if (isSaved) exitScreen();
  }, [isSaved]);
}
