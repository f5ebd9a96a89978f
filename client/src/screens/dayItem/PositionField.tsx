import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../adapters";
import type { Coordinate, MapCamera } from "../../adapters/map";
import type { City } from "../../api/catalog";
import { formatDistance } from "../../components/itinerary/formatLocalLeg";
import { STREET_ZOOM } from "../../hooks/useFittedCamera";
import { useFormat } from "../../hooks/useFormat";
import { colors, radii, TextField } from "../../ui";
import { formatCoordinates, parseCoordinates } from "../../utils/coordinates";
import { getDistanceKm } from "../../utils/distance";
import type { ItemFormValues } from "./schema";

const CITY_ZOOM = 13;
/** A pin further from its city is more likely a slip, such as swapped coordinates. */
const FAR_DISTANCE_KM = 200;
const NO_INSETS = { top: 0, bottom: 0 };

/** A map to drop a pin on, and the same position as text to paste into. */
export function PositionField({ city }: { city: City | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { MapView } = useAdapters();
  const { field, fieldState } = useController<ItemFormValues, "position">({ name: "position" });
  const position = parseCoordinates(field.value);
  // Only typed coordinates move the camera: a dropped pin is already in view.
  const [typedPosition, setTypedPosition] = useState(position);
  const center = typedPosition ?? city;
  const camera: MapCamera | undefined = center && {
    center: { lat: center.lat, lng: center.lng },
    zoom: typedPosition ? STREET_ZOOM : CITY_ZOOM,
  };
  const distanceKm = position && city ? getDistanceKm(position, city) : 0;

  function createPin(coordinate: Coordinate) {
    const appearance = { kind: "icon", icon: MapPin, color: "accent", isSelected: true } as const;
    return { id: "pin", coordinate, appearance, accessibilityLabel: t("itinerary.form.position") };
  }

  return (
    <>
      {camera && (
        <View style={styles.map}>
          <MapView
            camera={camera}
            insets={NO_INSETS}
            pins={position ? [createPin(position)] : []}
            onPress={(coordinate) => field.onChange(formatCoordinates(coordinate))}
          />
        </View>
      )}
      <TextField
        label={t("itinerary.form.position")}
        placeholder="48.8584, 2.2945"
        autoCapitalize="none"
        autoCorrect={false}
        value={field.value}
        error={fieldState.error?.message}
        hint={
          city && distanceKm > FAR_DISTANCE_KM
            ? t("itinerary.form.farPosition", {
                distance: formatDistance(distanceKm * 1000, t, format),
                city: format.name(city),
              })
            : t("itinerary.form.positionHint")
        }
        onChangeText={(text) => {
          field.onChange(text);
          setTypedPosition(parseCoordinates(text) ?? typedPosition);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.card, overflow: "hidden", backgroundColor: colors.fill },
});
