import { getDefaultStore } from "jotai";
import { ZodError } from "zod";
import { sendRequest } from "../api/client";
import { ApiError, hasErrorCode } from "../api/errors";
import type { AccountStore } from "./AccountStore";
import { syncErrorAtom } from "./atoms";
import { type Edit, getEditKind } from "./edit";
import { cachedTripSchema } from "./trip";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];
const MAX_INTERNAL_ERROR_COUNT = 5;
/** The most edits of one trip that are sent between two fetches of it. */
const MAX_BATCH_SIZE = 20;

/** The API's 500: a fault that an edit may cause on every attempt. An outage has another code. */
export const INTERNAL_ERROR_CODE = "internal_server_error";

/** `conflict`: the edit was applied over a companion's. `refusal`: it is now "Not synced". */
export type SyncNotice = { type: "conflict" } | { type: "refusal"; error: ApiError };

type Answer = { edit: Edit; refusal?: ApiError; hasConflict?: boolean };

/** Sends the queued edits and refreshes the cache, one request at a time, so none can race. */
export class SyncEngine {
  private readonly staleTripIds = new Set<string>();
  /** The trips whose last fetch failed for a reason of their own, by id. */
  private readonly tripErrors = new Map<string, unknown>();
  private internalErrorCount = 0;
  private isListStale = false;
  private currentRun: Promise<void> | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly store: AccountStore,
    private readonly signal: AbortSignal,
    private readonly onNotice: (notice: SyncNotice) => void,
  ) {
    signal.addEventListener("abort", () => clearTimeout(this.retryTimeout));
  }

  /** Resolves when nothing is left to do. After a rejection, it retries by itself. */
  sync(): Promise<void> {
    if (!this.currentRun && this.findNextTask()) this.currentRun = this.runTasks();
    return this.currentRun ?? Promise.resolve();
  }

  /** If a trip cannot be fetched, it rejects once the others are stored. */
  async refreshAllTrips(): Promise<void> {
    this.isListStale = true;
    await this.sync();
    const [error] = this.tripErrors.values();
    if (error) throw error;
  }

  async refreshTrip(tripId: string): Promise<void> {
    this.staleTripIds.add(tripId);
    await this.sync();
    if (this.tripErrors.has(tripId)) throw this.tripErrors.get(tripId);
  }

  private findNextTask(): (() => Promise<void>) | null {
    if (this.signal.aborted) return null;
    const [edit] = this.listPendingEdits();
    if (edit) return () => this.syncEdits(edit);
    if (this.isListStale) return () => this.fetchTripList();
    const [tripId] = this.staleTripIds;
    return tripId ? () => this.syncTrip(tripId) : null;
  }

  private async runTasks(): Promise<void> {
    clearTimeout(this.retryTimeout);
    try {
      for (let task = this.findNextTask(); task; task = this.findNextTask()) await task();
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      getDefaultStore().set(syncErrorAtom, null);
      if (this.tripErrors.size > 0 && !this.signal.aborted) this.scheduleRefresh();
    } catch (error) {
      if (!this.signal.aborted) this.scheduleRetry(error);
      throw error;
    } finally {
      this.currentRun = null;
    }
  }

  private scheduleRetry(error: unknown): void {
    getDefaultStore().set(syncErrorAtom, error);
    this.retryTimeout = setTimeout(() => runInBackground(this.sync()), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private scheduleRefresh(): void {
    const refreshTrips = () => runInBackground(this.refreshAllTrips());
    this.retryTimeout = setTimeout(refreshTrips, MAX_RETRY_DELAY_MS);
  }

  /** A trip with an internal error is skipped, so that the others are still fetched. */
  private async syncTrip(tripId: string): Promise<void> {
    try {
      await this.fetchTrip(tripId);
    } catch (error) {
      if (!isInternalError(error)) throw error;
      this.staleTripIds.delete(tripId);
      this.tripErrors.set(tripId, error);
    }
  }

  /** An edit that the server keeps failing on becomes "Not synced", so that the queue continues. */
  private async syncEdits(firstEdit: Edit): Promise<void> {
    try {
      const answers = await this.sendBatch(firstEdit);
      // The trip is stored before its edits leave the queue, so a crash in between only replays.
      await this.fetchTrip(firstEdit.tripId);
      await this.dequeueEdits(answers);
    } catch (error) {
      if (!isInternalError(error) || ++this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT) {
        throw error;
      }
      const body = { code: INTERNAL_ERROR_CODE, message: error.message };
      await this.refuseEdit(firstEdit, new ApiError(500, body));
    }
    this.internalErrorCount = 0;
  }

  /** Sends `firstEdit` and the edits of the same trip that directly follow it. */
  private async sendBatch(firstEdit: Edit): Promise<Answer[]> {
    const laterEdits = this.listPendingEdits().slice(1, MAX_BATCH_SIZE);
    const answers = [await this.sendEdit(firstEdit)];
    for (const edit of laterEdits) {
      if (edit.tripId !== firstEdit.tripId) break;
      // If the batch were replayed after a deletion, its earlier edits would get a 404.
      if (edit.kind === "deleteTrip") break;
      // An edit without an answer starts the next batch, which handles its error.
      const answer = await this.sendEdit(edit).catch(() => null);
      if (!answer) break;
      answers.push(answer);
    }
    return answers;
  }

  private async sendEdit(edit: Edit): Promise<Answer> {
    const options = { headers: { "Idempotency-Key": edit.idempotencyKey }, signal: this.signal };
    const context = { tripId: edit.tripId, options };
    try {
      const outcome = await getEditKind(edit.kind).send(edit.payload, context);
      return { edit, hasConflict: outcome?.hasConflict };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return { edit, refusal: error };
    }
  }

  private async dequeueEdits(answers: Answer[]): Promise<void> {
    for (const { edit, refusal } of answers) {
      await (refusal ? this.refuseEdit(edit, refusal) : this.store.removeEdit(edit.id));
    }
    if (answers.some(({ hasConflict }) => hasConflict)) this.onNotice({ type: "conflict" });
  }

  private listPendingEdits(): Edit[] {
    return this.store.data.edits.filter(({ refusalCode }) => !refusalCode);
  }

  private async refuseEdit(edit: Edit, error: ApiError): Promise<void> {
    await this.store.saveEdit({ ...edit, refusalCode: error.code });
    this.onNotice({ type: "refusal", error });
  }

  private async fetchTripList(): Promise<void> {
    this.isListStale = false;
    try {
      const { trips } = await sendRequest("get", "/trips", { signal: this.signal });
      const { cachedTrips } = this.store.data;
      this.tripErrors.clear();
      for (const { id, version } of trips) {
        if (cachedTrips[id]?.version !== version) this.staleTripIds.add(id);
      }
      for (const tripId of Object.keys(cachedTrips)) {
        if (!trips.some(({ id }) => id === tripId)) await this.store.removeTrip(tripId);
      }
    } catch (error) {
      this.isListStale = true;
      throw error;
    }
  }

  private async fetchTrip(tripId: string): Promise<void> {
    this.staleTripIds.delete(tripId);
    this.tripErrors.delete(tripId);
    try {
      const options = { path: { tripId }, signal: this.signal };
      const trip = await sendRequest("get", "/trips/{tripId}", options);
      await this.store.saveTrip(cachedTripSchema.parse(trip));
    } catch (error) {
      if (hasErrorCode(error, "trip_not_found")) return this.store.removeTrip(tripId);
      if (!isRefusal(error)) this.staleTripIds.add(tripId);
      throw error;
    }
  }
}

/** For a sync that nobody awaits: its error is in `syncErrorAtom`, and the engine retries. */
export function runInBackground(run: Promise<void>): void {
  run.catch(() => {});
}

/** A 500, or a trip that does not parse. Either can recur on every attempt. */
function isInternalError(error: unknown): error is Error {
  return hasErrorCode(error, INTERNAL_ERROR_CODE) || error instanceof ZodError;
}

function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);
}
