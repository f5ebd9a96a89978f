import { useNavigation } from "@react-navigation/native";
import Box from "lucide-react-native/icons/box";
import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDayTitle } from "../../components/itinerary/useDayTitle";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, Column, Row, Text } from "../../ui";
import { type DayPlan, type Journey, listPlaceEntries } from "../../utils/dayPlans";
import { DayWarnings } from "./DayWarnings";
import { EmptyDay } from "./EmptyDay";
import { JourneyRow } from "./JourneyRow";
import { NightRow } from "./StayRows";
import { StopDayTimeline, type TimelineProps } from "./StopDayTimeline";

/** It reads nothing of the trip but `plan`, so an edit of another day does not render it. */
export const DayView = memo(function DayView({
  plan,
  ...props
}: TimelineProps & { plan: DayPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { tripId } = props;
  const title = useDayTitle(plan);
  const placeCount = listPlaceEntries(plan).length;
  const facts = [
    format.date(plan.date, "weekdayDayMonth"),
    placeCount > 0 && t("itinerary.placeCount", { count: placeCount }),
  ];

  function renderJourney(journey: Journey) {
    const key = journey.kind === "segment" ? journey.segment.id : journey.toCityId;
    return <JourneyRow key={key} tripId={tripId} journey={journey} />;
  }

  return (
    <>
      <Row gap={12}>
        <Column flex gap={2}>
          <Text variant="title2" role="heading">
            {[t("trips.dayNumber", { number: plan.dayNumber }), title].filter(Boolean).join(" · ")}
          </Text>
          <Text variant="bodySmall" color="muted">
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        {placeCount > 0 && (
          <Button
            label={t("itinerary.preview.title")}
            icon={Box}
            variant="surface"
            size="small"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate("DayPreview", { tripId, date: plan.date })}
          />
        )}
      </Row>
      <DayWarnings plan={plan} />
      <View>
        {plan.arrivals.map(renderJourney)}
        {plan.stopDays.map((stopDay) => (
          <Fragment key={stopDay.stopId}>
            <StopDayTimeline stopDay={stopDay} {...props} />
            {stopDay.departures.map(renderJourney)}
          </Fragment>
        ))}
        <EmptyDay tripId={tripId} plan={plan} canEdit={props.canEdit} />
        {plan.night && <NightRow tripId={tripId} night={plan.night} />}
      </View>
    </>
  );
});
