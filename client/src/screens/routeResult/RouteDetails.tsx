import { useAtomValue } from "jotai";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Recommendation } from "../../api/routes";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { draftAtom } from "../../state/draft";
import { Banner, Button } from "../../ui";
import { getNightsLimit } from "../../utils/tripLimits";
import { NightTrainOffer } from "./NightTrainOffer";
import { OmittedCities, SuggestedCities } from "./RouteAdjustments";
import { RouteSummary } from "./RouteSummary";

type Props = { route: Recommendation; onScrollTo: (y: number) => void };

export function RouteDetails({ route, onScrollTo }: Props) {
  const { t } = useTranslation();
  const draft = useAtomValue(draftAtom);
  const timelineEndY = useRef(0);
  const omittedCount = route.omittedCityIds.length;
  const stops = route.stops.map((stop) => ({
    ...stop,
    tag: draft.requiredCityIds.includes(stop.cityId) ? t("plan.result.mustSeeTag") : undefined,
  }));
  return (
    <>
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
              onPress={() => onScrollTo(timelineEndY.current)}
            />
          }
        />
      )}
      {stops.length > 1 && <NightTrainOffer route={route} />}
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          timelineEndY.current = layout.y + layout.height;
        }}
      >
        <RouteTimeline
          stops={stops}
          legs={route.legs}
          flights={route.flights}
          isLastNightOnPlane={route.totalNights < getNightsLimit(draft.days)}
        />
      </View>
      <OmittedCities cityIds={route.omittedCityIds} onRequire={() => onScrollTo(0)} />
      <SuggestedCities route={route} onAdd={() => onScrollTo(0)} />
    </>
  );
}
