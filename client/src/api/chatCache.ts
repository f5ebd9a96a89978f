import { type InfiniteData, infiniteQueryOptions } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { userIdAtom } from "../state/session";
import { type ChatMessage, type ChatPage, fetchChatPage } from "./chat";
import { queryClient } from "./queryClient";

/** A refetch walks the cursors from the newest page again, so it leaves no gap. */
export function createChatQuery(tripId: string) {
  return infiniteQueryOptions({
    queryKey: ["chat", getDefaultStore().get(userIdAtom), tripId],
    queryFn: ({ pageParam }) => fetchChatPage(tripId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

/** Replaces a fetch in flight, whose answer may predate the cause of this call. */
export async function refetchChat(tripId: string): Promise<void> {
  const { queryKey } = createChatQuery(tripId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** A message may arrive twice: as a response and as a socket event. */
export function cacheMessage(message: ChatMessage): void {
  const { queryKey } = createChatQuery(message.tripId);
  const state = queryClient.getQueryState(queryKey);
  if (listMessages(state?.data).some(({ id }) => id === message.id)) return;
  updateNewestPage(message.tripId, ({ messages, unreadCount }) => ({
    messages: [message, ...messages].sort((first, second) => second.sequence - first.sequence),
    unreadCount: unreadCount + (isIncoming(message) ? 1 : 0),
  }));
  if (state?.status !== "success" || state.fetchStatus !== "idle") void refetchChat(message.tripId);
}

export function cacheReadMarker(tripId: string, readSequence: number): void {
  updateNewestPage(tripId, ({ messages }) => ({
    unreadCount: messages.filter(isIncoming).filter(({ sequence }) => sequence > readSequence)
      .length,
  }));
}

/** Newest first. */
export function listMessages(data: InfiniteData<ChatPage> | undefined): ChatMessage[] {
  return data?.pages.flatMap((page) => page.messages) ?? [];
}

export function isIncoming(message: ChatMessage): boolean {
  return message.senderId !== getDefaultStore().get(userIdAtom);
}

function updateNewestPage(tripId: string, getChanges: (page: ChatPage) => Partial<ChatPage>): void {
  queryClient.setQueryData(
    createChatQuery(tripId).queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, ...getChanges(page) } : page,
        ),
      },
  );
}
