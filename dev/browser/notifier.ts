import type { NotificationPermission, Notifier } from "@duru/client/src/adapters/notifier";
import { getPreviewSetting } from "./previewSettings";

const TAP_EVENT = "preview.notificationTap";

function getPermission(): NotificationPermission {
  const setting = getPreviewSetting("notificationPermission");
  return setting === "granted" || setting === "denied" ? setting : "undetermined";
}

/** Lists what is scheduled in localStorage. A `TAP_EVENT` on `window` stands for a tap. */
export const browserNotifier: Notifier = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    localStorage.setItem("preview.notificationPermission", "granted");
    return getPermission();
  },
  openSettings: async () => localStorage.removeItem("preview.notificationPermission"),
  replaceScheduled: async (notifications) =>
    localStorage.setItem("preview.scheduledNotifications", JSON.stringify(notifications)),
  subscribeToTaps(listener) {
    const reportTap = (event: Event) => listener((event as CustomEvent).detail);
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
};
