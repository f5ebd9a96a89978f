import { useAtom, useAtomValue } from "jotai";
import type { SetStateAction } from "react";
import { chatDraftsAtom } from "../state/chat";
import { userIdAtom } from "../state/session";

/** A composer's text. It survives leaving the screen, and a restart. */
export function useChatDraft(chatId: string): [string, (update: SetStateAction<string>) => void] {
  const userId = useAtomValue(userIdAtom) ?? "";
  const [drafts, setDrafts] = useAtom(chatDraftsAtom);

  function setText(update: SetStateAction<string>): void {
    void setDrafts((current) => {
      const text = typeof update === "string" ? update : update(current[userId]?.[chatId] ?? "");
      return { ...current, [userId]: { ...current[userId], [chatId]: text } };
    });
  }

  return [drafts[userId]?.[chatId] ?? "", setText];
}
