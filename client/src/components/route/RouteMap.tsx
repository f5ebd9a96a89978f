import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAdapters } from "../../adapters";
import type { MapPin, MapViewProps } from "../../adapters/map";
import { useCities } from "../../hooks/useCatalog";
import { COUNTRY_ZOOM, useFittedCamera } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import { layOutPins, type Viewport } from "./pinLayout";

type Props = {
  stops: { cityId: string; enRoute?: string[] }[];
  height?: number;
  insets: MapViewProps["insets"];
};

export function RouteMap({ stops, height, insets }: Props) {
  const { MapView } = useAdapters();
  const format = useFormat();
  const { getCities } = useCities();
  const { fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport>();
  const cities = getCities(stops.map((stop) => stop.cityId));
  const path = getCities(stops.flatMap((stop) => [stop.cityId, ...(stop.enRoute ?? [])]));
  const camera = useFittedCamera(path, insets, COUNTRY_ZOOM, height);

  const stopPins = cities.map(
    (city, index): MapPin => ({
      id: `stop-${index}`,
      coordinate: city,
      appearance: { kind: "number", number: index + 1 },
      label: format.name(city),
      accessibilityLabel: `${index + 1}. ${format.name(city)}`,
    }),
  );
  const waypoints = [...new Set(path)]
    .filter((city) => !cities.includes(city))
    .map(
      (city): MapPin => ({
        id: city.id,
        coordinate: city,
        appearance: { kind: "waypoint" },
        accessibilityLabel: format.name(city),
      }),
    );
  return (
    <MapView
      camera={camera}
      insets={insets}
      lines={[{ id: "route", coordinates: path }]}
      pins={[
        ...waypoints,
        ...(viewport ? layOutPins(stopPins, [], viewport, fontScale) : stopPins),
      ]}
      onViewportChange={setViewport}
    />
  );
}
