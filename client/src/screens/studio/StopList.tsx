import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { Button, playSelectionHaptic, SCREEN_MARGIN } from "../../ui";
import { LEG_ROW_HEIGHT, LegRow } from "./LegRow";
import { LegSheet } from "./LegSheet";
import { STOP_ROW_HEIGHT, StopRow } from "./StopRow";
import { StopSheet } from "./StopSheet";
import type { RoutePlan } from "./useRoutePlan";
import type { StopActions } from "./useStopActions";

type Props = {
  plan: RoutePlan;
  selectedIndex: number;
  actions: StopActions;
  header: ReactNode;
  onAddCity: () => void;
  onRefresh: () => Promise<void>;
};

export function StopList({ plan, selectedIndex, actions, header, onAddCity, onRefresh }: Props) {
  const { t } = useTranslation();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  const [openSheet, setOpenSheet] = useState<{ kind: "stop" | "leg"; stopId: string }>();
  const sheetIndex = plan.stops.findIndex(({ id }) => id === openSheet?.stopId);
  const SheetComponent = openSheet?.kind === "leg" ? LegSheet : StopSheet;
  const measuredStopCount = useRef(plan.stops.length);
  const openStopSheet = useCallback((stopId: string) => setOpenSheet({ kind: "stop", stopId }), []);
  const openLegSheet = useCallback((stopId: string) => setOpenSheet({ kind: "leg", stopId }), []);

  function scrollToAddedStop(): void {
    if (plan.stops.length > measuredStopCount.current) {
      const y = (selectedIndex - 1) * (STOP_ROW_HEIGHT + LEG_ROW_HEIGHT);
      scrollView.current?.scrollTo({ y: Math.max(0, y) });
    }
    measuredStopCount.current = plan.stops.length;
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToAddedStop}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        {header}
        <View role="list">
          <Sortable.Grid
            activeItemScale={1.02}
            activeItemShadowOpacity={0}
            autoScrollActivationOffset={STOP_ROW_HEIGHT / 2}
            customHandle
            data={plan.stops}
            dragActivationDelay={0}
            inactiveItemOpacity={0.7}
            overDrag="vertical"
            scrollableRef={scrollView}
            onDragStart={() => setIsDragging(true)}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ data, fromIndex, toIndex }) => {
              setIsDragging(false);
              const stop = data[toIndex];
              if (stop && fromIndex !== toIndex) actions.moveStop(stop, toIndex);
            }}
            renderItem={({ item: stop, index }) => (
              <View>
                <StopRow
                  stop={stop}
                  index={index}
                  stopCount={plan.stops.length}
                  isSelected={index === selectedIndex}
                  arrivalAirportId={plan.arrivalAirportId}
                  actions={actions}
                  onOpenOptions={openStopSheet}
                />
                <View style={styles.leg}>
                  {index < plan.legs.length && !isDragging && (
                    <LegRow
                      stopId={stop.id}
                      leg={plan.legs[index] ?? null}
                      options={plan.legOptions[index] ?? []}
                      isLoading={plan.isLoadingLegs && !plan.legs[index]}
                      onOpenOptions={openLegSheet}
                    />
                  )}
                </View>
              </View>
            )}
          />
        </View>
        <View style={styles.footer}>
          <Button
            label={t("studio.addCity")}
            icon={Plus}
            variant="secondary"
            size="medium"
            onPress={onAddCity}
          />
        </View>
      </Animated.ScrollView>
      {sheetIndex >= 0 && (
        <SheetComponent
          index={sheetIndex}
          plan={plan}
          actions={actions}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  // The last stop has this gap too, so that rows keep one height during a drag.
  leg: { minHeight: LEG_ROW_HEIGHT },
  footer: { marginTop: -20 },
});
