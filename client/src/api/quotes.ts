import type { Quote, QuoteSource } from "../adapters/quoteSource";
import { sendRequest } from "./client";
import type { Schemas } from "./types";

type Results = "selection" | "totals" | "rates" | "totalNights";

export type ReadyQuote = Quote & { status: "ready" } & {
  [Key in Results]: NonNullable<Quote[Key]>;
};

export function isReadyQuote(quote: Quote | null | undefined): quote is ReadyQuote {
  return quote?.status === "ready";
}

export const serverQuoteSource: QuoteSource = {
  requestQuote: (tripId) => sendRequest("post", "/trips/{tripId}/quotes", { path: { tripId } }),
  getQuote: (tripId, quoteId) =>
    sendRequest("get", "/trips/{tripId}/quotes/{quoteId}", { path: { tripId, quoteId } }),
  listQuotes: (tripId, cursor) =>
    sendRequest("get", "/trips/{tripId}/quotes", { path: { tripId }, query: { cursor } }),
  changeSelection: (tripId, quoteId, body) =>
    sendRequest("patch", "/trips/{tripId}/quotes/{quoteId}/selection", {
      path: { tripId, quoteId },
      body,
    }),
};

export type EurailComparison = Schemas["EurailComparison"];

export function compareEurailPasses(
  tripId: string,
  body: Schemas["EurailRequest"],
): Promise<EurailComparison> {
  return sendRequest("post", "/trips/{tripId}/eurail-comparison", { path: { tripId }, body });
}
