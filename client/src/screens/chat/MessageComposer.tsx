import { useAtomValue } from "jotai";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import { MAX_MESSAGE_LENGTH } from "../../api/chat";
import { Composer } from "../../components/chat/Composer";
import { useAction } from "../../hooks/useAction";
import { useChatDraft } from "../../hooks/useChatDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { userIdAtom } from "../../state/session";
import { IconButton, IconTile, ListCard, ListRow, Sheet } from "../../ui";
import { sendFile, sendText } from "./outbox";

const ATTACHMENT_KINDS = [
  { kind: "photo", icon: Image, tone: "green" },
  { kind: "file", icon: FileText, tone: "accent" },
] as const;

export function MessageComposer({ tripId, onSent }: { tripId: string; onSent: () => void }) {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const isOnline = useIsOnline();
  const userId = useAtomValue(userIdAtom) ?? "";
  const [draft, setDraft] = useChatDraft(tripId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachment = useAction(async (kind: "photo" | "file") => {
    setIsSheetOpen(false);
    const file = await (kind === "photo" ? fileStore.pickPhoto() : fileStore.pickDocument());
    if (!file) return;
    sendFile({ userId, tripId, file, isPhoto: kind === "photo" });
    onSent();
  });

  function sendDraft(text: string): void {
    sendText({ userId, tripId, text });
    setDraft("");
    onSent();
  }

  return (
    <>
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        placeholder={t("chat.placeholder")}
        maxLength={MAX_MESSAGE_LENGTH}
        leading={
          <IconButton
            icon={Plus}
            variant="fill"
            accessibilityLabel={t("chat.attach.title")}
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet
          title={t("chat.attach.title")}
          background="page"
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard inset={68}>
            {ATTACHMENT_KINDS.map(({ kind, icon, tone }) => (
              <ListRow
                key={kind}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`chat.attach.${kind}`)}
                subtitle={t(`chat.attach.${kind}Detail`)}
                onPress={() => attachment.mutate(kind)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
