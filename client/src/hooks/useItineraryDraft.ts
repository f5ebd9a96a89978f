import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { type DraftPreferences, getDraft, getLatestDraft, requestDraft } from "../api/assistant";
import { ApiError } from "../api/errors";
import { userIdAtom } from "../state/session";
import { flushEdits } from "../sync";
import { useFormat } from "./useFormat";
import { useSocketEvent } from "./useSocketEvent";

const POLL_INTERVAL_MS = 1000;
const draftFailedError = new ApiError(null, { code: "draft_failed", message: "The draft failed." });

export type DraftRequest = DraftPreferences & { date?: string; baseDraftId?: string };

/** The user's newest draft of a trip, and the request for the next one. */
export function useItineraryDraft(tripId: string, onReady: () => void) {
  const { language } = useFormat();
  const queryClient = useQueryClient();
  const queryKey = ["itineraryDraft", useAtomValue(userIdAtom), tripId];
  const latest = useQuery({ queryKey, queryFn: () => getLatestDraft(tripId), staleTime: 0 });

  const mutation = useMutation({
    async mutationFn(request: DraftRequest) {
      await flushEdits();
      return requestDraft({ ...request, tripId, language });
    },
  });
  const callId = mutation.data?.id;
  const call = useQuery({
    queryKey: ["aiCall", callId],
    queryFn: callId ? () => getDraft(callId) : skipToken,
    refetchInterval: ({ state }) =>
      state.status === "success" && state.data?.status === "pending" && POLL_INTERVAL_MS,
  });
  useSocketEvent("aiCallFinished", (event) => event.callId === callId && call.refetch());

  const readyDraft = call.data?.status === "ready" ? call.data : undefined;
  const showDraft = useEffectEvent(async () => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, readyDraft);
    onReady();
    mutation.reset();
  });
  useEffect(() => {
    if (readyDraft) void showDraft();
  }, [readyDraft]);

  const error =
    mutation.error ?? call.error ?? (call.data?.status === "failed" && draftFailedError);
  return {
    latest,
    /** What is being drafted, or what failed. */
    request: mutation.variables,
    error: error || null,
    send: (request: DraftRequest) => mutation.mutate(request),
    dismiss: mutation.reset,
  };
}
