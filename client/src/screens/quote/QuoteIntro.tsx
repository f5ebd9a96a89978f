import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import type { Trip } from "../../sync";
import { Card, Column, Footer, IconTile, Row, ScrollBody, SectionHeader, Text } from "../../ui";
import { CityStamp } from "./CityStamp";
import { QUOTE_PARTS } from "./quoteParts";
import { RequestButton } from "./RequestButton";
import { RouteConfirmation } from "./RouteConfirmation";
import type { QuoteRequest } from "./useQuoteRequest";

/** The screen of a trip without a quote: what one holds, and what it will price. */
export function QuoteIntro({ trip, request }: { trip: Trip; request: QuoteRequest }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <OfflineBanner message={t("quote.offline")} />
        <Card gap={16}>
          <Row gap={12}>
            <Column flex gap={4}>
              <Text variant="title2" role="heading">
                {t("quote.intro.title")}
              </Text>
              <Text variant="bodySmall" color="muted">
                {t("quote.intro.message")}
              </Text>
            </Column>
            <CityStamp cityId={trip.stops[0]?.cityId} />
          </Row>
          {QUOTE_PARTS.map(({ name, icon, tone }) => (
            <Row key={name} gap={12}>
              <IconTile icon={icon} tone={tone} size={36} />
              <Text flex>{t(`quote.intro.${name}`)}</Text>
            </Row>
          ))}
        </Card>
        <SectionHeader title={t("quote.confirm.title")} />
        <RouteConfirmation trip={trip} />
      </ScrollBody>
      <Footer>
        <RequestButton request={request} />
      </Footer>
    </>
  );
}
