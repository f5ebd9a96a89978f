import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import {
  Column,
  ListCard,
  Row,
  SectionHeader,
  SelectionMark,
  Tag,
  Text,
  Touchable,
} from "../../ui";
import type { SectionProps } from "./QuoteDetails";
import { SitePanel } from "./SitePanel";

type Flight = Schemas["FlightOffer"];

const LABEL_TONES = { balanced: "accent", fastest: "teal", cheapest: "green" } as const;

export function FlightSection({ quote, onChange }: SectionProps) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const selected = quote.flights.find(({ id }) => id === quote.selection.flightId);
  const isAllEstimated = quote.flights.every(({ site }) => site === null);
  return (
    <>
      <SectionHeader
        title={t("quote.sections.flights")}
        subtitle={
          selected &&
          t("quote.flights.subtitle", {
            dest: getCityName(selected.outbound.airportCityId),
            returnFrom: getCityName(selected.inbound.airportCityId),
          })
        }
        trailing={isAllEstimated && <EstimateTag />}
      />
      <ListCard inset={50}>
        {quote.flights.map((flight) => (
          <Column key={flight.id}>
            <FlightRow
              flight={flight}
              isSelected={flight === selected}
              hasEstimateTag={!isAllEstimated && flight.site === null}
              onPress={() => onChange({ flightId: flight.id })}
            />
            {flight === selected && (
              <Column style={{ marginLeft: 38, marginRight: 8, marginBottom: 8 }}>
                <SitePanel offer={flight} />
              </Column>
            )}
          </Column>
        ))}
      </ListCard>
    </>
  );
}

type RowProps = {
  flight: Flight;
  isSelected: boolean;
  hasEstimateTag: boolean;
  onPress: () => void;
};

function FlightRow({ flight, isSelected, hasEstimateTag, onPress }: RowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const directions = [flight.outbound, flight.inbound];
  const joinDistinct = (texts: string[]) => [...new Set(texts)].join(" / ");
  const airlines = joinDistinct(directions.map(({ airlineName }) => format.text(airlineName)));
  const stops = joinDistinct(
    directions.map(({ via }) =>
      via ? t("quote.flights.via", { via }) : t("quote.flights.direct"),
    ),
  );
  const details = `${stops} · ${t("quote.flights.durations", {
    outbound: format.duration(flight.outbound.minutes),
    inbound: format.duration(flight.inbound.minutes),
  })}`;
  const labels = flight.labels.map((label) => t(`quote.flights.${label}`));
  const price = format.won(flight.priceKrw);
  const spokenParts = [airlines, ...labels, details, price, !flight.site && t("common.estimate")];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <Row gap={12} paddingX={16} paddingY={10}>
        <SelectionMark kind="radio" isOn={isSelected} />
        <Column flex gap={2}>
          <Row gap={6} align="flex-start">
            <Row flex wrap gap={6}>
              <Text variant="label">{airlines}</Text>
              {flight.labels.map((label, index) => (
                <Tag key={label} label={labels[index] ?? ""} tone={LABEL_TONES[label]} />
              ))}
            </Row>
            <Text variant="label">{price}</Text>
          </Row>
          <Row gap={6}>
            <Text variant="caption" color="muted" flex>
              {details}
            </Text>
            {hasEstimateTag && <EstimateTag background="tint" />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
