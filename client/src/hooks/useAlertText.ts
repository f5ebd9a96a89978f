import { useTranslation } from "react-i18next";
import type { NotificationTarget } from "../adapters/notifier";
import type { BookingAlert } from "../alerts/alerts";
import { preventWrap } from "../utils/preventWrap";
import { useFormat } from "./useFormat";
import { useSegmentText } from "./useSegmentText";

const MAX_LISTED_COUNT = 2;

type AlertText = { title: string; body: string; target: NotificationTarget };

/** Words the alerts that are shown together on `date`, as a notification or as a banner. */
export function useAlertText(): (alerts: readonly BookingAlert[], date: string) => AlertText {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTitle } = useSegmentText();
  return (alerts, date) => {
    const [first] = alerts;
    const timing = alerts.some(({ segment }) => segment.bookBy < date) ? "now" : "today";
    if (first && alerts.length === 1) {
      const { trip, segment } = first;
      return {
        title: t(`alerts.single.${timing}`, { name: t(`alerts.nouns.${segment.type}`) }),
        body: `${getTitle(segment)}, ${preventWrap(format.date(segment.startDate, "weekdayDayMonth"))}`,
        target: { tripId: trip.id, segmentId: segment.id },
      };
    }
    const listed = alerts.slice(0, MAX_LISTED_COUNT);
    const names = listed.map(({ segment }) => getTitle(segment)).join(", ");
    const count = alerts.length - listed.length;
    const isOneTrip = alerts.every(({ trip }) => trip.id === first?.trip.id);
    return {
      title: t(`alerts.group.${timing}`, { count: alerts.length }),
      body: count > 0 ? t("alerts.andMore", { names, count }) : names,
      target: isOneTrip ? { tripId: first?.trip.id } : {},
    };
  };
}
