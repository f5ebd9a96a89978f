import { type InfiniteData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { z } from "zod";
import {
  type AssistantHistory,
  askQuestion,
  clearExchanges,
  type Exchange,
  listExchanges,
} from "../api/assistant";
import { userIdAtom } from "../state/session";
import { flushEdits } from "../sync";
import { useAction } from "./useAction";
import { useSocketEvent } from "./useSocketEvent";
import { useStoredFirstPage } from "./useStoredFirstPage";

const POLL_INTERVAL_MS = 1500;

const storedPageSchema: z.ZodType<AssistantHistory> = z.object({
  exchanges: z.array(z.custom<Exchange>()),
  nextCursor: z.string().nullable(),
});

export type Question = Pick<Exchange, "id" | "text">;

function prependExchange(history: InfiniteData<AssistantHistory>, exchange: Exchange) {
  const pages = history.pages.map((page, index) => {
    const others = page.exchanges.filter(({ id }) => id !== exchange.id);
    return { ...page, exchanges: index === 0 ? [exchange, ...others] : others };
  });
  return { ...history, pages };
}

/** The user's own conversation about a trip, newest first. The newest page opens offline. */
export function useAssistantChat(tripId: string) {
  const queryClient = useQueryClient();
  const queryKey = ["assistantChat", useAtomValue(userIdAtom), tripId];
  const refresh = () => queryClient.invalidateQueries({ queryKey });
  const history = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listExchanges(tripId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.exchanges),
    refetchInterval: ({ state }) =>
      !!state.data?.pages[0]?.exchanges.some(({ status }) => status === "pending") &&
      POLL_INTERVAL_MS,
  });
  useStoredFirstPage({
    tripId,
    name: "assistantChat",
    schema: storedPageSchema,
    queryKey,
    dataUpdatedAt: history.dataUpdatedAt,
  });
  useSocketEvent("aiCallFinished", (event) => event.tripId === tripId && refresh());

  const send = useAction(async (question: Question) => {
    await flushEdits();
    const exchange = await askQuestion({ ...question, tripId });
    queryClient.setQueryData<InfiniteData<AssistantHistory>>(
      queryKey,
      (data) => data && prependExchange(data, exchange),
    );
    // The reply may have been announced before this response arrived.
    void refresh();
  });
  const clear = useAction(async () => {
    await clearExchanges(tripId);
    await refresh();
  });
  return { history, send, clear };
}
