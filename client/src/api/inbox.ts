import { infiniteQueryOptions } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import type { Schemas } from "./types";

export type InboxNotification = Schemas["Notification"];

export const inboxQuery = infiniteQueryOptions({
  queryKey: ["inbox"],
  queryFn: ({ pageParam }) =>
    sendRequest("get", "/notifications", { query: { cursor: pageParam } }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
});

export function refreshInbox(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: inboxQuery.queryKey });
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await sendRequest("post", "/notifications/{notificationId}/read", { path: { notificationId } });
  void refreshInbox();
}

export async function markInboxRead(): Promise<void> {
  await sendRequest("post", "/notifications/read", {});
  await refreshInbox();
}
