import { useTranslation } from "react-i18next";
import type { ReadyQuote } from "../../api/quotes";
import { TotalsCard } from "../../components/prices/TotalsCard";
import { useFormat } from "../../hooks/useFormat";

export function QuoteTotals({ quote: { totals, route, totalNights } }: { quote: ReadyQuote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const caption = t("quote.total", {
    travellers: route.party.ages.length,
    length: format.tripLength(totalNights, route.days),
  });
  return <TotalsCard totals={totals} caption={caption} />;
}
