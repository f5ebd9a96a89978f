import { useAtomValue, useSetAtom } from "jotai";
import MoonStar from "lucide-react-native/icons/moon-star";
import { useTranslation } from "react-i18next";
import type { Leg, Recommendation } from "../../api/routes";
import { useCities } from "../../hooks/useCatalog";
import { useRecommendation } from "../../hooks/useRecommendation";
import { draftAtom, updateDraftAtom } from "../../state/draft";
import { Banner, Switch } from "../../ui";

/** Switches to the same cities in an order with night trains, if that has more than `route`. */
export function NightTrainOffer({ route }: { route: Recommendation }) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const draft = useAtomValue(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  const nightRoute = useRecommendation({ ...draft, prefersNightTrains: true }).data;
  const nightTrains = listNightTrains(nightRoute);
  if (!draft.prefersNightTrains && nightTrains.length <= listNightTrains(route).length) return null;

  const title = t("plan.result.nightTrains.title");
  const legs = nightTrains
    .map((leg) => `${getCityName(leg.fromCityId)} → ${getCityName(leg.toCityId)}`)
    .join(", ");
  return (
    <Banner
      icon={MoonStar}
      tone="accent"
      title={title}
      message={
        nightTrains.length > 0
          ? t("plan.result.nightTrains.message", { legs, count: nightTrains.length })
          : t("plan.result.nightTrains.none")
      }
      trailing={
        <Switch
          accessibilityLabel={title}
          isOn={draft.prefersNightTrains}
          onChange={(prefersNightTrains) => updateDraft({ prefersNightTrains })}
        />
      }
    />
  );
}

function listNightTrains(route: Recommendation | undefined): Leg[] {
  return route?.legs.filter((leg) => leg.mode === "nightTrain" && leg.isOvernight) ?? [];
}
