import { sendRequest } from "./client";
import type { Schemas } from "./types";

export type ItineraryDraft = Schemas["ItineraryDraft"];
export type DraftDay = Schemas["DraftDay"];
export type DraftItem = Schemas["DraftItem"];
export type DraftPreferences = Pick<ItineraryDraft, "pace" | "interests">;
export type Exchange = Schemas["AssistantExchange"];
export type AssistantHistory = Schemas["AssistantHistory"];

export function requestDraft(body: Schemas["DraftRequest"]): Promise<ItineraryDraft> {
  return sendRequest("post", "/ai/itinerary", { body });
}

export function getDraft(callId: string): Promise<ItineraryDraft> {
  return sendRequest("get", "/ai/itinerary/{callId}", { path: { callId } });
}

export async function getLatestDraft(tripId: string): Promise<ItineraryDraft | null> {
  return (await sendRequest("get", "/trips/{tripId}/itinerary-draft", { path: { tripId } })).draft;
}

export function askQuestion(body: Schemas["AssistantQuestion"]): Promise<Exchange> {
  return sendRequest("post", "/chat", { body });
}

export function reportExchange(callId: string): Promise<void> {
  return sendRequest("post", "/chat/{callId}/report", { path: { callId } });
}

export function listExchanges(tripId: string, cursor?: string): Promise<AssistantHistory> {
  return sendRequest("get", "/trips/{tripId}/assistant-chat", {
    path: { tripId },
    query: { cursor },
  });
}

export async function clearExchanges(tripId: string): Promise<void> {
  await sendRequest("delete", "/trips/{tripId}/assistant-chat", { path: { tripId } });
}
