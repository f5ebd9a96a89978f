import { useWindowDimensions } from "react-native";
import type { Coordinate, MapCamera, MapViewProps } from "../adapters/map";
import { fitCamera } from "../utils/mercator";

export const COUNTRY_ZOOM = 6.5;
export const STREET_ZOOM = 15;
/** Room around the outermost pins, for their labels. */
const PIN_MARGIN = { x: 70, y: 26 };

/** The camera that shows all `coordinates` clear of `insets`. `mapHeight` defaults to the window's. */
export function useFittedCamera(
  coordinates: Coordinate[],
  insets: MapViewProps["insets"],
  maxZoom: number,
  mapHeight?: number,
): MapCamera {
  const { width, height } = useWindowDimensions();
  const size = {
    width: width - 2 * PIN_MARGIN.x,
    height: (mapHeight ?? height) - insets.top - insets.bottom - 2 * PIN_MARGIN.y,
  };
  return fitCamera(coordinates, size, maxZoom);
}
