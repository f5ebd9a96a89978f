import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { hasErrorStatus } from "../api/errors";
import { type Comment, getCommentsQuery, getThreadQuery } from "../api/explore";

export type Comments = ReturnType<typeof useComments>;

/** A trip's threads. The thread of `targetCommentId` comes first, whichever page it is on. */
export function useComments(tripId: string, isEnabled: boolean, targetCommentId?: string) {
  const list = useInfiniteQuery({ ...getCommentsQuery(tripId), enabled: isEnabled });
  const target = useQuery({
    ...getThreadQuery(tripId, targetCommentId ?? ""),
    enabled: isEnabled && targetCommentId !== undefined,
  });
  const targetThread = hasErrorStatus(target.error, 404) ? undefined : target.data;
  const otherThreads = list.data?.pages
    .flatMap((page) => page.threads)
    .filter((thread) => thread.id !== targetThread?.id);
  const targetComment: Comment | undefined = [
    targetThread?.comment ?? undefined,
    ...(targetThread?.replies ?? []),
  ].find((comment) => comment?.id === targetCommentId);
  const threads = targetThread ? [targetThread, ...(otherThreads ?? [])] : otherThreads;
  return { list, threads: hasErrorStatus(list.error, 404) ? undefined : threads, targetComment };
}
