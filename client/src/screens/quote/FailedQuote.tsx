import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import type { Quote } from "../../adapters/quoteSource";
import { IconTile, StateCard } from "../../ui";
import type { QuoteRequest } from "./useQuoteRequest";

export function FailedQuote({ quote, request }: { quote: Quote; request: QuoteRequest }) {
  const { t } = useTranslation();
  const isFreeQuoteKept = quote.isFree && request.access === "free";
  const message = t(isFreeQuoteKept ? "quote.failed.freeKept" : "quote.failed.message");
  return (
    <StateCard
      illustration={<IconTile icon={TriangleAlert} tone="amber" size={64} isRound />}
      title={t("quote.failed.title")}
      message={request.blockedReason ?? message}
      action={{
        label: t("common.retry"),
        isDisabled: request.blockedReason !== null,
        isLoading: request.isSending,
        onPress: request.send,
      }}
    />
  );
}
