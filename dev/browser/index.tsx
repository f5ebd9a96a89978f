import "@expo/metro-runtime";
import "./textInputState";
import { App } from "@duru/client/src/App";
import type { Adapters } from "@duru/client/src/adapters";
import { serverQuoteSource } from "@duru/client/src/api/quotes";
import { createFakeBilling } from "@duru/dev-fakes/billing";
import { registerRootComponent } from "expo";
import { browserFileSharer } from "./fileSharer";
import { browserFileStore } from "./fileStore";
import { browserLocator } from "./locator";
import { PreviewMapView } from "./map/PreviewMapView";
import { browserNetwork } from "./network";
import { browserNotifier } from "./notifier";
import { getPreviewSetting } from "./previewSettings";
import { browserTokenStore } from "./tokenStore";

const apiUrl = getPreviewSetting("apiUrl") ?? `http://${location.hostname}:8000`;

const adapters: Adapters = {
  apiUrl,
  billing: createFakeBilling(() => getPreviewSetting("store")),
  fileSharer: browserFileSharer,
  fileStore: browserFileStore,
  locator: browserLocator,
  MapView: PreviewMapView,
  network: browserNetwork,
  quoteSource: serverQuoteSource,
  notifier: browserNotifier,
  shareText: async (text) => localStorage.setItem("preview.sharedText", text),
  tokenStore: browserTokenStore,
};

registerRootComponent(() => <App adapters={adapters} />);
