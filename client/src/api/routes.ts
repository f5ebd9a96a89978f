import { queryOptions } from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { Schemas } from "./types";

export type Leg = Schemas["Leg"];
export type TravelMode = Leg["mode"];
export type Recommendation = Schemas["Recommendation"];
export type RecommendationRequest = Schemas["RecommendationRequest"];

export function getRecommendationQuery(body: RecommendationRequest) {
  return queryOptions({
    queryKey: ["routes", "recommendation", body],
    queryFn: ({ signal }) => sendRequest("post", "/recommend", { body, signal }),
  });
}

export function getRouteLegsQuery(body: Schemas["RouteRequest"]) {
  return queryOptions({
    queryKey: ["routes", "legs", body],
    queryFn: ({ signal }) => sendRequest("post", "/routes/legs", { body, signal }),
  });
}

export function fetchSuggestion(
  body: Schemas["SuggestionRequest"],
): Promise<Schemas["Suggestion"]> {
  return sendRequest("post", "/suggestions", { body });
}
