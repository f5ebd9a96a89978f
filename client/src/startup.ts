import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { getDefaultStore } from "jotai";
import { AppState } from "react-native";
import { startAccountSync } from "./accountSync";
import type { Adapters } from "./adapters";
import { httpClient } from "./api/client";
import { getAccountPath } from "./api/files";
import { addSignOutListener, restoreSession } from "./api/session";
import { i18next, resolveLanguage } from "./i18n";
import { installSessionInterceptors } from "./navigation/interceptors";
import { deleteChatStorage } from "./state/chat";
import { draftAtom, EMPTY_DRAFT } from "./state/draft";
import { languagePreferenceAtom } from "./state/language";
import { restorePersistedAtoms } from "./state/persistedAtom";
import { deleteTripScopedValues } from "./state/tripScopedAtom";
import { fontSources } from "./ui";

/** Everything that precedes the first screen. It needs no network. */
export async function startApp(adapters: Adapters): Promise<void> {
  httpClient.defaults.baseURL = adapters.apiUrl;
  onlineManager.setEventListener(adapters.network.subscribe);
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => listener.remove();
  });
  await Promise.all([loadFonts(fontSources), restorePersistedAtoms()]);
  installSessionInterceptors(adapters.tokenStore);
  await restoreSession(adapters.tokenStore);
  addSignOutListener(deleteChatStorage);
  addSignOutListener(deleteTripScopedValues);
  addSignOutListener(() => getDefaultStore().set(draftAtom, EMPTY_DRAFT));
  addSignOutListener((userId) => adapters.fileStore.deleteDirectory(getAccountPath(userId)));
  await startAccountSync(adapters.apiUrl);
  applyLanguagePreference();
  getDefaultStore().sub(languagePreferenceAtom, applyLanguagePreference);
  // Android keeps the app running when the phone's language changes.
  focusManager.subscribe(applyLanguagePreference);
}

function applyLanguagePreference(): void {
  const language = resolveLanguage(getDefaultStore().get(languagePreferenceAtom));
  if (language !== i18next.language) void i18next.changeLanguage(language);
}
