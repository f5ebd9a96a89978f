import { useAtomValue } from "jotai";
import { useEffect } from "react";
import type { ChatMessage } from "../../api/chat";
import { unsentFilesAtom, unsentTextsAtom } from "../../state/chat";
import { userIdAtom } from "../../state/session";
import { removeUnsentMessage, type UnsentMessage } from "./outbox";

/** Newest first. One that is among `messages` did arrive, and only its response was lost. */
export function useUnsentMessages(tripId: string, messages: ChatMessage[]): UnsentMessage[] {
  const userId = useAtomValue(userIdAtom);
  const entries = [...useAtomValue(unsentFilesAtom), ...useAtomValue(unsentTextsAtom)].filter(
    (entry) => entry.userId === userId && entry.tripId === tripId,
  );
  const isDelivered = (entry: UnsentMessage) => messages.some(({ id }) => id === entry.id);
  const deliveredId = entries.find(isDelivered)?.id;

  useEffect(() => {
    if (deliveredId) removeUnsentMessage(deliveredId);
  }, [deliveredId]);

  return entries.filter((entry) => !isDelivered(entry)).reverse();
}
