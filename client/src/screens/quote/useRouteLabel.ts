import type { Quote } from "../../adapters/quoteSource";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import { addCalendarDays } from "../../utils/dates";

/** Gives "9–18 May · 2 adults". */
export function useRouteLabel(): (route: Omit<Quote["route"], "stops">) => string {
  const format = useFormat();
  const labels = usePriceLabels();
  return ({ startDate, days, party }) =>
    `${format.dateRange(startDate, addCalendarDays(startDate, days - 1))} · ${labels.party(party)}`;
}
