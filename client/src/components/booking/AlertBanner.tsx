import { useAtom } from "jotai";
import BellRing from "lucide-react-native/icons/bell-ring";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { listAlerts } from "../../alerts/alerts";
import { dismissalTimesAtom, dropExpiredKeys } from "../../alerts/history";
import { useAlertText } from "../../hooks/useAlertText";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useUser } from "../../hooks/useSession";
import { useToday, useTripToday } from "../../hooks/useToday";
import { openAlertTarget } from "../../navigation/openAlertTarget";
import type { Trip } from "../../sync";
import { Banner, Button, IconButton, Row } from "../../ui";

/** One banner for all of a trip's due alerts. `namesTrip` is for a list of several trips. */
export function AlertBanner({ trip, namesTrip }: { trip: Trip; namesTrip?: boolean }) {
  const { t } = useTranslation();
  const today = useTripToday(trip);
  const getAlertText = useAlertText();
  const [dismissalTimes, setDismissalTimes] = useAtom(dismissalTimesAtom);
  const alerts = listAlerts([trip], useUser(), today).filter(
    ({ key, segment }) => segment.bookBy <= today && !dismissalTimes[key],
  );
  if (alerts.length === 0) return null;

  function dismissAlerts(): void {
    const added = Object.fromEntries(alerts.map(({ key }) => [key, Date.now()]));
    void setDismissalTimes((times) => ({ ...dropExpiredKeys(times), ...added }));
  }

  const { title, body, target } = getAlertText(alerts, today);
  return (
    <Banner
      icon={BellRing}
      tone="amber"
      title={title}
      message={namesTrip ? `${trip.title} · ${body}` : body}
      trailing={
        <Row gap={10}>
          <Button label={t("alerts.book")} size="small" onPress={() => openAlertTarget(target)} />
          <IconButton
            icon={X}
            size={24}
            variant="plain"
            accessibilityLabel={t("alerts.dismiss")}
            onPress={dismissAlerts}
          />
        </Row>
      }
    />
  );
}

/** Stands in for notifications on a phone that does not allow them. */
export function FallbackAlertBanners({ trips }: { trips: readonly Trip[] }) {
  const { permission } = useNotificationPermission();
  const today = useToday();
  if (!permission || permission === "granted") return null;
  return trips
    .filter(({ segments }) => segments.some(({ bookBy }) => bookBy <= today))
    .map((trip) => <AlertBanner key={trip.id} trip={trip} namesTrip={trips.length > 1} />);
}
