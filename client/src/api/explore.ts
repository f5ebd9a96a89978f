import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export type FeedFilters = Omit<
  NonNullable<paths["/explore"]["get"]["parameters"]["query"]>,
  "cursor"
>;
export type Feed = Schemas["Feed"];
export type PublicTripCard = Schemas["PublicTripCard"];
export type PublicTrip = Schemas["PublicTrip"];
export type Comment = Schemas["Comment"];
export type ContentReference = Schemas["ContentReference"];

export const exploreKeys = {
  all: ["explore"],
  feed: ["explore", "feed"],
  trip: (tripId: string) => ["explore", "trip", tripId],
  comments: (tripId: string) => ["explore", "comments", tripId],
} as const;

export function getFeedQuery(filters: FeedFilters) {
  return infiniteQueryOptions({
    queryKey: [...exploreKeys.feed, filters],
    queryFn: ({ pageParam }) =>
      sendRequest("get", "/explore", { query: { ...filters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getPublicTripQuery(tripId: string) {
  return queryOptions({
    queryKey: exploreKeys.trip(tripId),
    queryFn: () => sendRequest("get", "/explore/{tripId}", { path: { tripId } }),
    staleTime: 0,
  });
}

export function getCommentsQuery(tripId: string) {
  return infiniteQueryOptions({
    queryKey: exploreKeys.comments(tripId),
    queryFn: ({ pageParam }) =>
      sendRequest("get", "/trips/{tripId}/comments", {
        path: { tripId },
        query: { cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

export function getThreadQuery(tripId: string, commentId: string) {
  return queryOptions({
    queryKey: [...exploreKeys.comments(tripId), commentId],
    queryFn: () =>
      sendRequest("get", "/trips/{tripId}/comments/{commentId}", { path: { tripId, commentId } }),
    staleTime: 0,
  });
}

/** Refetches what is on screen, after a change that several lists show. */
export function refreshExplore(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: exploreKeys.all });
}

export function getPublicationPreview(tripId: string): Promise<Schemas["PublicationPreview"]> {
  return sendRequest("get", "/trips/{tripId}/publication", { path: { tripId } });
}

export function setVisibility(tripId: string, body: Schemas["VisibilityRequest"]): Promise<void> {
  return sendRequest("put", "/trips/{tripId}/visibility", { path: { tripId }, body });
}

export function setLike(tripId: string, isLiked: boolean): Promise<void> {
  const options = { path: { tripId } };
  return isLiked
    ? sendRequest("put", "/trips/{tripId}/like", options)
    : sendRequest("delete", "/trips/{tripId}/like", options);
}

export function copyPublicTrip(
  tripId: string,
  copy: Schemas["CopyPublicTripRequest"],
): Promise<Schemas["TripDetail"]> {
  return sendRequest("post", "/explore/{tripId}/copies", {
    path: { tripId },
    body: copy,
    headers: { "Idempotency-Key": `${copy.id}/${copy.startDate}` },
  });
}

export function createComment(tripId: string, body: Schemas["CommentRequest"]): Promise<Comment> {
  return sendRequest("post", "/trips/{tripId}/comments", { path: { tripId }, body });
}

export function deleteComment(tripId: string, commentId: string): Promise<void> {
  return sendRequest("delete", "/trips/{tripId}/comments/{commentId}", {
    path: { tripId, commentId },
  });
}
