import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useAction } from "../../hooks/useAction";
import { useDayItemEdits } from "../../hooks/useDayItemEdits";
import type { DayItem } from "../../sync";
import { playSelectionHaptic } from "../../ui";
import type { SegmentEvent, StopDayPlan } from "../../utils/dayPlans";
import { moveItemToIndex } from "../../utils/itemOrder";
import { isCheckIn } from "../../utils/timeline";
import { ItemCard } from "./ItemCard";
import { EventRow, WaypointRow } from "./LineRows";
import { LocalLegRow } from "./LocalLegRow";
import { NumberMarker, TimelineRow } from "./TimelineRow";

export type TimelineProps = {
  tripId: string;
  canEdit: boolean;
  isQueueWaiting: boolean;
  scrollView: AnimatedRef<Animated.ScrollView>;
};

export function StopDayTimeline({ stopDay, ...props }: TimelineProps & { stopDay: StopDayPlan }) {
  const { t } = useTranslation();
  const { tripId, canEdit } = props;
  const { origin, entries, laterEvents, finalLeg, destination } = stopDay;
  const [isDragging, setIsDragging] = useState(false);
  const { changeItems } = useDayItemEdits(tripId);
  const move = useAction(({ item, toIndex }: { item: DayItem; toIndex: number }) => {
    const items = entries.map((entry) => entry.item);
    return changeItems(moveItemToIndex(items, item, toIndex), t("itinerary.reordered"));
  });

  function listMoves(item: DayItem, index: number): Parameters<typeof ItemCard>[0]["moves"] {
    const targets = [
      { name: "moveUp", toIndex: index - 1 },
      { name: "moveDown", toIndex: index + 1 },
    ] as const;
    return targets
      .filter(({ toIndex }) => canEdit && entries[toIndex])
      .map(({ name, toIndex }) => ({ name, run: () => move.mutate({ item, toIndex }) }));
  }

  function renderEvent(event: SegmentEvent) {
    return <EventRow key={event.segment.id} tripId={tripId} event={event} />;
  }

  const firstEvents = entries[0]?.earlierEvents ?? laterEvents;
  // A check-in or check-out already names the stay.
  const isOriginNamed =
    origin?.kind === "stay" && firstEvents.some(({ segment }) => segment.type === "stay");
  const hasLegs = finalLeg !== null || entries.some((entry) => entry.inboundLeg);
  return (
    <>
      {origin && hasLegs && !isOriginNamed && <WaypointRow waypoint={origin} />}
      <View role="list">
        <Sortable.Grid
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          customHandle
          data={entries}
          dragActivationDelay={0}
          inactiveItemOpacity={0.7}
          itemEntering={null}
          itemExiting={null}
          keyExtractor={({ item }) => item.id}
          overDrag="vertical"
          scrollableRef={props.scrollView}
          onDragStart={() => setIsDragging(true)}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            setIsDragging(false);
            const item = data[toIndex]?.item;
            if (item && fromIndex !== toIndex) move.mutate({ item, toIndex });
          }}
          renderItem={({ item: entry, index }) => (
            <View>
              {/* Hidden rather than removed, so that rows keep their height during a drag. */}
              <View style={[index > 0 && styles.gap, isDragging && styles.hidden]}>
                {entry.earlierEvents.map(renderEvent)}
                {entry.inboundLeg && <LocalLegRow leg={entry.inboundLeg} />}
              </View>
              <TimelineRow marker={<NumberMarker number={entry.number} />} time={entry.time}>
                <ItemCard
                  tripId={tripId}
                  entry={entry}
                  isQueueWaiting={props.isQueueWaiting}
                  moves={listMoves(entry.item, index)}
                />
              </TimelineRow>
            </View>
          )}
        />
      </View>
      {laterEvents.filter((event) => !isCheckIn(event)).map(renderEvent)}
      {finalLeg && <LocalLegRow leg={finalLeg} />}
      {laterEvents.filter(isCheckIn).map(renderEvent)}
      {finalLeg && destination?.kind === "station" && <WaypointRow waypoint={destination} />}
    </>
  );
}

const styles = StyleSheet.create({ gap: { minHeight: 8 }, hidden: { opacity: 0 } });
