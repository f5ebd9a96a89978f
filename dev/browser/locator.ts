import type { Locator } from "@duru/client/src/adapters/locator";
import { getPreviewSetting } from "./previewSettings";

let isGranted = false;

/** `preview.position` holds "lat,lng". Without it, the permission is denied. */
export const browserLocator: Locator = {
  hasPermission: async () => isGranted,
  async requestPermission() {
    isGranted = getPreviewSetting("position") !== null;
    return isGranted;
  },
  async watchPosition(onPosition) {
    const [lat = 0, lng = 0] = (getPreviewSetting("position") ?? "").split(",").map(Number);
    onPosition({ lat, lng });
    return () => {};
  },
};
