import { useNavigation } from "@react-navigation/native";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useHasPack } from "../../../hooks/usePacks";
import { useQuote } from "../../../hooks/useQuotes";
import { useUser } from "../../../hooks/useSession";
import { canEditTrip, type Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function QuoteRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const quote = useQuote(trip).data;
  const hasPack = useHasPack("self");
  const isFree = !useUser()?.freeQuoteUsed && !hasPack;

  function getValue(): string | undefined {
    if (quote === undefined) return undefined;
    if (quote === null && !canEditTrip(trip)) return t("quote.statuses.notRequested");
    if (quote === null) return t(isFree ? "quote.statuses.free" : "quote.statuses.none");
    if (quote.status !== "ready") return t(`quote.statuses.${quote.status}`);
    const amount = format.won(quote.totalKrw ?? 0);
    if (quote.isOutdated) return `${amount} · ${t("quote.statuses.outdated")}`;
    return quote.totals?.isEstimate ? `${amount} · ${t("common.estimate")}` : amount;
  }

  return (
    <ListRow
      icon={ReceiptText}
      title={t("quote.title")}
      value={getValue()}
      onPress={() => navigation.navigate("Quote", { tripId: trip.id })}
    />
  );
}
