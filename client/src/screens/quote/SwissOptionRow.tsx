import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { SplitBar } from "../../components/prices/SplitBar";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Column, chartColors, Row, Tag, Text, tones } from "../../ui";

type Props = { option: Schemas["SwissOption"]; comparison: Schemas["SwissComparison"] };

export function SwissOptionRow({ option, comparison }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const { getCityName } = useCities();
  const { car, options } = comparison;
  const isCheapest = option === options[0];

  function formatHolders(): string {
    const { adult = 0, youth = 0, child = 0, infant = 0 } = comparison.holderCounts;
    return [
      adult && t("quote.adults", { count: adult }),
      youth && t("quote.swiss.youths", { count: youth }),
      child + infant && t("quote.swiss.freeChildren", { count: child + infant }),
    ]
      .filter(Boolean)
      .join(", ");
  }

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
    if (option.kind === "halfFare" || !option.validity) return [formatHolders(), costs];
    const use = [labels.validity(option.validity), labels.dates(option.passDates)];
    return [use.filter(Boolean).join(" · "), formatHolders(), costs];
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
