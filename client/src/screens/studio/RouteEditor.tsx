import History from "lucide-react-native/icons/history";
import Users from "lucide-react-native/icons/users";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CitySearchSheet } from "../../components/CitySearchSheet";
import { OfflineBanner } from "../../components/OfflineBanner";
import { refreshTrip, type Trip } from "../../sync";
import { Banner, Column, MapSheet, type MapSheetHandle } from "../../ui";
import { NightsWarning } from "./NightsWarning";
import { OptimizationSheet } from "./OptimizationSheet";
import { PopularitySheet } from "./PopularitySheet";
import { RouteTotals } from "./RouteTotals";
import { StopList } from "./StopList";
import { StudioHeader } from "./StudioHeader";
import { StudioMap } from "./StudioMap";
import { useRouteDraft } from "./useRouteDraft";
import { useRoutePlan } from "./useRoutePlan";
import { useSaveRoute } from "./useSaveRoute";
import { useStopActions } from "./useStopActions";
import { SNAP_INDEX, useStudioLayout } from "./useStudioLayout";

export function RouteEditor({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const draft = useRouteDraft(trip);
  const plan = useRoutePlan(trip, draft.changes);
  const { actions, selectedIndex } = useStopActions(trip, draft, plan);
  const { saveRoute, isSaving } = useSaveRoute(trip, draft, plan);
  const layout = useStudioLayout();
  const routeSheet = useRef<MapSheetHandle>(null);
  const [openSheet, setOpenSheet] = useState<"search" | "optimization">();
  const isListExpanded = layout.snapIndex === SNAP_INDEX.list;
  const cityIds = plan.stops.map((stop) => stop.cityId);
  const path = cityIds.flatMap((id, index) => [id, ...(plan.legs[index]?.enRouteCityIds ?? [])]);

  const banners = (
    <>
      <OfflineBanner message={t("studio.offline")} />
      {draft.isRestored && (
        <Banner
          icon={History}
          tone="accent"
          title={t("studio.restoredTitle")}
          message={t("studio.restoredMessage")}
        />
      )}
      {draft.hasRemoteChange && !isSaving && (
        <Banner
          icon={Users}
          tone="amber"
          title={t("studio.remoteChangeTitle")}
          message={t("studio.remoteChangeMessage")}
        />
      )}
    </>
  );

  return (
    <View style={styles.screen} onLayout={layout.onLayout}>
      <StudioMap
        stops={plan.stops.map(({ id, cityId }) => ({ id, cityId }))}
        path={path}
        selectedIndex={selectedIndex}
        actions={actions}
        insets={layout.mapInsets}
        height={layout.height}
      />
      <StudioHeader
        canSave={plan.excessNights === 0 && !isSaving}
        canUndo={draft.canUndo}
        isListExpanded={isListExpanded}
        onSave={saveRoute}
        onUndo={draft.undoEdit}
        onSearch={() => setOpenSheet("search")}
        onToggleList={() =>
          routeSheet.current?.snapToIndex(isListExpanded ? SNAP_INDEX.split : SNAP_INDEX.list)
        }
      />
      {/* Only its handle moves this sheet, so that a swipe over the list always scrolls. */}
      <MapSheet
        ref={routeSheet}
        background="page"
        enableContentPanningGesture={false}
        initialIndex={SNAP_INDEX.split}
        snapPoints={layout.snapPoints}
        onChange={layout.setSnapIndex}
      >
        <Column gap={10} style={{ height: layout.routeContentHeight }}>
          <RouteTotals plan={plan} onOptimize={() => setOpenSheet("optimization")} />
          <StopList
            plan={plan}
            selectedIndex={selectedIndex}
            actions={actions}
            header={banners}
            onAddCity={() => setOpenSheet("search")}
            onRefresh={() => refreshTrip(trip.id)}
          />
        </Column>
      </MapSheet>
      {plan.excessNights > 0 && (
        <NightsWarning plan={plan} bottom={layout.warningBottom} onExtend={draft.setDays} />
      )}
      <PopularitySheet
        cityIds={cityIds}
        selectedIndex={selectedIndex}
        onAddCity={actions.addCity}
        collapsedHeight={layout.popularityHeight}
      />
      {openSheet === "search" && (
        <CitySearchSheet
          title={t("studio.addCity")}
          onClose={() => setOpenSheet(undefined)}
          onSelect={(city) => {
            setOpenSheet(undefined);
            actions.addCity(city);
          }}
        />
      )}
      {openSheet === "optimization" && (
        <OptimizationSheet
          plan={plan}
          onApply={(stops) => draft.editStops(() => stops)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
