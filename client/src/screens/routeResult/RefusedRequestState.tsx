import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";
import { draftAtom, updateDraftAtom } from "../../state/draft";
import { IconTile, StateCard } from "../../ui";

type Cause = "mustSees" | "flightCities" | "startDate" | "cities" | "setup";

function getCause(fields: Record<string, string>, hasMustSees: boolean): Cause {
  if (fields.startDate) return "startDate";
  if (fields.cities) return "cities";
  if (fields.requiredCityIds && hasMustSees) return "mustSees";
  if (fields.requiredCityIds || fields.lastCityId) return "flightCities";
  return "setup";
}

/** A 422 from the recommender, which a retry cannot fix. `fields` are those that it names. */
export function RefusedRequestState({ fields }: { fields: Record<string, string> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requiredCityIds } = useAtomValue(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  const cause = getCause(fields, requiredCityIds.length > 0);

  function resolveCause(): void {
    if (cause === "mustSees") updateDraft({ requiredCityIds: requiredCityIds.slice(0, -1) });
    else navigation.dispatch(StackActions.popTo(cause === "cities" ? "CardPicker" : "TripSetup"));
  }

  return (
    <StateCard
      illustration={<IconTile icon={CalendarX} tone="amber" size={64} isRound />}
      title={t(`plan.result.refusals.${cause}.title`)}
      message={t(`plan.result.refusals.${cause}.message`)}
      action={{ label: t(`plan.result.refusals.${cause}.action`), onPress: resolveCause }}
    />
  );
}
