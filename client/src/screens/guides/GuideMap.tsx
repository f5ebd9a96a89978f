import Scan from "lucide-react-native/icons/scan";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdapters } from "../../adapters";
import type { MapPin, MapViewProps } from "../../adapters/map";
import type { City } from "../../api/catalog";
import type { Place } from "../../api/guides";
import { getPlaceAppearance } from "../../components/place/placeKinds";
import { STREET_ZOOM, useFittedCamera } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import { IconButton, SCREEN_MARGIN } from "../../ui";
import { listCentralPlaces, listPinnedPlaces, type Viewport } from "./placePins";

const SELECTED_PLACE_ZOOM = 14;

type Props = {
  city: City | undefined;
  places: Place[];
  selectedPlace: Place | null;
  /** Less than the window's height, because of the tab bar or a footer. */
  height: number;
  insets: MapViewProps["insets"];
  onPressPlace: (place: Place) => void;
  onReset: () => void;
};

export function GuideMap(props: Props) {
  const { city, places, selectedPlace, height, insets, onPressPlace, onReset } = props;
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const format = useFormat();
  const [viewport, setViewport] = useState<Viewport>();
  const framedPoints = city && places.length === 0 ? [city] : listCentralPlaces(places);
  const overview = useFittedCamera(framedPoints, insets, STREET_ZOOM, height);
  const camera = selectedPlace
    ? { center: selectedPlace, zoom: Math.max(overview.zoom, SELECTED_PLACE_ZOOM) }
    : overview;

  function createPin(place: Place): MapPin {
    const { icon, tone } = getPlaceAppearance(place);
    const isSelected = place === selectedPlace;
    return {
      id: place.id,
      coordinate: place,
      appearance: { kind: "icon", icon, color: isSelected ? "accent" : tone, isSelected },
      accessibilityLabel: t("guides.pin", { name: format.name(place) }),
      label: isSelected ? format.name(place) : undefined,
      onPress: () => onPressPlace(place),
    };
  }

  const placesByPriority = selectedPlace ? [selectedPlace, ...places] : places;
  return (
    <>
      <MapView
        camera={camera}
        insets={insets}
        pins={listPinnedPlaces(placesByPriority, viewport ?? camera).map(createPin)}
        onViewportChange={setViewport}
      />
      {selectedPlace && (
        <View style={{ position: "absolute", right: SCREEN_MARGIN, bottom: insets.bottom + 16 }}>
          <IconButton
            icon={Scan}
            variant="floating"
            accessibilityLabel={t("guides.showOverview")}
            onPress={onReset}
          />
        </View>
      )}
    </>
  );
}
