import { serverQuoteSource } from "../../api/quotes";
import type { Adapters } from "..";
import { storeBilling } from "./billing";
import { nativeFileSharer } from "./fileSharer";
import { nativeFileStore } from "./fileStore";
import { GoogleMapView } from "./GoogleMapView";
import { nativeLocator } from "./locator";
import { createNativeNetwork } from "./network";
import { createNativeNotifier } from "./notifier";
import { shareText } from "./shareText";
import { secureTokenStore } from "./tokenStore";

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    billing: storeBilling,
    fileSharer: nativeFileSharer,
    fileStore: nativeFileStore,
    locator: nativeLocator,
    MapView: GoogleMapView,
    network: createNativeNetwork(apiUrl),
    quoteSource: serverQuoteSource,
    notifier: createNativeNotifier(),
    shareText,
    tokenStore: secureTokenStore,
  };
}
