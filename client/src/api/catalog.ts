import { sendRequest } from "./client";
import { createOfflineQuery, queryClient } from "./queryClient";
import type { Schemas } from "./types";

export type City = Schemas["CitySummary"];
export type CityDetail = Schemas["CityDetail"];
export type Region = Schemas["RegionSummary"];
export type Template = Schemas["TemplateSummary"];
export type Companions = Template["companions"];

export const citiesQuery = createOfflineQuery(["catalog", "cities"], () =>
  sendRequest("get", "/cities", {}),
);

export const templatesQuery = createOfflineQuery(["catalog", "templates"], () =>
  sendRequest("get", "/templates", {}),
);

export function getCityDetailQuery(cityId: string) {
  return createOfflineQuery(["catalog", "city", cityId], () =>
    sendRequest("get", "/cities/{cityId}", { path: { cityId } }),
  );
}

export const defaultPartiesQuery = createOfflineQuery(["catalog", "defaultParties"], () =>
  sendRequest("get", "/default-parties", {}),
);

export const photoCreditsQuery = createOfflineQuery(["catalog", "photos"], () =>
  sendRequest("get", "/photos", {}),
);

export async function getDefaultParty(companions: Companions): Promise<Schemas["Party"]> {
  return (await queryClient.ensureQueryData(defaultPartiesQuery))[companions];
}
