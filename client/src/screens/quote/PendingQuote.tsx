import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Quote } from "../../adapters/quoteSource";
import { OfflineBanner } from "../../components/OfflineBanner";
import { SplitBar } from "../../components/prices/SplitBar";
import {
  Button,
  Card,
  Column,
  colors,
  Footer,
  Icon,
  Row,
  ScrollBody,
  SkeletonGroup,
  Text,
} from "../../ui";
import { CityStamp } from "./CityStamp";
import { QuoteSkeleton } from "./QuoteSkeleton";
import { QUOTE_PARTS } from "./quoteParts";

const SLOW_THRESHOLD_MS = 20_000;

export function PendingQuote({ quote, onRetry }: { quote: Quote; onRetry: () => void }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <ScrollBody>
        <OfflineBanner message={t("quote.pending.slow")} />
        <Card gap={16} role="status">
          <Row gap={12}>
            <Column flex gap={4}>
              <Text variant="title3" role="heading">
                {t("quote.pending.title")}
              </Text>
              <Text variant="bodySmall" color="muted">
                {t(isSlow ? "quote.pending.slow" : "quote.pending.message")}
              </Text>
            </Column>
            <CityStamp cityId={quote.route.stops[0]?.cityId} />
          </Row>
          <SkeletonGroup>
            <SplitBar parts={[{ amount: 1, color: colors.accentSoft }]} />
          </SkeletonGroup>
          <Row wrap gap={8} justify="space-between">
            {QUOTE_PARTS.map(({ name, icon, tone }) => (
              <Row key={name} gap={6}>
                <Icon icon={icon} size={16} color={tone} />
                <Text variant="labelSmall">{t(`quote.sections.${name}`)}</Text>
              </Row>
            ))}
          </Row>
        </Card>
        <QuoteSkeleton />
      </ScrollBody>
      <Footer>
        <Button
          flex
          label={t(isSlow ? "common.retry" : "quote.goToBookings")}
          isDisabled={!isSlow}
          onPress={onRetry}
        />
      </Footer>
    </>
  );
}
