import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import { countDaysBetween } from "../../utils/dates";
import type { Journey } from "../../utils/dayPlans";
import { isTransport } from "../../utils/segments";
import { formatLeg } from "../route/formatLeg";

type JourneyText = {
  title: string;
  /** What happens: "Check-in", "Train" or "Arrival". */
  label: string;
  detail: string;
};

/** Words a journey, or any other event of a segment. */
export function useJourneyText(): (journey: Journey) => JourneyText {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTitle, getCityName } = useSegmentText();

  return (journey) => {
    if (journey.kind === "leg") {
      const label = journey.leg ? formatLeg(journey.leg, t, format) : t("itinerary.journeyPending");
      const title = `${getCityName(journey.fromCityId)} → ${getCityName(journey.toCityId)}`;
      return { title, label, detail: label };
    }
    const { segment, phase, leg } = journey;
    const { type, startDate, endDate, endTime, durationMinutes, carrier } = segment;
    const title = getTitle(segment);
    if (type === "stay") {
      const label = t(phase === "start" ? "bookings.ends.checkIn" : "bookings.ends.checkOut");
      return { title, label, detail: label };
    }
    if (phase === "end") {
      const label = t(isTransport(segment) ? "bookings.ends.arrives" : "bookings.ends.ends");
      return { title, label, detail: [label, carrier].filter(Boolean).join(" · ") };
    }
    const label = t(`bookings.types.${type}`);
    const dayCount = countDaysBetween(startDate, endDate ?? startDate);
    const arrival = [endTime, dayCount > 0 && `+${dayCount}`].filter(Boolean).join(" ");
    const details = durationMinutes
      ? [
          carrier || label,
          format.duration(durationMinutes),
          t("bookings.arrivesOn", { date: arrival }),
        ]
      : [
          leg ? formatLeg(leg, t, format) : carrier || label,
          dayCount > 0 && t("route.nightOnBoard"),
        ];
    return { title, label, detail: details.filter(Boolean).join(" · ") };
  };
}
