import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import type { QuoteSelectionChange } from "../../adapters/quoteSource";
import type { ReadyQuote } from "../../api/quotes";
import { OfflineBanner } from "../../components/OfflineBanner";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useChangeSelection } from "../../hooks/useQuotes";
import { canEditTrip, type Trip } from "../../sync";
import { Banner, Button, Card, Column, Footer, SectionHeader, showToast, Text } from "../../ui";
import { FlightSection } from "./FlightSection";
import { QuoteTotals } from "./QuoteTotals";
import { SectionScroller } from "./SectionScroller";
import { StaySection } from "./StaySection";
import { SwissSection } from "./SwissSection";
import { TransportSection } from "./TransportSection";

export type SectionProps = { quote: ReadyQuote; onChange: (change: QuoteSelectionChange) => void };

type Props = { trip: Trip; quote: ReadyQuote; onRenew: () => void; onOpenHistory?: () => void };

export function QuoteDetails({ trip, quote, onRenew, onOpenHistory }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const selectionChange = useChangeSelection(quote);
  const canEdit = canEditTrip(trip);

  function changeSelection(change: QuoteSelectionChange): void {
    if (!canEdit) showToast({ message: t("quote.blocked.viewer") });
    else if (!isOnline) showToast({ message: t("quote.offlineSaved") });
    else selectionChange.mutate(change);
  }

  const sectionProps = { quote, onChange: changeSelection };
  const sections = [
    { label: t("quote.sections.flights"), content: <FlightSection {...sectionProps} /> },
    quote.stays.length > 0 && {
      label: t("quote.sections.stays"),
      content: <StaySection {...sectionProps} />,
    },
    quote.transportLinks.length > 0 && {
      label: t("quote.sections.transport"),
      content: <TransportSection links={quote.transportLinks} />,
    },
    quote.swissCompare !== null && {
      label: t("quote.sections.swiss"),
      content: <SwissSection comparison={quote.swissCompare} onChange={changeSelection} />,
    },
  ].filter((section) => section !== false);

  const header = (
    <>
      <OfflineBanner message={t("quote.offlineSaved")} />
      {quote.isOutdated && (
        <Banner
          icon={RefreshCw}
          tone="amber"
          title={t("quote.outdated.title")}
          message={t("quote.outdated.message")}
          trailing={
            canEdit && <Button label={t("quote.outdated.update")} size="small" onPress={onRenew} />
          }
        />
      )}
      <QuoteTotals quote={quote} />
    </>
  );

  const notes = (
    <>
      <SectionHeader title={t("quote.notIncluded.title")} />
      <Card gap={8}>
        <Text variant="bodySmall">{t("quote.notIncluded.items")}</Text>
        <Text variant="caption" color="muted">
          {t("quote.notIncluded.basis", { date: format.date(quote.createdAt, "dayMonthYear") })}
        </Text>
      </Card>
      {canEdit && (
        <Button
          label={t("quote.renew")}
          icon={RefreshCw}
          variant="surface"
          size="medium"
          isDisabled={!isOnline}
          onPress={onRenew}
        />
      )}
      {onOpenHistory && (
        <Button
          label={t("quote.history.title")}
          icon={History}
          variant="surface"
          size="medium"
          onPress={onOpenHistory}
        />
      )}
    </>
  );

  return (
    <>
      <SectionScroller header={header} sections={sections} footer={notes} />
      <Footer>
        <Column flex gap={2}>
          <Text variant="labelSmall">{labels.euroRate(quote.rates)}</Text>
          <Text variant="caption" color={quote.rates.isStale ? "amber" : "muted"}>
            {labels.rateDate(quote.rates)}
          </Text>
        </Column>
        <Button
          label={t("quote.goToBookings")}
          onPress={() => navigation.navigate("Bookings", { tripId: trip.id })}
        />
      </Footer>
    </>
  );
}
