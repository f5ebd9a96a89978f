import { useAtomValue, useSetAtom } from "jotai";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CitySearchSheet } from "../../components/CitySearchSheet";
import { listCardCityIds, useCards } from "../../hooks/useCards";
import { useCities } from "../../hooks/useCatalog";
import { draftAtom, updateDraftAtom } from "../../state/draft";
import { LinkButton, ListCard, ListRow, SectionHeader } from "../../ui";

const FIELDS = [
  { name: "firstCityId", icon: PlaneLanding },
  { name: "lastCityId", icon: PlaneTakeoff },
] as const;

type FieldName = (typeof FIELDS)[number]["name"];

/** The first and last city of a traveller who already holds flights. */
export function FlightCitiesField() {
  const { t } = useTranslation();
  const draft = useAtomValue(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  const [openField, setOpenField] = useState<FieldName | null>(null);
  const { getCities, getCityName } = useCities();
  const pickedCities = getCities(useCards(draft.pickedIds).flatMap(listCardCityIds));

  return (
    <>
      <SectionHeader
        title={t("plan.setup.flightsTitle")}
        subtitle={t("plan.setup.optional")}
        trailing={
          (draft.firstCityId || draft.lastCityId) && (
            <LinkButton
              label={t("common.clear")}
              onPress={() => updateDraft({ firstCityId: null, lastCityId: null })}
            />
          )
        }
      />
      <ListCard inset={48}>
        {FIELDS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`plan.setup.${name}`)}
            value={getCityName(draft[name] ?? "") || t("plan.setup.anyCity")}
            onPress={() => setOpenField(name)}
          />
        ))}
      </ListCard>
      {openField && (
        <CitySearchSheet
          title={t(`plan.setup.${openField}`)}
          suggestedCities={pickedCities}
          onSelect={(city) => {
            updateDraft({ [openField]: city.id });
            setOpenField(null);
          }}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
