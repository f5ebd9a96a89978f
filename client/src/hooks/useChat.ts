import { useInfiniteQuery } from "@tanstack/react-query";
import { z } from "zod";
import { type ChatMessage, type ChatPage, fetchPlannerInbox } from "../api/chat";
import { cacheMessage, cacheReadMarker, createChatQuery, refetchChat } from "../api/chatCache";
import type { Trip } from "../sync";
import { useSocketEvent } from "./useSocketEvent";
import { useStoredFirstPage } from "./useStoredFirstPage";

const storedPageSchema: z.ZodType<ChatPage> = z.object({
  messages: z.array(z.custom<ChatMessage>()),
  unreadCount: z.number(),
  nextCursor: z.number().nullable(),
});

export function findPlanner(trip: Trip): Trip["members"][number] | undefined {
  return trip.members.find(({ role }) => role === "planner");
}

/** Whom the user talks to: the planner or, for the planner, the trip's owner. */
export function findChatContact(trip: Trip): Trip["members"][number] | undefined {
  return trip.role === "planner" ? trip.members[0] : findPlanner(trip);
}

/** Whether the user can read the trip's chat or, as its owner, start one. */
export function canOpenChat(trip: Trip): boolean {
  return trip.role === "owner" || (trip.kind === "consultation" && trip.role !== "viewer");
}

/** The trip's messages and unread count, kept live. The newest page opens offline. */
export function useChat(trip: Trip) {
  useSocketEvent("chatMessage", (message) => message.tripId === trip.id && cacheMessage(message));
  useSocketEvent("chatRead", ({ tripId, sequence }) => cacheReadMarker(tripId, sequence));
  useSocketEvent("connect", () => refetchChat(trip.id));
  const options = createChatQuery(trip.id);
  const query = useInfiniteQuery({ ...options, enabled: trip.kind === "consultation" });
  useStoredFirstPage({
    tripId: trip.id,
    name: "plannerChat",
    schema: storedPageSchema,
    queryKey: options.queryKey,
    dataUpdatedAt: query.dataUpdatedAt,
  });
  return query;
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
