import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useAtomValue } from "jotai";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ApiError } from "../../api/errors";
import { QueryView } from "../../components/QueryView";
import { RouteMap } from "../../components/route/RouteMap";
import { useRecommendation } from "../../hooks/useRecommendation";
import { draftAtom } from "../../state/draft";
import {
  BackButton,
  FloatingHeader,
  HEADER_HEIGHT,
  IconButton,
  MapSheet,
  type MapSheetHandle,
  SCREEN_MARGIN,
  Screen,
  Skeleton,
  SkeletonRows,
} from "../../ui";
import { RefusedRequestState } from "./RefusedRequestState";
import { RouteDetails } from "./RouteDetails";
import { SaveRouteFooter } from "./SaveRouteFooter";

const SNAP_INDEX = { map: 0, split: 1, list: 2 } as const;
const COLLAPSED_SHEET_HEIGHT = 96;
const MAP_SHARE_OF_SCREEN = 0.34;

export function RouteResultScreen() {
  const { t } = useTranslation();
  const draft = useAtomValue(draftAtom);
  const query = useRecommendation(draft);
  const sheet = useRef<MapSheetHandle>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const { top } = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height;
  const [bodyHeight, setBodyHeight] = useState(screenHeight);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEX.split);
  const isMapExpanded = snapIndex === SNAP_INDEX.map;
  const pendingScrollY = useRef<number>(null);
  const sheetHeight = bodyHeight - screenHeight * MAP_SHARE_OF_SCREEN;
  const snapPoints = [COLLAPSED_SHEET_HEIGHT, sheetHeight, bodyHeight - top - HEADER_HEIGHT];

  // The sheet locks its content's scroll offset until it is fully expanded.
  function scrollTo(y: number): void {
    if (snapIndex === SNAP_INDEX.list) {
      scrollView.current?.scrollTo({ y });
      return;
    }
    pendingScrollY.current = y;
    sheet.current?.snapToIndex(SNAP_INDEX.list);
  }

  function showMapAndSummary(): void {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    sheet.current?.snapToIndex(SNAP_INDEX.split);
  }

  function handleSnap(index: number): void {
    setSnapIndex(index);
    if (pendingScrollY.current !== null)
      scrollView.current?.scrollTo({ y: pendingScrollY.current });
    pendingScrollY.current = null;
  }

  return (
    <Screen isFullBleed>
      <View
        style={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <RouteMap
          height={bodyHeight}
          stops={query.data?.stops ?? []}
          insets={{ top: top + 20, bottom: isMapExpanded ? COLLAPSED_SHEET_HEIGHT : sheetHeight }}
        />
        <FloatingHeader>
          <BackButton variant="floating" />
          <IconButton
            icon={isMapExpanded ? Minimize2 : Maximize2}
            variant="floating"
            accessibilityLabel={t(isMapExpanded ? "plan.result.showList" : "plan.result.expandMap")}
            onPress={() =>
              sheet.current?.snapToIndex(isMapExpanded ? SNAP_INDEX.split : SNAP_INDEX.map)
            }
          />
        </FloatingHeader>
        <MapSheet
          ref={sheet}
          snapPoints={snapPoints}
          initialIndex={SNAP_INDEX.split}
          onChange={handleSnap}
        >
          <BottomSheetScrollView ref={scrollView} contentContainerStyle={styles.content}>
            {query.error instanceof ApiError && query.error.status === 422 ? (
              <RefusedRequestState fields={query.error.fields} />
            ) : (
              <QueryView query={query} skeleton={<RouteSkeleton />}>
                {(route) => (
                  <RouteDetails
                    route={route}
                    onScrollTo={scrollTo}
                    onCitiesChange={showMapAndSummary}
                  />
                )}
              </QueryView>
            )}
          </BottomSheetScrollView>
        </MapSheet>
      </View>
      <SaveRouteFooter route={query.isPlaceholderData ? undefined : query.data} />
    </Screen>
  );
}

function RouteSkeleton() {
  return (
    <>
      <Skeleton width="55%" height={28} />
      <SkeletonRows rowCount={3} thumbnail={{ width: 60, height: 76 }} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
