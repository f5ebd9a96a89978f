import type { Network } from "@duru/client/src/adapters/network";

export const browserNetwork: Network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    return () => {
      window.removeEventListener("online", reportState);
      window.removeEventListener("offline", reportState);
    };
  },
  refresh: () => window.dispatchEvent(new Event(navigator.onLine ? "online" : "offline")),
};
