import { useStore } from "jotai";
import { useEffect, useState } from "react";
import { type StudioDraft, studioDraftAtom } from "../../state/studioDrafts";
import type { Trip } from "../../sync";
import { areStopsEqual, type Stop } from "./stopEdits";

/** `days` is set only once the user has extended the trip. */
export type RouteChanges = { stops: Stop[]; days?: number };

/** `baseStops` is the saved route before the first edit, and `history` the route after each edit. */
type Draft = { baseStops: Stop[]; history: RouteChanges[] };

export type RouteDraft = {
  baseStops: Stop[];
  changes: RouteChanges;
  isDirty: boolean;
  /** True if the saved route has changed since `baseStops`. */
  hasRemoteChange: boolean;
  /** True while the edits are those of an earlier launch, with none added. */
  isRestored: boolean;
  canUndo: boolean;
  editStops: (edit: (stops: Stop[]) => Stop[]) => void;
  /** Replaces the last edit without an undo step, unless its result is no longer `expected`. */
  amendStops: (expected: Stop[], stops: Stop[]) => void;
  setDays: (days: number) => void;
  undoEdit: () => void;
  deleteStoredDraft: () => Promise<void>;
};

/** The edited route, which outlasts a restart. While nothing is unsaved, it follows `trip`. */
export function useRouteDraft(trip: Trip): RouteDraft {
  const store = useStore();
  const savedStops = trip.stops;
  const [initialDraft] = useState(() => restoreDraft(trip, store.get(studioDraftAtom)(trip.id)));
  const [draft, setDraft] = useState(initialDraft);
  const changes = getChanges(draft);
  const isDirty = changes.days !== undefined || !areStopsEqual(changes.stops, draft.baseStops);
  const hasRemoteChange = !areStopsEqual(draft.baseStops, savedStops);
  if (!isDirty && hasRemoteChange) setDraft({ baseStops: savedStops, history: [] });

  useEffect(() => {
    const storedDraft = isDirty ? { baseStops: draft.baseStops, ...getChanges(draft) } : undefined;
    void store.set(studioDraftAtom, trip.id, storedDraft);
  }, [store, trip.id, draft, isDirty]);

  return {
    baseStops: draft.baseStops,
    changes,
    isDirty,
    hasRemoteChange,
    isRestored: isDirty && draft === initialDraft,
    canUndo: draft.history.length > 0,
    editStops: (edit) =>
      setDraft((current) => appendChanges(current, { stops: edit(getChanges(current).stops) })),
    amendStops: (expected, stops) =>
      setDraft((current) => {
        const last = current.history.at(-1);
        if (!last || !areStopsEqual(last.stops, expected)) return current;
        return { ...current, history: [...current.history.slice(0, -1), { ...last, stops }] };
      }),
    setDays: (days) => setDraft((current) => appendChanges(current, { days })),
    undoEdit: () => setDraft((current) => ({ ...current, history: current.history.slice(0, -1) })),
    deleteStoredDraft: () => store.set(studioDraftAtom, trip.id, undefined),
  };
}

/** The stored edits become one undo step. */
function restoreDraft(trip: Trip, stored: StudioDraft | undefined): Draft {
  if (!stored) return { baseStops: trip.stops, history: [] };
  const { baseStops, stops, days = 0 } = stored;
  // The trip may have been lengthened elsewhere since, and the draft must not shorten it.
  return { baseStops, history: [days > trip.days ? { stops, days } : { stops }] };
}

function getChanges({ baseStops, history }: Draft): RouteChanges {
  return history.at(-1) ?? { stops: baseStops };
}

function appendChanges(draft: Draft, changes: Partial<RouteChanges>): Draft {
  return { ...draft, history: [...draft.history, { ...getChanges(draft), ...changes }] };
}
