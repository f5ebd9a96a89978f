import { useState } from "react";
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
  canUndo: boolean;
  editStops: (edit: (stops: Stop[]) => Stop[]) => void;
  /** Replaces the last edit without an undo step, unless its result is no longer `expected`. */
  amendStops: (expected: Stop[], stops: Stop[]) => void;
  setDays: (days: number) => void;
  undoEdit: () => void;
};

/** The edited route. While nothing is unsaved, it follows `savedStops`. */
export function useRouteDraft(savedStops: Stop[]): RouteDraft {
  const [draft, setDraft] = useState<Draft>({ baseStops: savedStops, history: [] });
  const changes = getChanges(draft);
  const isDirty = changes.days !== undefined || !areStopsEqual(changes.stops, draft.baseStops);
  const hasRemoteChange = !areStopsEqual(draft.baseStops, savedStops);
  if (!isDirty && hasRemoteChange) setDraft({ baseStops: savedStops, history: [] });

  return {
    baseStops: draft.baseStops,
    changes,
    isDirty,
    hasRemoteChange,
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
  };
}

function getChanges({ baseStops, history }: Draft): RouteChanges {
  return history.at(-1) ?? { stops: baseStops };
}

function appendChanges(draft: Draft, changes: Partial<RouteChanges>): Draft {
  return { ...draft, history: [...draft.history, { ...getChanges(draft), ...changes }] };
}
