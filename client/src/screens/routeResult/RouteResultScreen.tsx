import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useAtomValue } from "jotai";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ApiError } from "../../api/errors";
import type { Recommendation } from "../../api/routes";
import { QueryView } from "../../components/QueryView";
import { RouteMap } from "../../components/route/RouteMap";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { useRecommendation } from "../../hooks/useRecommendation";
import { type Draft, draftAtom } from "../../state/draft";
import {
  BackButton,
  Banner,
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
import { getNightsLimit } from "../../utils/tripLimits";
import { RefusedRequestState } from "./RefusedRequestState";
import { OmittedCities, SuggestedCities } from "./RouteAdjustments";
import { RouteSummary } from "./RouteSummary";
import { SaveRouteFooter } from "./SaveRouteFooter";

const COLLAPSED_SHEET_HEIGHT = 96;
const MAP_SHARE_OF_SCREEN = 0.34;

export function RouteResultScreen() {
  const { t } = useTranslation();
  const draft = useAtomValue(draftAtom);
  const query = useRecommendation(draft);
  const sheet = useRef<MapSheetHandle>(null);
  const { top } = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height;
  const [bodyHeight, setBodyHeight] = useState(screenHeight);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const sheetHeight = bodyHeight - screenHeight * MAP_SHARE_OF_SCREEN;
  const snapPoints = [COLLAPSED_SHEET_HEIGHT, sheetHeight, bodyHeight - top - HEADER_HEIGHT];

  return (
    <Screen isFullBleed>
      <View
        style={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <RouteMap
          height={bodyHeight}
          stops={query.data?.stops ?? []}
          insets={{ top: top + 12, bottom: isMapExpanded ? COLLAPSED_SHEET_HEIGHT : sheetHeight }}
        />
        <FloatingHeader>
          <BackButton variant="floating" />
          <IconButton
            icon={isMapExpanded ? Minimize2 : Maximize2}
            variant="floating"
            accessibilityLabel={t(isMapExpanded ? "plan.result.showList" : "plan.result.expandMap")}
            onPress={() => sheet.current?.snapToIndex(isMapExpanded ? 1 : 0)}
          />
        </FloatingHeader>
        <MapSheet
          ref={sheet}
          snapPoints={snapPoints}
          initialIndex={1}
          onChange={(index) => setIsMapExpanded(index === 0)}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            {query.error instanceof ApiError && query.error.status === 422 ? (
              <RefusedRequestState fields={query.error.fields} />
            ) : (
              <QueryView query={query} skeleton={<RouteSkeleton />}>
                {(route) => <RouteDetails route={route} draft={draft} />}
              </QueryView>
            )}
          </BottomSheetScrollView>
        </MapSheet>
      </View>
      <SaveRouteFooter route={query.isPlaceholderData ? undefined : query.data} />
    </Screen>
  );
}

function RouteDetails({ route, draft }: { route: Recommendation; draft: Draft }) {
  const { t } = useTranslation();
  const omittedCount = route.omittedCityIds.length;
  return (
    <>
      <RouteSummary route={route} draft={draft} />
      {omittedCount > 0 && (
        <Banner
          icon={CalendarX}
          tone="amber"
          title={t("plan.result.omittedTitle", { count: omittedCount, days: draft.days })}
          message={t("plan.result.omittedHint")}
        />
      )}
      <RouteTimeline
        {...route}
        isLastNightOnPlane={route.totalNights < getNightsLimit(draft.days)}
      />
      <OmittedCities cityIds={route.omittedCityIds} />
      <SuggestedCities route={route} />
    </>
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
