import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { EstimateTag } from "../../components/prices/EstimateTag";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import {
  Button,
  Column,
  ListCard,
  Row,
  SectionHeader,
  SelectionMark,
  Text,
  Touchable,
} from "../../ui";
import type { SectionProps } from "./QuoteDetails";
import { SwissOptionRow } from "./SwissOptionRow";

type Props = { comparison: Schemas["SwissComparison"]; onChange: SectionProps["onChange"] };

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
          <SwissOptionRow key={option.kind} option={option} comparison={comparison} />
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
