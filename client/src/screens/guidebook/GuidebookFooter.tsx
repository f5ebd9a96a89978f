import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { getRemoteGuidebookFile } from "../../api/guidebooks";
import { type GuidebookState, useRequestGuidebook } from "../../hooks/useGuidebook";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePackGate } from "../../hooks/usePacks";
import { useOpenFile } from "../../hooks/useSavedFile";
import { Button, Footer } from "../../ui";

type Props = { tripId: string; guidebook: GuidebookState };

export function GuidebookFooter({ tripId, guidebook: { status, language, file } }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const gate = usePackGate("guidebook");
  const request = useRequestGuidebook(tripId);
  const openFile = useOpenFile();
  const isRendering = status === "rendering";

  return (
    <Footer>
      {file && (
        <Button
          flex
          icon={Share}
          label={t(status === "ready" ? "guidebook.openOrShare" : "guidebook.open")}
          variant={status === "ready" || !isOnline ? "primary" : "secondary"}
          isLoading={openFile.isPending}
          onPress={() => openFile.mutate(getRemoteGuidebookFile(tripId, file))}
        />
      )}
      {status !== "ready" && (
        <Button
          flex
          icon={gate.isUnlocked ? undefined : Lock}
          label={t(`guidebook.buttons.${status === "unknown" ? "none" : status}`)}
          isDisabled={!isOnline || status === "unknown" || isRendering}
          isLoading={request.isPending || isRendering}
          onPress={() => gate.runUnlocked(() => request.mutate(language))}
        />
      )}
    </Footer>
  );
}
