import type { Schemas } from "../api/types";

export type Quote = Schemas["Quote"];
export type QuoteSelectionChange = Schemas["QuoteSelectionChange"];

export type QuoteSource = {
  /** Resolves with a pending quote, which `getQuote` follows to ready or failed. */
  requestQuote: (tripId: string) => Promise<Quote>;
  getQuote: (tripId: string, quoteId: string) => Promise<Quote>;
  /** Newest first. */
  listQuotes: (tripId: string, cursor?: string) => Promise<Schemas["QuoteList"]>;
  changeSelection: (
    tripId: string,
    quoteId: string,
    change: QuoteSelectionChange,
  ) => Promise<Quote>;
};
