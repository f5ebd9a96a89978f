import { formatISO } from "date-fns/formatISO";
import { getDefaultStore, useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../adapters";
import { getCoverageEndTime, listAlerts } from "../alerts/alerts";
import { dropExpiredKeys, fireTimesAtom } from "../alerts/history";
import { groupAlerts, recordFireTimes } from "../alerts/schedule";
import { tripsAtom } from "../sync";
import { useAlertText } from "./useAlertText";
import { useCatalog } from "./useCatalog";
import { useNotificationPermission } from "./useNotificationPermission";
import { useUser } from "./useSession";
import { useToday } from "./useToday";

/** Mounted once. Keeps the phone's notifications equal to the alerts of the account's trips. */
export function useAlertSchedule(): void {
  const { t } = useTranslation();
  const { notifier } = useAdapters();
  const { permission } = useNotificationPermission();
  const user = useUser();
  const alerts = listAlerts(useAtomValue(tripsAtom), user, useToday());
  const hasCityNames = useCatalog().data !== undefined;
  const getAlertText = useAlertText();
  const scheduledJson = useRef<string | null>(null);

  // Runs after every render: comparing the result is simpler than listing all that it depends on.
  useEffect(() => {
    if (!permission || (alerts.length > 0 && !hasCityNames)) return;
    const store = getDefaultStore();
    const now = Date.now();
    const fireTimes = store.get(fireTimesAtom);
    const deliverable = permission === "granted" ? alerts : [];
    const groups = groupAlerts(deliverable, fireTimes, now, getCoverageEndTime(user));
    const notifications = groups.map((group) => ({
      ...getAlertText(group.alerts, formatISO(group.fireTime, { representation: "date" })),
      fireTime: group.fireTime,
    }));
    const json = JSON.stringify(notifications);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    void store.set(fireTimesAtom, dropExpiredKeys(recordFireTimes(fireTimes, groups, now)));
    notifier.replaceScheduled(notifications, t("alerts.channelName")).catch(() => {
      // The next render tries again.
      scheduledJson.current = null;
    });
  });
}
