import { useAdapters } from "../../adapters";
import type { MapPin, MapViewProps } from "../../adapters/map";
import { useCities } from "../../hooks/useCatalog";
import { COUNTRY_ZOOM, useFittedCamera } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import { createStopPins } from "./stopPins";

type Props = { stops: { cityId: string; enRoute?: string[] }[]; insets: MapViewProps["insets"] };

export function RouteMap({ stops, insets }: Props) {
  const { MapView } = useAdapters();
  const format = useFormat();
  const { getCities } = useCities();
  const cities = getCities(stops.map((stop) => stop.cityId));
  const path = getCities(stops.flatMap((stop) => [stop.cityId, ...(stop.enRoute ?? [])]));
  const camera = useFittedCamera(path, insets, COUNTRY_ZOOM);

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
      pins={[...waypoints, ...createStopPins(cities, camera, format.name)]}
    />
  );
}
