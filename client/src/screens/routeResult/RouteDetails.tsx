import { useAtomValue } from "jotai";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { Recommendation } from "../../api/routes";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { draftAtom } from "../../state/draft";
import { Banner, Button, Column } from "../../ui";
import { getNightsLimit } from "../../utils/tripLimits";
import { NightTrainOffer } from "./NightTrainOffer";
import { OmittedCities, SuggestedCities } from "./RouteAdjustments";
import { RouteSummary } from "./RouteSummary";

type Props = { route: Recommendation; onScrollTo: (y: number) => void; onCitiesChange: () => void };

export function RouteDetails({ route, onScrollTo, onCitiesChange }: Props) {
  const { t } = useTranslation();
  const draft = useAtomValue(draftAtom);
  const routeHeight = useRef(0);
  const omittedCount = route.omittedCityIds.length;
  const stops = route.stops.map((stop) => ({
    ...stop,
    tag: draft.requiredCityIds.includes(stop.cityId) ? t("plan.result.mustSeeTag") : undefined,
  }));
  return (
    <>
      <Column
        gap={16}
        onLayout={(event) => {
          routeHeight.current = event.nativeEvent.layout.height;
        }}
      >
        <RouteSummary route={route} draft={draft} />
        {omittedCount > 0 && (
          <Banner
            icon={CalendarX}
            tone="amber"
            title={t("plan.result.omittedTitle", { count: omittedCount, days: draft.days })}
            message={t("plan.result.omittedHint")}
            trailing={
              <Button
                label={t("plan.result.showOmitted")}
                variant="surface"
                size="small"
                onPress={() => onScrollTo(routeHeight.current)}
              />
            }
          />
        )}
        {stops.length > 1 && <NightTrainOffer route={route} />}
        <RouteTimeline
          stops={stops}
          legs={route.legs}
          flights={route.flights}
          isLastNightOnPlane={route.totalNights < getNightsLimit(draft.days)}
        />
      </Column>
      <OmittedCities cityIds={route.omittedCityIds} onRequire={onCitiesChange} />
      <SuggestedCities route={route} onAdd={onCitiesChange} />
    </>
  );
}
