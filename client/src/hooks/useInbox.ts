import { useInfiniteQuery } from "@tanstack/react-query";
import { refreshExplore } from "../api/explore";
import { inboxQuery, refreshInbox } from "../api/inbox";
import { useIsSignedIn } from "./useSession";
import { useSocketEvent } from "./useSocketEvent";

export function useInbox() {
  return useInfiniteQuery({
    ...inboxQuery,
    enabled: useIsSignedIn(),
    select: ({ pages }) => ({
      notifications: pages.flatMap((page) => page.notifications),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
  });
}

export function useUnreadCount(): number {
  return useInbox().data?.unreadCount ?? 0;
}

/** Mounted once. A notification also means that a like count or a comment list has changed. */
export function useInboxSync(): void {
  useSocketEvent("connect", refreshInbox);
  useSocketEvent("inboxChanged", () => {
    void refreshInbox();
    void refreshExplore();
  });
}
