import type { StaticScreenProps } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { isReadyQuote } from "../../api/quotes";
import { ErrorState } from "../../components/ErrorState";
import { OfflineBanner } from "../../components/OfflineBanner";
import { TripView } from "../../components/trip/TripView";
import { useQuote, useQuoteHistory } from "../../hooks/useQuotes";
import type { Trip } from "../../sync";
import { IconButton, NavigationHeader, Screen, ScrollBody, Sheet } from "../../ui";
import { FailedQuote } from "./FailedQuote";
import { HistorySheet } from "./HistorySheet";
import { PendingQuote } from "./PendingQuote";
import { QuoteDetails } from "./QuoteDetails";
import { QuoteIntro } from "./QuoteIntro";
import { QuoteSkeleton } from "./QuoteSkeleton";
import { RequestButton } from "./RequestButton";
import { RouteConfirmation } from "./RouteConfirmation";
import { ShareQuoteButton } from "./ShareQuoteButton";
import { useQuoteRequest } from "./useQuoteRequest";
import { useRouteLabel } from "./useRouteLabel";

export function QuoteScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("quote.title")}>
      {(trip) => <TripQuote trip={trip} />}
    </TripView>
  );
}

function TripQuote({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const getRouteLabel = useRouteLabel();
  const [sheet, setSheet] = useState<"history" | "confirmation" | null>(null);
  const [earlierQuoteId, setEarlierQuoteId] = useState<string>();
  const query = useQuote(trip, earlierQuoteId);
  const quoteCount = useQuoteHistory(trip.id).data?.length ?? 0;
  const quote = query.data;
  const closeSheet = () => setSheet(null);
  const confirmNewQuote = () => setSheet("confirmation");
  const openHistory = quoteCount > 1 ? () => setSheet("history") : undefined;
  const request = useQuoteRequest(trip, () => {
    closeSheet();
    setEarlierQuoteId(undefined);
  });

  return (
    <Screen>
      <NavigationHeader
        title={t("quote.title")}
        subtitle={getRouteLabel(quote?.route ?? trip)}
        trailing={
          isReadyQuote(quote) ? (
            <ShareQuoteButton quote={quote} title={trip.title} />
          ) : (
            openHistory && (
              <IconButton
                icon={History}
                accessibilityLabel={t("quote.history.title")}
                onPress={openHistory}
              />
            )
          )
        }
      />
      {match(quote)
        .with(undefined, () => (
          <ScrollBody>
            {query.error && !query.isFetching ? (
              <ErrorState error={query.error} onRetry={query.refetch} />
            ) : (
              <QuoteSkeleton />
            )}
          </ScrollBody>
        ))
        .with(null, () => <QuoteIntro trip={trip} request={request} />)
        .with(P.when(isReadyQuote), (ready) => (
          <QuoteDetails
            key={ready.id}
            trip={trip}
            quote={ready}
            onRenew={confirmNewQuote}
            onOpenHistory={openHistory}
          />
        ))
        .with({ status: "failed" }, (failed) => (
          <ScrollBody>
            <OfflineBanner message={t("quote.offline")} />
            <FailedQuote quote={failed} request={request} />
            <RouteConfirmation trip={trip} />
          </ScrollBody>
        ))
        .otherwise((pending) => (
          <PendingQuote key={pending.id} quote={pending} onRetry={query.refetch} />
        ))}
      {sheet === "history" && (
        <HistorySheet
          tripId={trip.id}
          shownId={quote?.id}
          onSelect={setEarlierQuoteId}
          onClose={closeSheet}
        />
      )}
      {sheet === "confirmation" && (
        <Sheet title={t("quote.confirm.title")} background="page" onClose={closeSheet}>
          <RouteConfirmation trip={trip} onEdit={closeSheet} />
          <RequestButton request={request} />
        </Sheet>
      )}
    </Screen>
  );
}
