import { Fragment, useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, {
  type LatLng,
  type MapMarkerProps,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";
import { colors, mapColors } from "../../ui";
import { TILE_SIZE } from "../../utils/mercator";
import type { Coordinate, MapPin, MapViewProps } from "../map";
import { PIN_Z_INDEX, PinLabel, PinView } from "../PinView";
import { googleMapStyle } from "./googleMapStyle";
import { convertCamera, useMapCamera } from "./useMapCamera";

const MARKER_DRAW_DURATION_MS = 500;

export function GoogleMapView({ camera, pins, lines = [], insets, ...props }: MapViewProps) {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { width } = useWindowDimensions();
  const handleUserMove = useMapCamera(map, { camera, insets, isReady });

  function reportViewport({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    props.onViewportChange?.({
      zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)),
      bounds: {
        north: latitude + latitudeDelta / 2,
        south: latitude - latitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
        west: longitude - longitudeDelta / 2,
      },
    });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      customMapStyle={googleMapStyle}
      initialCamera={convertCamera(camera)}
      // Android applies padding only to a map that is ready.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === "marker-press") return;
        props.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) handleUserMove();
        reportViewport(region);
      }}
      showsCompass={false}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      // By default the map follows the phone into dark mode, which the app does not have.
      userInterfaceStyle="light"
    >
      {lines.map((line) => {
        const coordinates = line.coordinates.map(convertCoordinate);
        const color = line.isCompleted ? mapColors.completedRoute : colors.accent;
        return (
          <Fragment key={line.id}>
            <Polyline coordinates={coordinates} strokeColor={colors.surface} strokeWidth={7} />
            <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={3.5} zIndex={1} />
          </Fragment>
        );
      })}
      {pins.map((pin) => (
        <PinMarkers key={getMarkerKey(pin)} pin={pin} />
      ))}
    </MapView>
  );
}

function PinMarkers({ pin }: { pin: MapPin }) {
  // A marker that tracks its view is rasterised on every frame, so tracking ends once it is drawn.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  const markerProps: MapMarkerProps = {
    coordinate: convertCoordinate(pin.coordinate),
    onPress: () => pin.onPress?.(),
    tracksViewChanges: !isDrawn,
  };
  return (
    <>
      <Marker
        {...markerProps}
        accessibilityLabel={pin.accessibilityLabel}
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={PIN_Z_INDEX[pin.appearance.kind]}
      >
        <PinView appearance={pin.appearance} />
      </Marker>
      {pin.label ? (
        <Marker {...markerProps} anchor={{ x: pin.labelSide === "left" ? 1 : 0, y: 0.5 }}>
          <PinLabel pin={pin} />
        </Marker>
      ) : null}
    </>
  );
}

/** Changes with the pin's look, so that a marker that has stopped tracking is drawn anew. */
function getMarkerKey({ id, appearance, label, labelSide }: MapPin): string {
  return JSON.stringify([id, { ...appearance, icon: undefined }, label, labelSide]);
}

function convertCoordinate({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}
