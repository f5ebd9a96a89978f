import type { Quote } from "../../adapters/quoteSource";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import { getEndDate } from "../../utils/tripProgress";

/** Gives "9–18 May · 2 adults". */
export function useRouteLabel(): (route: Omit<Quote["route"], "stops">) => string {
  const format = useFormat();
  const labels = usePriceLabels();
  return ({ startDate, days, party }) =>
    `${format.dateRange(startDate, getEndDate({ startDate, days }))} · ${labels.party(party)}`;
}
