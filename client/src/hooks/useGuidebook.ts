import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useAdapters } from "../adapters";
import {
  deleteCopy,
  type GuidebookFile,
  listGuidebooks,
  listSavedCopies,
  requestGuidebook,
  saveCopy,
} from "../api/guidebooks";
import type { Language } from "../i18n/resources";
import { flushEdits, type Trip, tripsAtom } from "../sync";
import { accountDataAtom } from "../sync/atoms";
import { useAction } from "./useAction";
import { useFormat } from "./useFormat";
import { usePackGate } from "./usePacks";
import { useSocketEvent } from "./useSocketEvent";
import { useSyncStatus } from "./useSyncStatus";

const POLL_INTERVAL_MS = 2000;

export type GuidebookState = {
  /** `unknown` until the server or a saved copy has answered. */
  status: "unknown" | "locked" | "none" | "rendering" | "failed" | "outdated" | "ready";
  language: Language;
  /** While rendering or failed, the previous file. */
  file: GuidebookFile | null;
  isSaved: boolean;
  hasDownloadFailed: boolean;
  /** Of reading the status. */
  error: unknown;
  retry: () => unknown;
};

function useAccountId(): string {
  return useAtomValue(accountDataAtom).userId;
}

function useSavedCopies() {
  const userId = useAccountId();
  return useQuery({
    queryKey: ["savedGuidebooks", userId],
    queryFn: () => listSavedCopies(userId),
    staleTime: 0,
  });
}

/** Saves a new file on the phone. `chosenLanguage` defaults to one with a file, the app's first. */
export function useGuidebook(trip: Trip, chosenLanguage?: Language): GuidebookState {
  const { fileStore } = useAdapters();
  const userId = useAccountId();
  const appLanguage = useFormat().language;
  const { isUnlocked } = usePackGate("guidebook");
  const hasPendingEdits = useSyncStatus(trip.id).pendingCount > 0;
  const copies = useSavedCopies();
  const list = useQuery({
    queryKey: ["guidebooks", userId, trip.id],
    queryFn: () => listGuidebooks(trip.id),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === "pending") ? POLL_INTERVAL_MS : false,
    staleTime: 0,
  });
  useSocketEvent("guidebookChanged", ({ tripId }) => tripId === trip.id && list.refetch());

  const tripCopies = copies.data?.filter(({ tripId }) => tripId === trip.id) ?? [];
  const remoteList = list.data ?? [];
  const languages = [...tripCopies, ...remoteList].map(({ language }) => language);
  const defaultLanguage = languages.includes(appLanguage) ? appLanguage : languages[0];
  const language = chosenLanguage ?? defaultLanguage ?? appLanguage;
  const remote = remoteList.find((guidebook) => guidebook.language === language);
  const savedFile = tripCopies.find((copy) => copy.language === language)?.file;
  const newFile = copies.data && remote?.file?.id !== savedFile?.id ? remote?.file : null;

  const download = useQuery({
    queryKey: ["guidebookDownload", userId, newFile?.id],
    queryFn: newFile
      ? async () => {
          await saveCopy(fileStore, userId, { tripId: trip.id, language, file: newFile });
          await copies.refetch();
          return null;
        }
      : skipToken,
    staleTime: 0,
  });
  const file = (download.error ? savedFile : null) ?? remote?.file ?? savedFile ?? null;

  function getStatus(): GuidebookState["status"] {
    if (remote?.status === "pending") return "rendering";
    if (remote?.status === "failed") return "failed";
    if (file) return hasPendingEdits || file.tripVersion < trip.version ? "outdated" : "ready";
    if (!copies.data || !list.data) return "unknown";
    return isUnlocked ? "none" : "locked";
  }

  return {
    status: getStatus(),
    language,
    file,
    isSaved: file !== null && file.id === savedFile?.id,
    hasDownloadFailed: Boolean(download.error),
    error: list.isFetching ? null : list.error,
    retry: download.error ? download.refetch : list.refetch,
  };
}

export function useRequestGuidebook(tripId: string) {
  const queryClient = useQueryClient();
  const userId = useAccountId();
  return useAction(async (language: Language) => {
    await flushEdits();
    try {
      await requestGuidebook(tripId, language);
    } finally {
      // A request that timed out may still have started a render.
      await queryClient.invalidateQueries({ queryKey: ["guidebooks", userId, tripId] });
    }
  });
}

/** Mounted once. Deletes the saved copies of trips that the account no longer has. */
export function useGuidebookCleanup(): void {
  const { fileStore } = useAdapters();
  const userId = useAccountId();
  const tripIds = useAtomValue(tripsAtom).map(({ id }) => id);
  const copies = useSavedCopies();
  const orphans = copies.data?.filter(({ tripId }) => !tripIds.includes(tripId)) ?? [];
  useQuery({
    queryKey: ["guidebookCleanup", userId, orphans],
    enabled: orphans.length > 0,
    async queryFn() {
      await Promise.all(orphans.map((copy) => deleteCopy(fileStore, userId, copy)));
      await copies.refetch();
      return null;
    },
    staleTime: 0,
  });
}
