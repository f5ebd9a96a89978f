import { type InfiniteData, type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo } from "react";
import type { ZodType } from "zod";
import { userIdAtom } from "../state/session";
import { createTripCollection } from "../sync/accountStorage";

type Options<Page> = {
  tripId: string;
  /** Unique among what is stored for a trip. */
  name: string;
  schema: ZodType<Page>;
  /** It includes the user's id, so that no page is stored under another account. */
  queryKey: QueryKey;
  dataUpdatedAt: number;
};

/** Keeps an infinite query's first page on the phone, and shows it until the server answers. */
export function useStoredFirstPage<Page>(options: Options<Page>): void {
  const { tripId, name, schema, queryKey, dataUpdatedAt } = options;
  const queryClient = useQueryClient();
  const userId = useAtomValue(userIdAtom);
  const collection = useMemo(
    () => userId && createTripCollection(userId, tripId, schema),
    [userId, tripId, schema],
  );

  const restorePage = useEffectEvent(async () => {
    const page = collection && (await collection.read(name));
    if (!page || queryClient.getQueryData(queryKey)) return;
    // `updatedAt: 0` makes it stale, and tells it from a page that the server sent.
    const data: InfiniteData<Page> = { pages: [page], pageParams: [undefined] };
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  });
  const storePage = useEffectEvent(async () => {
    const page = queryClient.getQueryData<InfiniteData<Page>>(queryKey)?.pages[0];
    if (collection && page) await collection.write(name, page);
  });

  // A storage failure costs only the offline copy.
  useEffect(() => {
    if (collection) restorePage().catch(() => undefined);
  }, [collection]);
  useEffect(() => {
    if (dataUpdatedAt > 0) storePage().catch(() => undefined);
  }, [dataUpdatedAt]);
}
