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
        {shownPasses.map((pass) => (
          <PassCard
            key={pass.id}
            pass={pass}
            isSelected={pass === selected}
            onPress={() => onSelect(pass.id)}
          />
        ))}
      </Row>
      <PassDetails pass={selected} />
    </>
  );
}

function PassCard(props: { pass: PassOption; isSelected: boolean; onPress: () => void }) {
  const { pass, isSelected, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = usePriceLabels().validity(pass.validity);
  const price = t("eurail.passes.price", { amount: format.won(pass.passKrw) });
  const paysOff = pass.savingKrw > 0;
  const amount = format.won(Math.abs(pass.savingKrw));
  const outcome = t(paysOff ? "eurail.passes.saves" : "eurail.passes.costsMore", { amount });
  return (
    <SelectableCard
      isSelected={isSelected}
      accessibilityLabel={`${name}, ${price}, ${outcome}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap={4} align="flex-start">
        <Text variant="label" flex>
          {name}
        </Text>
        <SelectionMark kind="radio" isOn={isSelected} />
      </Row>
      <Text variant="caption" color="muted">
        {price}
      </Text>
      <Text variant="captionStrong" color={paysOff ? "green" : "muted"}>
        {outcome}
      </Text>
    </SelectableCard>
  );
}

/** The days on which to use `pass`, and who needs which one. */
function PassDetails({ pass }: { pass: PassOption }) {
  const { t } = useTranslation();
  const labels = usePriceLabels();
  return (
    <Card gap={8} padding={12}>
      <Row gap={12}>
        <IconTile icon={CalendarCheck} tone="green" />
        <Column flex gap={2}>
          <Text variant="caption" color="muted">
            {t("eurail.passes.days")}
          </Text>
          <Text variant="label">{labels.dates(pass.passDates) || t("eurail.passes.noDays")}</Text>
        </Column>
      </Row>
      <Divider />
      {pass.holders.map(({ ageGroup, count, unitKrw }) => (
        <PriceLine
          key={ageGroup}
          label={`${t(`eurail.ageGroups.${ageGroup}`)} × ${count}`}
          amount={unitKrw * count}
        />
      ))}
      {pass.holders.some(({ ageGroup }) => ageGroup === "child") && (
        <Text variant="caption" color="muted">
          {t("eurail.passes.childNote")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: "40%", gap: 2, padding: 10 } });
