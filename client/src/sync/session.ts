import { focusManager, onlineManager } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { AccountStore } from "./AccountStore";
import { accountDataAtom, EMPTY_ACCOUNT_DATA, syncErrorAtom } from "./atoms";
import { runInBackground, SyncEngine, type SyncNotice } from "./SyncEngine";
import { subscribeToSocketEvent } from "./socket";

type SyncSession = { engine: Promise<SyncEngine>; controller: AbortController };

let session: SyncSession | null = null;

/** Shows the stored trips of `userId` and keeps them in sync. It resolves without a network. */
export async function startSync(
  userId: string,
  onNotice: (notice: SyncNotice) => void,
): Promise<void> {
  stopSync();
  const controller = new AbortController();
  session = { controller, engine: startEngine(userId, controller.signal, onNotice) };
  await session.engine;
}

/** Hides the account's trips and edits, and leaves them in storage. */
export function stopSync(): void {
  session?.controller.abort();
  session = null;
  getDefaultStore().set(accountDataAtom, EMPTY_ACCOUNT_DATA);
  getDefaultStore().set(syncErrorAtom, null);
}

export async function getSyncEngine(): Promise<SyncEngine> {
  if (!session) throw new Error("startSync has not been called: no account is signed in.");
  return session.engine;
}

async function startEngine(
  userId: string,
  signal: AbortSignal,
  onNotice: (notice: SyncNotice) => void,
): Promise<SyncEngine> {
  const store = new AccountStore(userId, signal);
  const engine = new SyncEngine(store, signal, onNotice);
  await store.restore();
  if (signal.aborted) return engine;

  const refreshAllTrips = () => runInBackground(engine.refreshAllTrips());
  const subscriptions = [
    onlineManager.subscribe((isOnline) => isOnline && refreshAllTrips()),
    focusManager.subscribe((isFocused) => isFocused && refreshAllTrips()),
    subscribeToSocketEvent("connect", refreshAllTrips),
    subscribeToSocketEvent("tripChanged", ({ tripId, version }) => {
      const cachedVersion = store.data.cachedTrips[tripId]?.version ?? 0;
      if (version > cachedVersion) runInBackground(engine.refreshTrip(tripId));
    }),
  ];
  for (const unsubscribe of subscriptions) signal.addEventListener("abort", unsubscribe);
  refreshAllTrips();
  return engine;
}
