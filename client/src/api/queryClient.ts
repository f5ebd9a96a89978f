import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, type QueryKey, queryOptions } from "@tanstack/react-query";
import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows its state with Retry at once, instead of pausing or retrying unseen.
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true, staleTime: 30_000 },
    mutations: { networkMode: "always" },
  },
});

/** Stores each query under a key of its own, because Android limits the size of one value. */
const queryPersister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: "query",
  maxAge: Number.POSITIVE_INFINITY,
});

const OFFLINE_QUERY_STALE_TIME_MS = 60 * 60 * 1000;

/** A query for public data that rarely changes and must open offline. */
export function createOfflineQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>) {
  return queryOptions<Data>({
    queryKey,
    queryFn,
    persister: queryPersister.persisterFn,
    staleTime: OFFLINE_QUERY_STALE_TIME_MS,
  });
}
