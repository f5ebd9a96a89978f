import { z } from "zod";
import type { FileStore } from "../adapters/fileStore";
import type { Language } from "../i18n/resources";
import { createCollection } from "../sync/accountStorage";
import { sendRequest } from "./client";
import { ensureSavedFile, getCollectionPath, type RemoteFile } from "./files";
import type { Schemas } from "./types";

const COLLECTION_NAME = "guidebooks";

export type Guidebook = Schemas["Guidebook"];
export type GuidebookFile = Schemas["GuidebookFile"];

const savedCopySchema = z.object({
  tripId: z.string(),
  language: z.enum(["en", "ko"]),
  file: z.object({
    id: z.string(),
    name: z.string(),
    tripVersion: z.number(),
    renderedAt: z.string(),
    pageCount: z.number(),
    sizeBytes: z.number(),
  }),
});

/** Describes a PDF on this phone. A field added later needs a default. */
export type SavedCopy = z.infer<typeof savedCopySchema>;

export async function listGuidebooks(tripId: string): Promise<Guidebook[]> {
  return (await sendRequest("get", "/trips/{tripId}/guidebooks", { path: { tripId } })).guidebooks;
}

export function requestGuidebook(tripId: string, language: Language): Promise<Guidebook> {
  return sendRequest("post", "/trips/{tripId}/guidebooks", {
    path: { tripId },
    query: { language },
  });
}

export function getRemoteGuidebookFile(tripId: string, { id, name }: GuidebookFile): RemoteFile {
  const url = `/trips/${tripId}/guidebooks/${id}`;
  return { url, collection: COLLECTION_NAME, id, name, mediaType: "application/pdf" };
}

export function listSavedCopies(userId: string): Promise<SavedCopy[]> {
  return getCopies(userId).readAll();
}

/** The copy that `copy` replaces is deleted last, so that a failed download loses nothing. */
export async function saveCopy(
  fileStore: FileStore,
  userId: string,
  copy: SavedCopy,
): Promise<void> {
  await ensureSavedFile(fileStore, getRemoteGuidebookFile(copy.tripId, copy.file));
  const previous = await getCopies(userId).read(getCopyKey(copy));
  await getCopies(userId).write(getCopyKey(copy), copy);
  if (previous && previous.file.id !== copy.file.id) await deleteFile(fileStore, previous);
}

export async function deleteCopy(
  fileStore: FileStore,
  userId: string,
  copy: SavedCopy,
): Promise<void> {
  await getCopies(userId).remove(getCopyKey(copy));
  await deleteFile(fileStore, copy);
}

function deleteFile(fileStore: FileStore, { file }: SavedCopy): Promise<void> {
  return fileStore.deleteDirectory([...getCollectionPath(COLLECTION_NAME), file.id]);
}

function getCopies(userId: string) {
  return createCollection(userId, COLLECTION_NAME, savedCopySchema);
}

function getCopyKey({ tripId, language }: SavedCopy): string {
  return `${tripId}/${language}`;
}
