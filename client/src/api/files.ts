import { getDefaultStore } from "jotai";
import type { FileStore, PickedFile, StorePath } from "../adapters/fileStore";
import { userIdAtom } from "../state/session";
import { httpClient } from "./client";
import { ApiError } from "./errors";

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
const TRANSFER_TIMEOUT_MS = 180_000;

const runningDownloads = new Map<string, Promise<string>>();

/** A file on the server whose content never changes under its `id`. */
export type RemoteFile = {
  /** The path on the server. */
  url: string;
  /** Groups the saved copies, such as "tickets". */
  collection: string;
  id: string;
  name: string;
  mediaType: string;
};

type UploadOptions = {
  method?: "post" | "put";
  fields?: Record<string, string>;
  /** Receives the share that is sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

/** Sends `file` to a view that takes the server's `UploadForm`. */
export async function uploadFile<Result>(
  url: string,
  file: PickedFile,
  { method = "post", fields = {}, onProgress, signal }: UploadOptions = {},
): Promise<Result> {
  if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
    const message = `sizeBytes is ${file.sizeBytes}; the limit is ${MAX_UPLOAD_BYTES}.`;
    throw new ApiError(422, { code: "file_too_large", message });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, name: file.name })) {
    form.append(name, value);
  }
  form.append("file", file.formPart);
  const response = await httpClient.request<Result>({
    method,
    url,
    signal,
    data: form,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}

/** Where the signed-in account keeps `collection`. Signing out deletes it. */
export function getCollectionPath(collection: string): StorePath {
  return [...getAccountPath(getDefaultStore().get(userIdAtom) ?? "guest"), collection];
}

export function getAccountPath(userId: string): StorePath {
  return ["accounts", userId];
}

/** The local URI of `file`. It is downloaded once, and opens offline from then on. */
export function ensureSavedFile(fileStore: FileStore, file: RemoteFile): Promise<string> {
  const path = [...getCollectionPath(file.collection), file.id, file.name];
  const key = path.join("/");
  const download =
    runningDownloads.get(key) ??
    findOrDownloadFile(fileStore, file, path).finally(() => runningDownloads.delete(key));
  runningDownloads.set(key, download);
  return download;
}

async function findOrDownloadFile(
  fileStore: FileStore,
  file: RemoteFile,
  path: StorePath,
): Promise<string> {
  const savedUri = await fileStore.findFile(path);
  if (savedUri) return savedUri;
  const { data } = await httpClient.get<ArrayBuffer>(file.url, {
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return fileStore.saveFile(path, new Uint8Array(data), file.mediaType);
}

/** Deletes the saved copies of `collection` other than `keptIds`. */
export async function pruneSavedFiles(
  fileStore: FileStore,
  collection: string,
  keptIds: readonly string[],
): Promise<void> {
  const path = getCollectionPath(collection);
  const staleIds = (await fileStore.listDirectory(path)).filter((id) => !keptIds.includes(id));
  await Promise.all(staleIds.map((id) => fileStore.deleteDirectory([...path, id])));
}
