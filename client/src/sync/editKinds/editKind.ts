import type { ZodType } from "zod";
import type { Trip } from "../trip";

export type EditRequest = {
  tripId: string;
  /** Spread into `sendRequest`'s options: the Idempotency-Key and the abort signal. */
  options: { headers: Record<string, string>; signal: AbortSignal };
};

export type EditKind<Payload> = {
  /** Parses a stored payload. Give a new field a default, so that queued edits survive an update. */
  schema: ZodType<Payload>;
  send: (payload: Payload, request: EditRequest) => Promise<{ hasConflict?: boolean } | undefined>;
  /** Shows the edit. It must be idempotent, because the server's copy may already hold the edit. */
  apply: (
    trip: Trip | undefined,
    payload: Payload,
    context: { tripId: string; userId: string },
  ) => Trip | undefined;
  /** What the user wrote, for the "Not synced" list. */
  getText: (payload: Payload) => string;
};

export function defineEditKind<Payload>(kind: EditKind<Payload>): EditKind<Payload> {
  return kind;
}

/** The fields of `value` that differ from `snapshot`, so that companions' changes still show. */
export function getChangedFields<Value extends object>(
  snapshot: Value,
  value: Value,
): Partial<Value> {
  const entries = Object.entries(value).filter(
    ([name, field]) => JSON.stringify(field) !== JSON.stringify(snapshot[name as keyof Value]),
  );
  return Object.fromEntries(entries) as Partial<Value>;
}
