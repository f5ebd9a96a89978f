import type { Coordinate, MapPin, MapViewProps } from "@duru/client/src/adapters/map";
import { PIN_Z_INDEX, PinLabel, PinView } from "@duru/client/src/adapters/PinView";
import { colors, mapColors } from "@duru/client/src/ui";
import {
  type Point,
  projectCoordinate,
  TILE_SIZE,
  unprojectPoint,
} from "@duru/client/src/utils/mercator";
import { type CSSProperties, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BaseMap } from "./BaseMap";
import { usePreviewCamera } from "./usePreviewCamera";

const TILTED_GROUND_RADIUS = 800;
const FILL: CSSProperties = { position: "absolute", inset: 0, width: "100%", height: "100%" };

/** Stands in for Google's map in the browser, drawn from Natural Earth geometry. */
export function PreviewMapView({ pins, lines = [], insets, ...props }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, gestureHandlers] = usePreviewCamera(props.camera);
  const { zoom, pitch = 0, heading = 0 } = camera;

  const worldSize = TILE_SIZE * 2 ** zoom;
  const focus = { x: size.width / 2, y: (size.height + insets.top - insets.bottom) / 2 };
  const center = projectCoordinate(camera.center);
  const origin = { x: focus.x - center.x * worldSize, y: focus.y - center.y * worldSize };

  function getScreenPoint(coordinate: Coordinate): Point {
    const { x, y } = projectCoordinate(coordinate);
    return { x: origin.x + x * worldSize, y: origin.y + y * worldSize };
  }

  function getCoordinate(x: number, y: number): Coordinate {
    return unprojectPoint({ x: (x - origin.x) / worldSize, y: (y - origin.y) / worldSize });
  }

  const { lat: north, lng: west } = getCoordinate(0, insets.top);
  const { lat: south, lng: east } = getCoordinate(size.width, size.height - insets.bottom);
  const reportViewport = useEffectEvent<NonNullable<MapViewProps["onViewportChange"]>>((viewport) =>
    props.onViewportChange?.(viewport),
  );
  useEffect(() => {
    if (east > west) reportViewport({ zoom, bounds: { north, south, east, west } });
  }, [zoom, north, south, east, west]);

  const tilt: CSSProperties = {
    transformOrigin: `${focus.x}px ${focus.y}px`,
    transform: `perspective(900px) rotateX(${pitch}deg) rotateZ(${-heading}deg)`,
    // Ground behind the viewer has no finite projection, and Chromium then drops other layers.
    clipPath: `circle(${TILTED_GROUND_RADIUS}px at ${focus.x}px ${focus.y}px)`,
  };
  return (
    <View testID="map" style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <div style={{ ...FILL, ...(pitch || heading ? tilt : null) }} {...gestureHandlers}>
        <svg
          role="presentation"
          style={{ ...FILL, overflow: "visible" }}
          onPointerUp={({ nativeEvent }) =>
            props.onPress?.(getCoordinate(nativeEvent.offsetX, nativeEvent.offsetY))
          }
        >
          <BaseMap origin={origin} worldSize={worldSize} zoom={zoom} />
          {lines.map((line) => {
            const points = line.coordinates
              .map(getScreenPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(" ");
            const color = line.isCompleted ? mapColors.completedRoute : colors.accent;
            return (
              <g key={line.id} fill="none" strokeLinejoin="round">
                <polyline points={points} stroke={colors.surface} strokeWidth={7} />
                <polyline points={points} stroke={color} strokeWidth={3.5} />
              </g>
            );
          })}
        </svg>
        {pins.map((pin) => (
          <PreviewPin
            key={pin.id}
            pin={pin}
            point={getScreenPoint(pin.coordinate)}
            heading={heading}
            pitch={pitch}
          />
        ))}
      </div>
    </View>
  );
}

type PreviewPinProps = { pin: MapPin; point: Point; heading: number; pitch: number };

function PreviewPin({ pin, point, heading, pitch }: PreviewPinProps) {
  const anchor: CSSProperties = {
    position: "absolute",
    left: point.x,
    top: point.y,
    zIndex: PIN_Z_INDEX[pin.appearance.kind],
    rotate: `${heading}deg`,
    scale: `1 ${1 / Math.cos((pitch * Math.PI) / 180)}`,
  };
  const labelOffset = pin.labelSide === "left" ? "-100%" : "0";
  return (
    <div style={anchor}>
      {pin.label ? (
        <div
          style={{
            position: "absolute",
            width: "max-content",
            translate: `${labelOffset} -50%`,
            pointerEvents: "none",
          }}
        >
          <PinLabel pin={pin} />
        </div>
      ) : null}
      <button
        type="button"
        aria-label={pin.accessibilityLabel}
        onClick={pin.onPress}
        style={{ all: "unset", position: "absolute", translate: "-50% -50%" }}
      >
        <PinView appearance={pin.appearance} />
      </button>
    </div>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0, overflow: "hidden", backgroundColor: mapColors.sea },
});
