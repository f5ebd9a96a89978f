import { sendRequest } from "./client";
import type { Schemas } from "./types";

export type TripDetail = Schemas["TripDetail"];
export type TripMember = Schemas["TripMember"];
export type TripStatus = TripDetail["status"];
export type ShareLink = Schemas["ShareLink"];
export type ShareLinkChanges = Schemas["ShareLinkChanges"];

export function copyTrip(tripId: string, copy: Schemas["CopyTripRequest"]): Promise<TripDetail> {
  return sendRequest("post", "/trips/{tripId}/copies", {
    path: { tripId },
    body: copy,
    headers: { "Idempotency-Key": `${copy.id}/${copy.startDate}` },
  });
}

export function getShareLink(tripId: string): Promise<ShareLink> {
  return sendRequest("post", "/trips/{tripId}/share", { path: { tripId } });
}

export function updateShareLink(tripId: string, changes: ShareLinkChanges): Promise<ShareLink> {
  return sendRequest("put", "/trips/{tripId}/share", { path: { tripId }, body: changes });
}

export function resetShareLink(tripId: string): Promise<void> {
  return sendRequest("delete", "/trips/{tripId}/share", { path: { tripId } });
}

export function joinTrip(token: string): Promise<TripDetail> {
  return sendRequest("post", "/share/{token}", { path: { token } });
}

export function removeMember(tripId: string, userId: string): Promise<void> {
  return sendRequest("delete", "/trips/{tripId}/members/{userId}", { path: { tripId, userId } });
}
