import type { PickedFile } from "../adapters/fileStore";
import { sendRequest } from "./client";
import { type RemoteFile, uploadFile } from "./files";
import type { Schemas } from "./types";

export type ChatMessage = Schemas["ChatMessage"];
export type ChatPage = Schemas["ChatPage"];
export type Consultation = Schemas["Consultation"];

export const MAX_MESSAGE_LENGTH = 2000;

export function requestPlanner(tripId: string): Promise<undefined> {
  return sendRequest("post", "/trips/{tripId}/planner", { path: { tripId } });
}

export function fetchPlannerInbox(cursor?: string): Promise<Schemas["PlannerInbox"]> {
  return sendRequest("get", "/planner/inbox", { query: { cursor } });
}

export function fetchChatPage(tripId: string, cursor?: number): Promise<ChatPage> {
  return sendRequest("get", "/trips/{tripId}/messages", { path: { tripId }, query: { cursor } });
}

export function postText(tripId: string, id: string, text: string): Promise<ChatMessage> {
  return sendRequest("post", "/trips/{tripId}/messages", { path: { tripId }, body: { id, text } });
}

export function postFile(
  tripId: string,
  id: string,
  file: PickedFile,
  options: { onProgress: (fraction: number) => void; signal: AbortSignal },
): Promise<ChatMessage> {
  return uploadFile(`/trips/${tripId}/messages`, file, { ...options, fields: { id } });
}

export function postReadMarker(tripId: string, sequence: number): Promise<undefined> {
  return sendRequest("post", "/trips/{tripId}/messages/read", {
    path: { tripId },
    body: { sequence },
  });
}

/** Null for a text message. Only a photo has a `thumbnail`. */
export function findMessageFiles(
  message: ChatMessage,
): { file: RemoteFile; thumbnail: RemoteFile | null } | null {
  const { attachment, attachmentUrl, thumbnailUrl } = message;
  if (!attachment || !attachmentUrl) return null;
  // A message id is unique only within its trip.
  const id = `${message.tripId}.${message.id}`;
  const thumbnail = { collection: "chatThumbnails", name: "photo.jpg", mediaType: "image/jpeg" };
  return {
    file: { ...attachment, id, url: attachmentUrl, collection: "chatFiles" },
    thumbnail: thumbnailUrl ? { ...thumbnail, id, url: thumbnailUrl } : null,
  };
}
