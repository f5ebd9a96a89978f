import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Segment } from "../../sync";
import { ListCard, ListRow } from "../../ui";
import { countDaysBetween } from "../../utils/dates";
import { getSegmentState } from "../../utils/segments";
import { AlertSwitch } from "./AlertSwitch";
import type { SegmentActions } from "./useSegmentActions";
import { useSegmentSummary } from "./useSegmentSummary";

type Props = { segment: Segment; today: string; actions: SegmentActions | null };

export function BookingWindow({ segment, today, actions }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useSegmentText().getTitle(segment);
  const summary = useSegmentSummary()(segment, today);
  const { salesOpenOn, bookBy, startDate } = segment;
  const state = getSegmentState(segment, today);
  if (state !== "due" && state !== "upcoming") return null;
  const date = format.date(bookBy, "weekdayDayMonth");
  const alertTiming =
    actions?.isAlertOn && state === "upcoming" ? t("bookings.alertOnDate", { date }) : undefined;
  return (
    <ListCard inset={48}>
      <ListRow
        icon={CalendarClock}
        color={state === "due" ? "amber" : undefined}
        title={summary}
        subtitle={t("bookings.leadTime", { count: countDaysBetween(bookBy, startDate) })}
      />
      {salesOpenOn && (
        <ListRow
          icon={Store}
          title={
            salesOpenOn > today
              ? t("bookings.salesOpenAround", { date: format.date(salesOpenOn) })
              : t("bookings.salesOpen")
          }
          subtitle={t("bookings.salesLeadTime", {
            count: countDaysBetween(salesOpenOn, startDate),
          })}
        />
      )}
      {actions && (
        <ListRow
          icon={Bell}
          title={t("bookings.alert")}
          subtitle={actions.isAlertLocked ? t("account.notifications.needsPack") : alertTiming}
          trailing={<AlertSwitch title={title} actions={actions} />}
        />
      )}
    </ListCard>
  );
}
