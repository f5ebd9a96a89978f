import { useInfiniteQuery } from "@tanstack/react-query";
import { fetchPlannerInbox } from "../api/chat";
import { cacheMessage, cacheReadMarker, createChatQuery, refetchChat } from "../api/chatCache";
import type { Trip } from "../sync";
import { useSocketEvent } from "./useSocketEvent";

export function findPlanner(trip: Trip): Trip["members"][number] | undefined {
  return trip.members.find(({ role }) => role === "planner");
}

/** Whether the user can read the trip's chat or, as its owner, start one. */
export function canOpenChat(trip: Trip): boolean {
  return trip.role === "owner" || (trip.kind === "consultation" && trip.role !== "viewer");
}

/** The trip's messages and unread count, kept live. */
export function useChat(trip: Trip) {
  useSocketEvent("chatMessage", (message) => message.tripId === trip.id && cacheMessage(message));
  useSocketEvent("chatRead", ({ tripId, sequence }) => cacheReadMarker(tripId, sequence));
  useSocketEvent("connect", () => refetchChat(trip.id));
  return useInfiniteQuery({ ...createChatQuery(trip.id), enabled: trip.kind === "consultation" });
}

export function usePlannerInbox() {
  const query = useInfiniteQuery({
    queryKey: ["plannerInbox"],
    queryFn: ({ pageParam }) => fetchPlannerInbox(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  const refetchInbox = () => query.refetch();
  useSocketEvent("chatMessage", refetchInbox);
  useSocketEvent("chatRead", refetchInbox);
  useSocketEvent("tripChanged", refetchInbox);
  useSocketEvent("connect", refetchInbox);
  return query;
}
