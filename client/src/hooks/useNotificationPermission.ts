import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters";
import type { NotificationPermission } from "../adapters/notifier";

type PermissionControl = {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt or, once that was refused, the system's settings. */
  askForPermission: () => Promise<void>;
};

/** Read again whenever the app returns to the foreground, as it does from the settings. */
export function useNotificationPermission(): PermissionControl {
  const { notifier } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: notifier.getPermission,
    staleTime: 0,
  });
  return {
    permission,
    async askForPermission() {
      await (permission === "undetermined"
        ? notifier.requestPermission()
        : notifier.openSettings());
      await refetch();
    },
  };
}
