import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { PriceLine } from "../../components/prices/PriceLine";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Card, Row, SectionHeader, SelectableCard, Text } from "../../ui";
import type { SectionProps } from "./QuoteDetails";
import { SitePanel } from "./SitePanel";

type Stay = Schemas["StayOffer"];

export function StaySection({ quote, onChange }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const selectedStays = quote.stays.filter(({ id }) => quote.selection.stayIds.includes(id));

  return selectedStays.map((selected) => {
    const stays = quote.stays.filter(({ stopId }) => stopId === selected.stopId);
    const factors = [
      format.won(selected.nightlyKrw),
      selected.isDormBed
        ? t("quote.stays.bed")
        : t("tripForm.rooms", { count: selected.roomCount }),
      t("format.nights", { count: selected.nights }),
    ];
    return (
      <Fragment key={selected.stopId}>
        <SectionHeader
          title={t("quote.stays.title", { city: getCityName(selected.cityId) })}
          subtitle={t("quote.stays.subtitle", {
            dates: format.dateRange(selected.checkIn, selected.checkOut),
          })}
          trailing={stays.some(({ site }) => site === null) && <EstimateTag />}
        />
        <Row role="radiogroup" gap={8} align="stretch">
          {stays.map((stay) => (
            <StayCard
              key={stay.id}
              stay={stay}
              isSelected={stay === selected}
              onPress={() => onChange({ stayId: stay.id })}
            />
          ))}
        </Row>
        <Card padding={12} gap={8} style={styles.summary}>
          <PriceLine label={factors.join(" × ")} amount={selected.totalKrw} isStrong />
          <SitePanel offer={selected} isNightly />
        </Card>
      </Fragment>
    );
  });
}

function StayCard(props: { stay: Stay; isSelected: boolean; onPress: () => void }) {
  const { stay, isSelected, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = stay.name ?? t(`quote.stays.areas.${stay.tier}`);
  const hostelClass = stay.isDormBed ? "dorm" : "hostel";
  const stayClass = t(`quote.stays.classes.${stay.kind === "hostel" ? hostelClass : stay.tier}`);
  const price = format.won(stay.nightlyKrw);
  return (
    <SelectableCard
      isSelected={isSelected}
      accessibilityLabel={`${name}, ${stayClass}, ${price}, ${stay.site ?? t("common.estimate")}`}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="labelSmall" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="muted">
        {stayClass}
      </Text>
      <Text
        variant="label"
        color={isSelected ? "accent" : "text"}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {price}
      </Text>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 4, padding: 10 },
  name: { flexGrow: 1 },
  summary: { marginBottom: 4 },
});
