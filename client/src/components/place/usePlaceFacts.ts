import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import Route from "lucide-react-native/icons/route";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { useFormat } from "../../hooks/useFormat";
import type { LucideIcon, Tone } from "../../ui";

type PlaceFact = { label: string; icon: LucideIcon; tone: Tone };

/** The visit length, then whatever a visitor must plan for. */
export function usePlaceFacts(place: Place): PlaceFact[] {
  const { t } = useTranslation();
  const format = useFormat();
  const facts: PlaceFact[] = [
    { label: format.duration(place.visitMinutes), icon: Clock, tone: "neutral" },
  ];
  if (place.closedOn.length > 0) {
    const weekdays = place.closedOn.map((weekday) => t(`guides.weekdays.${weekday}`)).join(", ");
    facts.push({ label: t("guides.closedOn", { weekdays }), icon: CalendarOff, tone: "amber" });
  }
  if (place.bookAhead) facts.push({ label: t("guides.bookAhead"), icon: Ticket, tone: "rose" });
  if (place.isExcursion) facts.push({ label: t("guides.excursion"), icon: Route, tone: "accent" });
  return facts;
}
