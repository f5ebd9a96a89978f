import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import type { Segment } from "../../sync";
import type { LucideIcon, Tone } from "../../ui";
import type { TimelineEntry } from "../../utils/timeline";

export type CardEntry = Pick<
  TimelineEntry,
  "item" | "time" | "tickets" | "unmatchedTicket" | "isClosed"
>;

type ItemTag = { id: string; label: string; tone: Tone; icon?: LucideIcon };

export function useItemTags(entry: CardEntry, isQueueWaiting: boolean): ItemTag[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, tickets, unmatchedTicket, isClosed } = entry;
  const getName = ({ type }: Segment) => t(type === "tour" ? "itinerary.tour" : "itinerary.ticket");

  const tags = tickets.map((ticket): ItemTag => {
    const name = getName(ticket);
    return ticket.status === "booked"
      ? { id: ticket.id, label: name, tone: "green", icon: Check }
      : { id: ticket.id, label: t("itinerary.toBook", { name }), tone: "neutral" };
  });
  if (unmatchedTicket) {
    const date = format.date(unmatchedTicket.startDate);
    const label = t("itinerary.bookedForDate", { name: getName(unmatchedTicket), date });
    tags.push({ id: "unmatched", label, tone: "danger", icon: TriangleAlert });
  }
  if (isClosed) {
    tags.push({ id: "closed", label: t("itinerary.closed"), tone: "danger", icon: TriangleAlert });
  }
  if (item.isPending && isQueueWaiting) {
    tags.push({ id: "queued", label: t("sync.queued"), tone: "amber", icon: Clock });
  }
  return tags;
}
