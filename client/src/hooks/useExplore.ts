import { useFocusEffect } from "@react-navigation/native";
import { type InfiniteData, type Query, useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  exploreKeys,
  type Feed,
  type FeedFilters,
  getFeedQuery,
  type PublicTripCard,
  refreshExplore,
  setLike,
} from "../api/explore";
import { queryClient } from "../api/queryClient";
import { useAction } from "./useAction";
import { runSignedIn } from "./useSignInGate";
import { useSocketEvent } from "./useSocketEvent";

export function useFeed(filters: FeedFilters) {
  // One of the user's own trips may be in the feed. It is refetched when the feed is next shown.
  useSocketEvent("tripChanged", () =>
    queryClient.invalidateQueries({ queryKey: exploreKeys.feed, refetchType: "none" }),
  );
  useFocusEffect(refetchInvalidatedFeed);
  return useInfiniteQuery({ ...getFeedQuery(filters), select: listUniqueTrips });
}

function refetchInvalidatedFeed(): void {
  void queryClient.refetchQueries(
    { queryKey: exploreKeys.feed, type: "active", predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Shows the change at once, and takes it back if the server refuses. A guest signs in first. */
export function useToggleLike(trip: PublicTripCard): () => void {
  const { t } = useTranslation();
  const like = useAction(async (isLiked: boolean) => {
    // A response that is on its way predates the like.
    const staleResponses = { queryKey: exploreKeys.all, predicate: isRefetching };
    const needsRefetch = queryClient.isFetching(staleResponses) > 0;
    await queryClient.cancelQueries(staleResponses);
    storeLike(trip.id, isLiked);
    try {
      await setLike(trip.id, isLiked);
    } catch (error) {
      storeLike(trip.id, !isLiked);
      throw error;
    } finally {
      if (needsRefetch) void refreshExplore();
    }
  });
  return () => {
    // Two calls in flight could reach the server in either order.
    if (like.isPending) return;
    runSignedIn(() => like.mutate(!trip.isLiked), { message: t("explore.signInToLike") });
  };
}

/** A trip whose like count drops between two pages is on both. */
function listUniqueTrips({ pages }: InfiniteData<Feed>): PublicTripCard[] {
  return [...new Map(pages.flatMap((page) => page.trips).map((trip) => [trip.id, trip])).values()];
}

function isRefetching({ state }: Query): boolean {
  return state.data !== undefined && state.fetchStatus === "fetching";
}

function storeLike(tripId: string, isLiked: boolean): void {
  function applyLike(trip: PublicTripCard): PublicTripCard {
    if (trip.id !== tripId || trip.isLiked === isLiked) return trip;
    return { ...trip, isLiked, likeCount: trip.likeCount + (isLiked ? 1 : -1) };
  }
  queryClient.setQueryData<PublicTripCard>(
    exploreKeys.trip(tripId),
    (trip) => trip && applyLike(trip),
  );
  queryClient.setQueriesData<InfiniteData<Feed>>(
    { queryKey: exploreKeys.feed },
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, trips: page.trips.map(applyLike) })),
      },
  );
}
