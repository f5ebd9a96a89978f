import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { FeedFilters } from "../../api/explore";
import { ChoiceList } from "../../components/ChoiceList";
import { useCities } from "../../hooks/useCatalog";
import { Chip, ChipRow, Sheet } from "../../ui";

const SORTS = ["newest", "mostLiked"] as const;
const COMPANIONS = ["couple", "family", "solo", "friends"] as const;
const LENGTHS = [
  { name: "any", minDays: undefined, maxDays: undefined },
  { name: "short", minDays: undefined, maxDays: 7 },
  { name: "medium", minDays: 8, maxDays: 14 },
  { name: "long", minDays: 15, maxDays: undefined },
] as const;

type Props = { filters: FeedFilters; onChange: (filters: FeedFilters) => void };

export function FilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const [openSheet, setOpenSheet] = useState<"party" | "length" | null>(null);
  const { cityId, companions } = filters;
  const length =
    LENGTHS.find((item) => item.minDays === filters.minDays && item.maxDays === filters.maxDays) ??
    LENGTHS[0];

  function changeFilters(changes: FeedFilters): void {
    onChange({ ...filters, ...changes });
    setOpenSheet(null);
  }

  return (
    <>
      <ChipRow>
        {cityId ? (
          <Chip
            label={getCityName(cityId)}
            icon={X}
            isSelected
            onPress={() => changeFilters({ cityId: undefined })}
          />
        ) : null}
        {SORTS.map((sort) => (
          <Chip
            key={sort}
            label={t(`explore.sorts.${sort}`)}
            isSelected={sort === filters.sort}
            onPress={() => changeFilters({ sort })}
          />
        ))}
        <Chip
          label={t(companions ? `common.companions.${companions}` : "explore.party")}
          hasOptions
          isSelected={Boolean(companions)}
          onPress={() => setOpenSheet("party")}
        />
        <Chip
          label={t(length.name === "any" ? "explore.length" : `explore.lengths.${length.name}`)}
          hasOptions
          isSelected={length.name !== "any"}
          onPress={() => setOpenSheet("length")}
        />
      </ChipRow>
      {openSheet === "party" && (
        <Sheet title={t("explore.party")} onClose={() => setOpenSheet(null)}>
          <ChoiceList<FeedFilters["companions"]>
            options={[
              { value: undefined, label: t("explore.anyParty") },
              ...COMPANIONS.map((value) => ({ value, label: t(`common.companions.${value}`) })),
            ]}
            value={companions}
            onChange={(value) => changeFilters({ companions: value })}
          />
        </Sheet>
      )}
      {openSheet === "length" && (
        <Sheet title={t("explore.length")} onClose={() => setOpenSheet(null)}>
          <ChoiceList
            options={LENGTHS.map((value) => ({ value, label: t(`explore.lengths.${value.name}`) }))}
            value={length}
            onChange={({ minDays, maxDays }) => changeFilters({ minDays, maxDays })}
          />
        </Sheet>
      )}
    </>
  );
}
