import CircleCheck from "lucide-react-native/icons/circle-check";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { EurailComparison } from "../../api/quotes";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { PriceLine } from "../../components/prices/PriceLine";
import { SplitBar } from "../../components/prices/SplitBar";
import { WonAmount } from "../../components/prices/WonAmount";
import { Stamp } from "../../components/Stamp";
import { useFormat } from "../../hooks/useFormat";
import { Card, Column, chartColors, colors, Icon, Row, Text, tones } from "../../ui";

export type PassOption = Schemas["EurailPassOption"];

type Props = { comparison: EurailComparison; pass: PassOption | undefined };

export function VerdictCard({ comparison: { singlesKrw, paysOff }, pass }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const savingKrw = pass?.savingKrw ?? 0;
  const tone = savingKrw > 0 ? "green" : "accent";
  // Another pass may pay off where the selected one does not.
  const losingVerdict = paysOff ? "otherPass" : "singlesWin";
  const title = t(`eurail.verdict.${savingKrw > 0 ? "paysOff" : losingVerdict}`);
  const prefix = t(savingKrw > 0 ? "eurail.verdict.saves" : "eurail.verdict.costsMore");
  const note = t(pass ? "eurail.verdict.tie" : "eurail.verdict.noPass");
  const difference = savingKrw === 0 ? note : `${prefix} ${format.won(Math.abs(savingKrw))}`;
  const fullAmount = Math.max(singlesKrw, pass?.totalKrw ?? 0);

  return (
    <Card padding={0}>
      <Row
        accessible
        role="status"
        accessibilityLabel={`${title}, ${difference}`}
        gap={8}
        paddingX={16}
        paddingY={12}
        style={{ backgroundColor: tones[tone].tint }}
      >
        <Column flex gap={2}>
          <Row wrap gap={6}>
            <Icon icon={savingKrw > 0 ? CircleCheck : Ticket} color={tone} />
            <Text variant="title3" color={tone}>
              {title}
            </Text>
            <EstimateTag />
          </Row>
          {savingKrw === 0 ? (
            <Text variant="bodySmall">{note}</Text>
          ) : (
            <Row wrap align="baseline" style={{ columnGap: 8 }}>
              <Text variant="headline" color={tone}>
                {prefix}
              </Text>
              <WonAmount amount={Math.abs(savingKrw)} color={tone} />
            </Row>
          )}
        </Column>
        <Stamp width={50} height={60}>
          <Column
            align="center"
            justify="center"
            style={[StyleSheet.absoluteFill, { backgroundColor: tones[tone].foreground }]}
          >
            <Icon icon={TrainFront} size={24} color="onDark" />
          </Column>
        </Stamp>
      </Row>
      <Column gap={12} paddingX={16} paddingY={12}>
        <Column gap={6}>
          <PriceLine label={t("eurail.lines.singles")} amount={singlesKrw} isStrong />
          <SplitBar
            parts={[{ amount: singlesKrw, color: chartColors.tickets }]}
            fullAmount={fullAmount}
          />
        </Column>
        {pass && (
          <Column gap={6}>
            <PriceLine label={t("eurail.lines.withPass")} amount={pass.totalKrw} isStrong />
            <SplitBar
              parts={[
                { amount: pass.passKrw, color: tones.green.foreground },
                { amount: pass.reservationsKrw, color: chartColors.seatFees },
                { amount: pass.uncoveredKrw, color: colors.outline },
              ]}
              fullAmount={fullAmount}
            />
            <Column gap={2}>
              <PriceLine label={t("eurail.lines.pass")} amount={pass.passKrw} />
              <PriceLine label={t("eurail.lines.reservations")} amount={pass.reservationsKrw} />
              {pass.uncoveredKrw > 0 && (
                <PriceLine label={t("eurail.lines.uncovered")} amount={pass.uncoveredKrw} />
              )}
            </Column>
          </Column>
        )}
      </Column>
    </Card>
  );
}
