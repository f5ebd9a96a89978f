import { randomUUID } from "expo-crypto";
import type { PickedFile } from "../adapters/fileStore";
import type { Language } from "../i18n/resources";
import { httpClient, sendRequest } from "./client";
import { type RemoteFile, uploadFile } from "./files";
import type { Schemas } from "./types";

export const TICKET_COLLECTION = "tickets";

export type SegmentPath = { tripId: string; segmentId: string };

function getFileUrl({ tripId, segmentId }: SegmentPath, fileId: string): string {
  return `/trips/${tripId}/segments/${segmentId}/files/${fileId}`;
}

export function getRemoteTicketFile(path: SegmentPath, file: Schemas["TicketFile"]): RemoteFile {
  return { ...file, url: getFileUrl(path, file.id), collection: TICKET_COLLECTION };
}

export function uploadTicketFile(
  path: SegmentPath,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<Schemas["TicketFile"]> {
  return uploadFile(getFileUrl(path, randomUUID()), file, { method: "put", onProgress });
}

export function deleteTicketFile(path: SegmentPath, fileId: string): Promise<undefined> {
  return sendRequest("delete", "/trips/{tripId}/segments/{segmentId}/files/{fileId}", {
    path: { ...path, fileId },
  });
}

export async function fetchCalendar(tripId: string, language: Language): Promise<string> {
  const headers = { "Accept-Language": language };
  return (await httpClient.get<string>(`/trips/${tripId}/calendar.ics`, { headers })).data;
}
