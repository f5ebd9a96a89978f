import { sendRequest } from "./client";
import { createOfflineQuery } from "./queryClient";
import type { Schemas } from "./types";

export type LegalDocumentId = keyof Schemas["LegalDocuments"];

export const legalQuery = createOfflineQuery(["catalog", "legal"], () =>
  sendRequest("get", "/legal", {}),
);
