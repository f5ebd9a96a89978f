import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { type ChatMessage, postReadMarker } from "../../api/chat";
import { cacheReadMarker, isIncoming } from "../../api/chatCache";
import { useIsOnline } from "../../hooks/useIsOnline";

/** Marks `messages` read while the screen is showing and the app is in the foreground. */
export function useReadMarker(tripId: string, messages: ChatMessage[], unreadCount: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  // Not the user's own newest message: with the socket down, unseen ones may precede it.
  const sequence = messages.find(isIncoming)?.sequence;
  const shouldMark = unreadCount > 0 && isScreenFocused && isAppActive && isOnline;
  const { mutate } = useMutation({
    mutationFn: (readSequence: number) => postReadMarker(tripId, readSequence),
    onSuccess: (_result, readSequence) => cacheReadMarker(tripId, readSequence),
  });

  useEffect(() => {
    if (shouldMark && sequence !== undefined) mutate(sequence);
  }, [shouldMark, sequence, mutate]);
}
