import { randomUUID } from "expo-crypto";
import { getDefaultStore } from "jotai";
import type { TripDetail } from "../api/trips";
import { type Collection, createCollection, deleteTripCollection } from "./accountStorage";
import { type AccountData, accountDataAtom, EMPTY_ACCOUNT_DATA } from "./atoms";
import { type Edit, editSchema } from "./edit";
import { cachedTripSchema } from "./trip";

/** One account's cached trips and edits. Each change is persisted before the screen shows it. */
export class AccountStore {
  data: AccountData;
  private readonly trips: Collection<TripDetail>;
  private readonly edits: Collection<Edit>;
  private lastSequence = 0;

  /** Once `signal` aborts, the store changes neither the storage nor the screen. */
  constructor(
    private readonly userId: string,
    private readonly signal: AbortSignal,
  ) {
    this.data = { ...EMPTY_ACCOUNT_DATA, userId };
    this.trips = createCollection(userId, "trips", cachedTripSchema);
    this.edits = createCollection(userId, "edits", editSchema);
  }

  async restore(): Promise<void> {
    const [trips, edits] = await Promise.all([this.trips.readAll(), this.edits.readAll()]);
    this.lastSequence = Math.max(0, ...edits.map((edit) => edit.sequence));
    this.publish({ cachedTrips: Object.fromEntries(trips.map((trip) => [trip.id, trip])), edits });
  }

  async saveTrip(trip: TripDetail): Promise<void> {
    if (trip.version < (this.data.cachedTrips[trip.id]?.version ?? 0)) return;
    await this.persist(() => this.trips.write(trip.id, trip));
    this.publish({ cachedTrips: { ...this.data.cachedTrips, [trip.id]: trip } });
  }

  async removeTrip(tripId: string): Promise<void> {
    await this.persist(() => deleteTripCollection(this.userId, tripId));
    await this.persist(() => this.trips.remove(tripId));
    const { [tripId]: _removed, ...cachedTrips } = this.data.cachedTrips;
    this.publish({ cachedTrips });
  }

  /** Queues the edit last. It replaces a stored edit that has the same `id`. */
  appendEdit(
    edit: Pick<Edit, "tripId" | "kind" | "payload">,
    id = randomUUID(),
    idempotencyKey = randomUUID(),
  ): Promise<void> {
    const sequence = ++this.lastSequence;
    return this.saveEdit({ ...edit, id, sequence, idempotencyKey, refusalCode: null });
  }

  async saveEdit(edit: Edit): Promise<void> {
    await this.persist(() => this.edits.write(edit.id, edit));
    this.publish({ edits: [...this.data.edits.filter(({ id }) => id !== edit.id), edit] });
  }

  async removeEdit(editId: string): Promise<void> {
    await this.persist(() => this.edits.remove(editId));
    this.publish({ edits: this.data.edits.filter(({ id }) => id !== editId) });
  }

  private async persist(write: () => Promise<void>): Promise<void> {
    if (this.signal.aborted) throw new Error(`Account ${this.data.userId} is signed out.`);
    await write();
  }

  private publish(changes: Partial<AccountData>): void {
    changes.edits?.sort((first, second) => first.sequence - second.sequence);
    this.data = { ...this.data, ...changes };
    if (!this.signal.aborted) getDefaultStore().set(accountDataAtom, this.data);
  }
}
