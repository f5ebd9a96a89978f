import { useAtomValue } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { refusedEditsAtom } from "../../sync";
import { IconTile, NavigationHeader, Screen, ScrollBody, StateCard, Text } from "../../ui";
import { RefusedEditCard } from "./RefusedEditCard";

export function NotSyncedScreen() {
  const { t } = useTranslation();
  const edits = useAtomValue(refusedEditsAtom);
  const { pendingCount } = useSyncStatus();
  return (
    <Screen>
      <NavigationHeader title={t("sync.notSynced")} />
      <ScrollBody>
        {edits.length > 0 ? (
          <Text color="muted">{t("sync.explanation")}</Text>
        ) : (
          <StateCard
            illustration={<IconTile icon={CircleCheck} tone="green" size={64} isRound />}
            title={t("sync.noneRefusedTitle")}
            message={
              pendingCount > 0 ? t("sync.waiting", { count: pendingCount }) : t("sync.allSaved")
            }
          />
        )}
        {edits.map((edit) => (
          <RefusedEditCard key={edit.id} edit={edit} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
