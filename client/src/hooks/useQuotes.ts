import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useAdapters } from "../adapters";
import type { Quote, QuoteSelectionChange } from "../adapters/quoteSource";
import { refreshUser } from "../api/account";
import { isReadyQuote } from "../api/quotes";
import { userIdAtom } from "../state/session";
import type { Trip } from "../sync";
import { createCollection } from "../sync/accountStorage";
import { useAction } from "./useAction";
import { useSocketEvent } from "./useSocketEvent";
import type { SyncedQuery } from "./useTrips";

const POLL_INTERVAL_MS = 1500;

const storedQuoteSchema = z.custom<Quote>((value) => isReadyQuote(value as Quote));

function useQuotesKey(tripId: string) {
  return ["quotes", useAtomValue(userIdAtom) ?? "", tripId] as const;
}

export function useQuoteHistory(tripId: string) {
  const { quoteSource } = useAdapters();
  return useInfiniteQuery({
    queryKey: [...useQuotesKey(tripId), "history"],
    queryFn: ({ pageParam }) => quoteSource.listQuotes(tripId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.quotes),
    staleTime: 0,
  });
}

/** The trip's last ready quote on this phone. `latestReady` replaces it. */
function useStoredQuote(tripId: string, latestReady: Quote | undefined) {
  const queryClient = useQueryClient();
  const quotesKey = useQuotesKey(tripId);
  const queryKey = ["stored", ...quotesKey];
  const collection = createCollection(quotesKey[1], "quotes", storedQuoteSchema);
  const storeQuote = useEffectEvent((quote: Quote) => {
    queryClient.setQueryData(queryKey, quote);
    void collection.write(tripId, quote);
  });
  useEffect(() => {
    if (latestReady) storeQuote(latestReady);
  }, [latestReady]);
  return useQuery({ queryKey, queryFn: () => collection.read(tripId), staleTime: Infinity });
}

/** The quote `quoteId`, or else the trip's newest; null if it has none. Offline, the stored one. */
export function useQuote(trip: Trip, quoteId?: string): SyncedQuery<Quote | null> {
  const { quoteSource } = useAdapters();
  const queryClient = useQueryClient();
  const quotesKey = useQuotesKey(trip.id);
  const history = useQuoteHistory(trip.id);
  const shownId = quoteId ?? history.data?.[0]?.id;
  const query = useQuery({
    queryKey: [...quotesKey, shownId],
    queryFn: shownId ? () => quoteSource.getQuote(trip.id, shownId) : skipToken,
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL_MS,
  });
  const isLatestReady = shownId === history.data?.find(({ status }) => status === "ready")?.id;
  const stored = useStoredQuote(
    trip.id,
    isLatestReady && isReadyQuote(query.data) ? query.data : undefined,
  );

  const refetch = () => queryClient.invalidateQueries({ queryKey: quotesKey });
  useSocketEvent("quoteChanged", ({ tripId }) => tripId === trip.id && refetch());
  useSocketEvent("tripChanged", ({ tripId }) => tripId === trip.id && refetch());

  const listedStatus = history.data?.find(({ id }) => id === shownId)?.status;
  const hasJustFinished =
    listedStatus === "pending" && query.data?.status !== "pending" && !!query.data;
  const refetchHistory = history.refetch;
  useEffect(() => {
    if (hasJustFinished) void refetchHistory();
  }, [hasJustFinished, refetchHistory]);

  const hasSpentFreeQuote = isReadyQuote(query.data) && query.data.isFree;
  useEffect(() => {
    if (hasSpentFreeQuote) void refreshUser();
  }, [hasSpentFreeQuote]);

  const canShowStored = stored.data && [undefined, stored.data.id].includes(shownId);
  const fallback = canShowStored ? stored.data : undefined;
  return {
    data: history.data?.length === 0 ? null : (query.data ?? fallback),
    error: query.error ?? history.error,
    isFetching: query.isFetching || history.isFetching || stored.isFetching,
    refetch,
  };
}

export function useRequestQuote(tripId: string) {
  const { quoteSource } = useAdapters();
  const queryClient = useQueryClient();
  const quotesKey = useQuotesKey(tripId);
  return useAction(async () => {
    try {
      const quote = await quoteSource.requestQuote(tripId);
      queryClient.setQueryData([...quotesKey, quote.id], quote);
    } finally {
      // A request that timed out may still have started a quote.
      await queryClient.invalidateQueries({ queryKey: quotesKey });
    }
  });
}

export function useChangeSelection({ tripId, id }: Quote) {
  const { quoteSource } = useAdapters();
  const queryClient = useQueryClient();
  const quotesKey = useQuotesKey(tripId);
  return useAction(async (change: QuoteSelectionChange) => {
    const quote = await quoteSource.changeSelection(tripId, id, change);
    await queryClient.cancelQueries({ queryKey: [...quotesKey, id] });
    queryClient.setQueryData([...quotesKey, id], quote);
    void queryClient.invalidateQueries({ queryKey: [...quotesKey, "history"] });
  });
}
