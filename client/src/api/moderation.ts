import { queryOptions } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { type ContentReference, exploreKeys } from "./explore";
import type { Schemas } from "./types";

export type ReportReason = Schemas["ReportRequest"]["reason"];
export type ReportedContent = Schemas["ReportedContent"];

export const blocksQuery = queryOptions({
  queryKey: [...exploreKeys.all, "blocks"],
  queryFn: () => sendRequest("get", "/blocks", {}),
  staleTime: 0,
});

export const reportQueueQuery = queryOptions({
  queryKey: [...exploreKeys.all, "reports"],
  queryFn: () => sendRequest("get", "/reports", {}),
  staleTime: 0,
});

export function blockAuthor(body: ContentReference): Promise<void> {
  return sendRequest("post", "/blocks", { body });
}

export function unblockUser(userId: string): Promise<void> {
  return sendRequest("delete", "/blocks/{userId}", { path: { userId } });
}

export function reportContent(body: Schemas["ReportRequest"]): Promise<void> {
  return sendRequest("post", "/reports", { body });
}

export function resolveReports(body: Schemas["ResolutionRequest"]): Promise<void> {
  return sendRequest("post", "/reports/resolutions", { body });
}
