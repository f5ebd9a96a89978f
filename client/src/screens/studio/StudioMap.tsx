import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useAdapters } from "../../adapters";
import type { Coordinate, MapBounds, MapPin, MapViewProps } from "../../adapters/map";
import { layOutPins, type Viewport } from "../../components/route/pinLayout";
import { useCatalog, useCities } from "../../hooks/useCatalog";
import { COUNTRY_ZOOM, useFittedCamera } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import { MAX_FONT_SCALE } from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import type { Stop } from "./stopEdits";
import type { StopActions } from "./useStopActions";

type Props = {
  stops: Pick<Stop, "id" | "cityId">[];
  /** The ids of the cities that the route's line passes. */
  path: string[];
  selectedIndex: number;
  actions: StopActions;
  insets: MapViewProps["insets"];
  height: number;
};

export const StudioMap = memoDeep(function StudioMap({
  stops,
  path,
  selectedIndex,
  actions,
  insets,
  height,
}: Props) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const format = useFormat();
  const { getCity, getCities } = useCities();
  const catalog = useCatalog().data;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [viewport, setViewport] = useState<Viewport>();
  const cityIds = stops.map((stop) => stop.cityId);
  const camera = useFittedCamera(useFramedCities(cityIds, viewport), insets, COUNTRY_ZOOM, height);

  const candidates = useMemo(
    () =>
      [...(catalog?.cities ?? [])]
        .sort((first, second) => first.rank - second.rank)
        .map((city) => ({
          id: city.id,
          coordinate: city,
          appearance: { kind: "candidate" } as const,
          label: format.name(city),
          accessibilityLabel: t("studio.add", { city: format.name(city) }),
        })),
    [catalog, format, t],
  );
  const candidatePins = candidates
    .filter(({ id }) => !cityIds.includes(id))
    .map((pin) => ({ ...pin, onPress: () => actions.addCity(pin.coordinate) }));

  // A city that is visited twice has one pin: that of its selected visit, or else of its first.
  const stopPins = stops.flatMap((stop, index): MapPin[] => {
    const city = getCity(stop.cityId);
    const isCitySelected = cityIds[selectedIndex] === stop.cityId;
    const pinnedIndex = isCitySelected ? selectedIndex : cityIds.indexOf(stop.cityId);
    if (!city || index !== pinnedIndex) return [];
    const number = index + 1;
    return [
      {
        id: stop.id,
        coordinate: city,
        appearance: { kind: "number", number },
        label: format.name(city),
        accessibilityLabel: t("studio.stop.pin", { number, city: format.name(city) }),
        onPress: () => actions.removeStop(stop.id),
      },
    ];
  });

  return (
    <MapView
      camera={camera}
      insets={insets}
      lines={[{ id: "route", coordinates: getCities(path) }]}
      pins={viewport ? layOutPins(stopPins, candidatePins, viewport, fontScale) : stopPins}
      onViewportChange={setViewport}
    />
  );
});

/** The cities that the camera fits. They change only when a new stop lies outside the viewport. */
function useFramedCities(cityIds: string[], viewport: Viewport | undefined): Coordinate[] {
  const { getCities } = useCities();
  const [framedIds, setFramedIds] = useState(cityIds);
  const [previousIds, setPreviousIds] = useState(cityIds);
  if (previousIds.join() !== cityIds.join()) {
    setPreviousIds(cityIds);
    const addedCities = getCities(cityIds.filter((cityId) => !previousIds.includes(cityId)));
    if (viewport && addedCities.some((city) => !isInBounds(city, viewport.bounds))) {
      setFramedIds(cityIds);
    }
  }
  return getCities(framedIds);
}

function isInBounds({ lat, lng }: Coordinate, { north, south, east, west }: MapBounds): boolean {
  return lat < north && lat > south && lng < east && lng > west;
}
