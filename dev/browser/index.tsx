import "@expo/metro-runtime";
import "./preview.css";
import { App } from "@duru/client/src/App";
import type { Adapters } from "@duru/client/src/adapters";
import { registerRootComponent } from "expo";
import { PreviewMapView } from "./map/PreviewMapView";
import { browserNetwork } from "./network";
import { getPreviewSetting } from "./previewSettings";
import { browserTokenStore } from "./tokenStore";

const apiUrl = getPreviewSetting("apiUrl") ?? `http://${location.hostname}:8000`;

const adapters: Adapters = {
  apiUrl,
  MapView: PreviewMapView,
  network: browserNetwork,
  tokenStore: browserTokenStore,
};

registerRootComponent(() => <App adapters={adapters} />);
