import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useAdapters } from "../../adapters";
import type { Coordinate, MapPin } from "../../adapters/map";
import { createDayLines, createDayPins } from "../../components/itinerary/dayMap";
import { layOutPins, type Viewport } from "../../components/route/pinLayout";
import { useCities } from "../../hooks/useCatalog";
import { STREET_ZOOM, useFittedCamera } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import type { AgendaRow } from "../../utils/agenda";
import type { DayPlan } from "../../utils/dayPlans";
import type { MapFrame } from "./MapLayout";

const CITY_ZOOM = 12;

type Props = MapFrame & {
  plan: DayPlan;
  /** Shown on a day without a stop. */
  lastCityId: string;
  focusedRow: AgendaRow | undefined;
  /** The places up to this number have been reached. */
  reachedNumber: number;
  position: Coordinate | null;
  isCenteredOnPosition: boolean;
  onFocus: (rowId: string) => void;
};

/** On a day with several stops, it shows that of the focused item. */
export function TodayMap({ plan, focusedRow, position, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { MapView } = useAdapters();
  const { getCities } = useCities();
  const { fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport>();
  const focusedDays = plan.stopDays.filter(({ entries }) =>
    entries.some(({ item }) => item.id === focusedRow?.id),
  );
  const stopDays = focusedDays.length > 0 ? focusedDays : plan.stopDays;
  const pins = createDayPins(stopDays, format, {
    selectedItemId: focusedRow?.id,
    onPressItem: props.onFocus,
  });
  const cities = getCities(
    stopDays.length > 0 ? stopDays.map(({ cityId }) => cityId) : [props.lastCityId],
  );
  const hasAllCities = pins.length > 0 && stopDays.length === 1;
  const fittedCamera = useFittedCamera(
    [...pins.map((pin) => pin.coordinate), ...(hasAllCities ? [] : cities)],
    props.windowInsets,
    hasAllCities ? STREET_ZOOM : CITY_ZOOM,
  );
  const camera =
    position && props.isCenteredOnPosition ? { center: position, zoom: STREET_ZOOM } : fittedCamera;

  const positionPins: MapPin[] = (position ? [position] : []).map((coordinate) => ({
    id: "position",
    coordinate,
    appearance: { kind: "position" },
    accessibilityLabel: t("onTrip.here"),
    label: t("onTrip.here"),
  }));
  const allPins = [...positionPins, ...pins];
  return (
    <MapView
      camera={camera}
      insets={props.insets}
      lines={createDayLines(stopDays, props.reachedNumber)}
      pins={viewport ? layOutPins(allPins, [], viewport, fontScale) : allPins}
      onViewportChange={setViewport}
    />
  );
}
