import { type ComponentType, createContext, useContext } from "react";
import type { Billing } from "./billing";
import type { FileSharer } from "./fileSharer";
import type { FileStore } from "./fileStore";
import type { Locator } from "./locator";
import type { MapViewProps } from "./map";
import type { Network } from "./network";
import type { Notifier } from "./notifier";
import type { QuoteSource } from "./quoteSource";
import type { TokenStore } from "./tokenStore";

/** Everything that an entry point hands to the app. */
export type Adapters = {
  apiUrl: string;
  billing: Billing;
  fileSharer: FileSharer;
  fileStore: FileStore;
  locator: Locator;
  MapView: ComponentType<MapViewProps>;
  network: Network;
  quoteSource: QuoteSource;
  notifier: Notifier;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  tokenStore: TokenStore;
};

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error("useAdapters was called outside AdaptersContext.");
  return adapters;
}
