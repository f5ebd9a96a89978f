import { useMutation, useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters";
import { ensureSavedFile, type RemoteFile } from "../api/files";
import { showToast } from "../ui";
import { useErrorMessage } from "./useErrorMessage";

/** The local URI of `file`, as for an image. Mounting the hook downloads the file. */
export function useSavedFile(file: RemoteFile) {
  const { fileStore } = useAdapters();
  return useQuery({
    queryKey: ["savedFile", file.collection, file.id],
    queryFn: () => ensureSavedFile(fileStore, file),
    networkMode: "always",
    refetchOnReconnect: true,
  });
}

/** `mutate(file)` opens the saved copy, and downloads it first if there is none. */
export function useOpenFile() {
  const { fileStore } = useAdapters();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: async (file: RemoteFile) =>
      fileStore.openFile(await ensureSavedFile(fileStore, file), file),
    networkMode: "always",
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
}
