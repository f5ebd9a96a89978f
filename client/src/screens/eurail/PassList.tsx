import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PriceLine } from "../../components/prices/PriceLine";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useFormat } from "../../hooks/useFormat";
import {
  Card,
  Column,
  Divider,
  IconTile,
  LinkButton,
  Row,
  SectionHeader,
  SelectableCard,
  SelectionMark,
  Text,
} from "../../ui";
import type { PassOption } from "./VerdictCard";

const COLLAPSED_PASS_COUNT = 2;

type Props = { passes: PassOption[]; selected: PassOption; onSelect: (passId: string) => void };

export function PassList({ passes, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPasses = isExpanded ? passes : passes.slice(0, COLLAPSED_PASS_COUNT);
  return (
    <>
      <SectionHeader
        title={t("eurail.passes.title")}
        subtitle={t("eurail.passes.globalPass")}
        trailing={
          shownPasses.length < passes.length && (
            <LinkButton label={t("common.seeAll")} onPress={() => setIsExpanded(true)} />
          )
        }
      />
      <Row role="radiogroup" wrap gap={8} align="stretch">
        {shownPasses.map((pass) => {
          const name = labels.validity(pass.validity);
          const price = t("eurail.passes.price", { amount: format.won(pass.passKrw) });
          const outcome = t(
            pass.savingKrw > 0 ? "eurail.passes.saves" : "eurail.passes.costsMore",
            {
              amount: format.won(Math.abs(pass.savingKrw)),
            },
          );
          return (
            <SelectableCard
              key={pass.id}
              isSelected={pass === selected}
              accessibilityLabel={`${name}, ${price}, ${outcome}`}
              onPress={() => onSelect(pass.id)}
              style={styles.card}
            >
              <Row gap={4} align="flex-start">
                <Text variant="label" flex>
                  {name}
                </Text>
                <SelectionMark kind="radio" isOn={pass === selected} />
              </Row>
              <Text variant="caption" color="muted">
                {price}
              </Text>
              <Text variant="captionStrong" color={pass.savingKrw > 0 ? "green" : "muted"}>
                {outcome}
              </Text>
            </SelectableCard>
          );
        })}
      </Row>
      <Card gap={8} padding={12}>
        <Row gap={12}>
          <IconTile icon={CalendarCheck} tone="green" />
          <Column flex gap={2}>
            <Text variant="caption" color="muted">
              {t("eurail.passes.days")}
            </Text>
            <Text variant="label">
              {labels.dates(selected.passDates) || t("eurail.passes.noDays")}
            </Text>
          </Column>
        </Row>
        <Divider />
        {selected.holders.map(({ ageGroup, count, unitKrw }) => (
          <PriceLine
            key={ageGroup}
            label={`${t(`eurail.ageGroups.${ageGroup}`)} × ${count}`}
            amount={unitKrw * count}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: "40%", gap: 2, padding: 10 } });
