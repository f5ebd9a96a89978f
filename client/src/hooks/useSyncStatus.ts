import { useAtomValue } from "jotai";
import { accountDataAtom, pendingEditsAtom, refusedEditsAtom, syncErrorAtom } from "../sync/atoms";
import { useIsOnline } from "./useIsOnline";

export type SyncStatus = {
  /** `waiting` is a queue that cannot be sent now; `notSynced` means that an edit was refused. */
  state: "saved" | "saving" | "waiting" | "notSynced";
  pendingCount: number;
  refusedCount: number;
};

/** The state of the edits of `tripId`, or without it, of the whole account. */
export function useSyncStatus(tripId?: string): SyncStatus {
  const isOnline = useIsOnline();
  const hasFailed = useAtomValue(syncErrorAtom) !== null;
  const isCounted = (edit: { tripId: string }) => !tripId || edit.tripId === tripId;
  const pendingCount = useAtomValue(pendingEditsAtom).filter(isCounted).length;
  const refusedCount = useAtomValue(refusedEditsAtom).filter(isCounted).length;
  const counts = { pendingCount, refusedCount };
  if (refusedCount > 0) return { ...counts, state: "notSynced" };
  if (pendingCount === 0) return { ...counts, state: "saved" };
  return { ...counts, state: isOnline && !hasFailed ? "saving" : "waiting" };
}

/** Whether edits of `tripId` wait for a connection or a retry, and are not just being sent. */
export function useIsQueueWaiting(tripId: string): boolean {
  const isOnline = useIsOnline();
  const { state, pendingCount } = useSyncStatus(tripId);
  return state === "waiting" || (!isOnline && pendingCount > 0);
}

/** The edits that exist only on this phone, waiting or refused. */
export function useUnsyncedCount(): number {
  return useAtomValue(accountDataAtom).edits.length;
}
