import { getDefaultStore } from "jotai";
import { citiesQuery } from "./api/catalog";
import { queryClient } from "./api/queryClient";
import { addSignOutListener } from "./api/session";
import { i18next } from "./i18n";
import { navigationRef } from "./navigation/navigationRef";
import { tokenAtom, userIdAtom } from "./state/session";
import { deleteAccountStorage, refreshAllTrips } from "./sync";
import { runInBackground, type SyncNotice } from "./sync/SyncEngine";
import { startSync, stopSync } from "./sync/session";
import { connectSocket, disconnectSocket } from "./sync/socket";
import { showToast } from "./ui";

const store = getDefaultStore();

/** Makes sync follow the account and the socket follow the token. Resolves with the cache shown. */
export async function startAccountSync(apiUrl: string): Promise<void> {
  // A cached trip holds city ids, so it needs the cached cities to read well offline.
  void queryClient.prefetchQuery(citiesQuery);
  addSignOutListener(deleteAccountStorage);
  store.sub(userIdAtom, followAccount);
  store.sub(tokenAtom, () => {
    followToken(apiUrl);
    if (store.get(tokenAtom)) runInBackground(refreshAllTrips());
  });
  await followAccount();
  followToken(apiUrl);
}

async function followAccount(): Promise<void> {
  const userId = store.get(userIdAtom);
  if (userId) await startSync(userId, showSyncNotice);
  else stopSync();
}

function followToken(apiUrl: string): void {
  const token = store.get(tokenAtom);
  if (token) connectSocket(apiUrl, token);
  else disconnectSocket();
}

function showSyncNotice(notice: SyncNotice): void {
  const { t } = i18next;
  if (notice.type === "conflict") {
    showToast({ message: t("sync.conflict") });
    return;
  }
  showToast({
    message: t(notice.error.status === 409 ? "sync.conflictRefusal" : "sync.refusal"),
    action: { label: t("sync.review"), onPress: () => navigationRef.navigate("NotSynced") },
  });
}
