import { queryOptions } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { createOfflineQuery } from "./queryClient";
import type { Schemas } from "./types";

export type CityShare = Schemas["CityShare"];

export function fetchInsertion(body: Schemas["InsertionRequest"]): Promise<Schemas["Insertion"]> {
  return sendRequest("post", "/routes/insertion", { body });
}

export function getOptimizationQuery(body: Schemas["OptimizationRequest"]) {
  return queryOptions({
    queryKey: ["routes", "optimization", body],
    queryFn: ({ signal }) => sendRequest("post", "/routes/optimization", { body, signal }),
  });
}

export function getCityPopularityQuery(cityId: string) {
  return createOfflineQuery(["popularity", "city", cityId], () =>
    sendRequest("get", "/cities/{cityId}/popularity", { path: { cityId } }),
  );
}

export const popularCitiesQuery = createOfflineQuery(["popularity", "cities"], () =>
  sendRequest("get", "/popular-cities", {}),
);
