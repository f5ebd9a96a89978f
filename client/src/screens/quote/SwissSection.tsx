import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { SplitBar } from "../../components/prices/SplitBar";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import {
  Button,
  Column,
  chartColors,
  ListCard,
  Row,
  SectionHeader,
  SelectionMark,
  Tag,
  Text,
  Touchable,
  tones,
} from "../../ui";
import type { SectionProps } from "./QuoteDetails";

type Comparison = Schemas["SwissComparison"];
type Props = { comparison: Comparison; onChange: SectionProps["onChange"] };

export function SwissSection({ comparison, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const openSite = useOpenSite();
  const { child = 0, adult = 0, youth = 0 } = comparison.holderCounts;
  const notes = [
    t("quote.swiss.basis", { year: comparison.validFrom.slice(0, 4) }),
    child > 0 && adult + youth > 0 && t("quote.swiss.familyCard"),
  ];
  return (
    <>
      <SectionHeader
        title={t("quote.swiss.title")}
        subtitle={t("quote.forEveryone")}
        trailing={<EstimateTag />}
      />
      <ListCard>
        {comparison.options.map((option) => (
          <OptionRow key={option.kind} option={option} comparison={comparison} />
        ))}
      </ListCard>
      {comparison.excursions.length > 0 && (
        <>
          <SectionHeader title={t("quote.swiss.excursions")} subtitle={t("quote.swiss.tick")} />
          <ListCard inset={50}>
            {comparison.excursions.map((excursion) => {
              const { id, name, plannedDate, singleKrw } = excursion;
              return (
                <Touchable
                  key={id}
                  role="checkbox"
                  aria-checked={plannedDate !== null}
                  accessibilityLabel={`${format.text(name)}, ${format.won(singleKrw)}`}
                  onPress={() =>
                    onChange(plannedDate ? { removeExcursionId: id } : { addExcursionId: id })
                  }
                >
                  <ExcursionRow excursion={excursion} />
                </Touchable>
              );
            })}
          </ListCard>
        </>
      )}
      <Text variant="caption" color="muted">
        {notes.filter(Boolean).join(" ")}
      </Text>
      <Button
        label={t("quote.swiss.site")}
        trailingIcon={ArrowUpRight}
        variant="surfaceAccent"
        size="medium"
        onPress={() => openSite(comparison.url)}
      />
    </>
  );
}

function ExcursionRow({ excursion }: { excursion: Schemas["SwissExcursion"] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, plannedDate, fromCityId, singleKrw } = excursion;
  const origin = t("quote.swiss.from", { city: useCities().getCityName(fromCityId) });
  return (
    <Row gap={12} paddingX={16} paddingY={8}>
      <SelectionMark kind="checkbox" isOn={plannedDate !== null} />
      <Column flex>
        <Text variant="label">{format.text(name)}</Text>
        <Text variant="caption" color="muted">
          {plannedDate ? `${format.date(plannedDate)} · ${origin}` : origin}
        </Text>
      </Column>
      <Text variant={plannedDate ? "label" : "body"} color={plannedDate ? "text" : "muted"}>
        {format.won(singleKrw)}
      </Text>
    </Row>
  );
}

function OptionRow(props: { option: Schemas["SwissOption"]; comparison: Comparison }) {
  const { option, comparison } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const { getCityName } = useCities();
  const { car, options } = comparison;
  const isCheapest = option === options[0];

  function listDetails(): string[] {
    if (option.kind === "singles") return [t("quote.swiss.rides", { count: comparison.rideCount })];
    const costs = option.lines
      .map(({ kind, amountKrw }) => `${t(`quote.swiss.lines.${kind}`)} ${format.won(amountKrw)}`)
      .join(" + ");
    if (option.kind === "car" && car) {
      const vehicle = t(`quote.swiss.vehicles.${car.vehicle}`, { count: car.vehicleCount });
      const carFreeNotes = car.carFreeStops.map(({ cityId, carPark }) =>
        t("quote.swiss.carFree", { city: getCityName(cityId), carPark: format.text(carPark) }),
      );
      const length = t("format.days", { count: car.dayCount });
      return [`${vehicle} · ${length}`, costs, ...new Set(carFreeNotes)];
    }
    if (option.kind === "halfFare" || !option.validity) return [costs];
    const use = [labels.validity(option.validity), labels.dates(option.passDates)];
    return [use.filter(Boolean).join(" · "), costs];
  }

  return (
    <Column gap={6} paddingX={16} paddingY={12}>
      <Row gap={6}>
        <Row flex wrap gap={6}>
          <Text variant="label">{t(`quote.swiss.options.${option.kind}`)}</Text>
          {isCheapest && <Tag label={t("quote.lowest")} tone="green" />}
        </Row>
        <Text variant="label" color={isCheapest ? "green" : "text"}>
          {format.won(option.totalKrw)}
        </Text>
      </Row>
      <SplitBar
        parts={[
          {
            amount: option.totalKrw,
            color: isCheapest ? tones.green.foreground : chartColors.tickets,
          },
        ]}
        fullAmount={options.at(-1)?.totalKrw}
      />
      <Text variant="caption" color="muted">
        {listDetails().join("\n")}
      </Text>
    </Column>
  );
}
