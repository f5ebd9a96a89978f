import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "../../api/types";
import { useFormat } from "../../hooks/useFormat";
import { Card, Column, chartColors, colors, Row, radii, Text } from "../../ui";
import { EstimateTag } from "./EstimateTag";
import { SplitBar } from "./SplitBar";
import { WonAmount } from "./WonAmount";

export function TotalsCard({
  totals,
  caption,
}: {
  totals: Schemas["QuoteTotals"];
  caption: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = [
    { label: t("quote.sections.flights"), amount: totals.flightsKrw, color: chartColors.flights },
    { label: t("quote.sections.stays"), amount: totals.staysKrw, color: chartColors.stays },
    {
      label: t("quote.sections.transport"),
      amount: totals.transportKrw,
      color: chartColors.trains,
    },
  ];
  return (
    <Card gap={10} style={{ backgroundColor: colors.primary }}>
      <Column>
        <Row gap={8}>
          <Text variant="bodySmall" color="mutedOnDark" flex>
            {caption}
          </Text>
          {totals.isEstimate && <EstimateTag background="solid" />}
        </Row>
        <Row wrap align="baseline" justify="space-between">
          <WonAmount amount={totals.totalKrw} color="onDark" />
          {totals.perPersonKrw < totals.totalKrw && (
            <Text variant="caption" color="mutedOnDark">
              {t("quote.perPerson", { amount: format.won(totals.perPersonKrw) })}
            </Text>
          )}
        </Row>
      </Column>
      <SplitBar parts={parts} />
      <Row wrap gap={8} justify="space-between">
        {parts.map(({ label, amount, color }) => (
          <Column key={label} gap={2}>
            <Row gap={6}>
              <View
                style={{ width: 8, height: 8, borderRadius: radii.full, backgroundColor: color }}
              />
              <Text variant="caption" color="mutedOnDark">
                {label}
              </Text>
            </Row>
            <Text variant="labelSmall" color="onDark">
              {format.won(amount)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
