import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import type { ReadyQuote } from "../../api/quotes";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import { IconButton } from "../../ui";
import { QUOTE_PARTS } from "./quoteParts";
import { useRouteLabel } from "./useRouteLabel";

export function ShareQuoteButton({ quote, title }: { quote: ReadyQuote; title: string }) {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const format = useFormat();
  const labels = usePriceLabels();
  const getRouteLabel = useRouteLabel();
  const { totals } = quote;
  const lines = [
    title,
    getRouteLabel(quote.route),
    t(totals.isEstimate ? "quote.sharedEstimate" : "quote.sharedTotal", {
      amount: format.won(totals.totalKrw),
    }),
    ...QUOTE_PARTS.map(
      ({ name }) => `${t(`quote.sections.${name}`)} ${format.won(totals[`${name}Krw`])}`,
    ),
    `${labels.euroRate(quote.rates)} · ${labels.rateDate(quote.rates)}`,
  ];
  return (
    <IconButton
      icon={Share}
      accessibilityLabel={t("quote.share")}
      onPress={() => shareText(lines.join("\n"))}
    />
  );
}
