import type { MapStyleElement } from "react-native-maps";
import { foregrounds, mapColors } from "../../ui";

export const googleMapStyle: MapStyleElement[] = [
  { elementType: "labels.text.fill", stylers: [{ color: foregrounds.map }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "landscape", elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.sea }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.street }] },
  { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: mapColors.park }] },
  {
    featureType: "administrative.country",
    elementType: "geometry.stroke",
    stylers: [{ color: mapColors.border }],
  },
];
