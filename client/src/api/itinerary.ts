import { sendRequest } from "./client";
import type { Schemas } from "./types";

export function fetchDayOptimization(
  tripId: string,
  date: string,
): Promise<Schemas["DayOptimization"]> {
  return sendRequest("get", "/trips/{tripId}/days/{date}/optimization", { path: { tripId, date } });
}
