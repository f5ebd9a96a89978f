import { Fragment, memo } from "react";
import { View } from "react-native";
import type { DayPlan, Journey } from "../../utils/dayPlans";
import { DayHeader } from "./DayHeader";
import { DayWarnings } from "./DayWarnings";
import { EmptyDay } from "./EmptyDay";
import { JourneyRow } from "./JourneyRow";
import { NightRow } from "./LineRows";
import { StopDayTimeline, type TimelineProps } from "./StopDayTimeline";

/** It reads nothing of the trip but `plan`, so an edit of another day does not render it. */
export const DayView = memo(function DayView({
  plan,
  ...props
}: TimelineProps & { plan: DayPlan }) {
  const { tripId } = props;

  function renderJourney(journey: Journey) {
    const key = journey.kind === "segment" ? journey.segment.id : journey.toCityId;
    return <JourneyRow key={key} tripId={tripId} journey={journey} />;
  }

  return (
    <>
      <DayHeader tripId={tripId} plan={plan} />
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
