import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Segment } from "../../sync";
import { countDaysBetween } from "../../utils/dates";
import { preventWrap } from "../../utils/preventWrap";
import { getSegmentState } from "../../utils/segments";

const COUNTDOWN_DAYS = 7;

/** Gives the line under a segment's title: what was booked, or when to book it. */
export function useSegmentSummary(): (segment: Segment, today: string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useSegmentText();

  return (segment, today) => {
    const { type, startDate, bookBy, salesOpenOn } = segment;
    const dayCount = countDaysBetween(startDate, segment.endDate ?? startDate);
    const nights =
      type === "stay" && dayCount > 0 && preventWrap(t("format.nights", { count: dayCount }));
    const arrivalDate = preventWrap(format.date(segment.endDate ?? startDate, "weekdayDayMonth"));
    const arrival = !nights && dayCount > 0 && t("bookings.arrivesOn", { date: arrivalDate });
    const daysLeft = countDaysBetween(today, bookBy);
    const countdown =
      daysLeft <= COUNTDOWN_DAYS && preventWrap(t("bookings.inDays", { count: daysLeft }));
    const city = segment.title && !segment.toCityId && getCityName(segment.fromCityId);

    const parts = match(getSegmentState(segment, today))
      .with("booked", () =>
        nights ? [city, nights] : [segment.startTime, arrival || segment.carrier || city],
      )
      .with("flagged", () => [t(`bookings.flags.${segment.flag?.reason ?? "notInRoute"}.short`)])
      .with("skipped", () => [t("bookings.skipped")])
      .with("missed", () => [t("bookings.missed")])
      .with("due", () => [
        salesOpenOn && salesOpenOn > today
          ? t("bookings.salesOpenAround", { date: format.date(salesOpenOn) })
          : t(daysLeft === 0 ? "bookings.bookToday" : "bookings.bookNow"),
        nights,
      ])
      .with("upcoming", () => [
        t("bookings.bookBy", { date: format.date(bookBy) }),
        countdown || nights,
      ])
      .exhaustive();
    return parts.filter(Boolean).join(" · ") || t(`bookings.types.${type}`);
  };
}
