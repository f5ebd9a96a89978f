import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { match } from "ts-pattern";
import { colors, foregrounds, Icon, NumberBadge, radii, shadows, Text } from "../ui";
import type { MapPin, PinAppearance } from "./map";

export const PIN_Z_INDEX = { waypoint: 1, candidate: 2, icon: 3, number: 4, position: 5 } as const;
/** Android rasterises a marker within its bounds, so they include the shadow and touch target. */
const PIN_BOX_SIZE = 44;

function getPinSize(appearance: PinAppearance): number {
  return match(appearance)
    .with({ isSelected: true }, () => 40)
    .with({ isCompact: true }, () => 20)
    .with({ kind: "number" }, { kind: "icon" }, () => 28)
    .with({ kind: "candidate" }, { kind: "position" }, () => 20)
    .with({ kind: "waypoint" }, () => 10)
    .exhaustive();
}

// The root of a marker's content is `collapsable={false}`: React Native drops a view that only lays
// out, and the marker would then take its size and anchor from the first child.

/** A pin's drawing, centred on its coordinate. Every map implementation renders it. */
export function PinView({ appearance }: { appearance: PinAppearance }) {
  const size = getPinSize(appearance);
  const circle = [styles.circle, { width: size, height: size }];
  return (
    <View collapsable={false} style={styles.box}>
      {match(appearance)
        .with({ kind: "number" }, ({ number }) => <NumberBadge number={number} size={size} />)
        .with({ kind: "icon" }, ({ icon, color }) => (
          <View style={[circle, { backgroundColor: foregrounds[color] }]}>
            <Icon icon={icon} size={size / 2} color="onDark" />
          </View>
        ))
        .with({ kind: "candidate" }, () => (
          <View style={circle}>
            <Icon icon={Plus} size={12} color="accent" strokeWidth={3} />
          </View>
        ))
        .with({ kind: "waypoint" }, () => <View style={[circle, styles.waypoint]} />)
        .with({ kind: "position" }, () => <View style={[circle, styles.position]} />)
        .exhaustive()}
    </View>
  );
}

/** A pin's label. Its left or right edge, opposite to `labelSide`, sits on the coordinate. */
export function PinLabel({ pin }: { pin: MapPin }) {
  const isPill = pin.appearance.kind !== "candidate";
  const offset = getPinSize(pin.appearance) / 2 + 4;
  return (
    <View
      collapsable={false}
      style={[
        styles.labelBox,
        pin.labelSide === "left" ? { paddingRight: offset } : { paddingLeft: offset },
      ]}
    >
      <View style={isPill && styles.pill}>
        <Text
          variant={isPill ? "captionStrong" : "micro"}
          color={isPill ? "text" : "map"}
          numberOfLines={1}
        >
          {pin.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2.5,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  waypoint: { borderColor: colors.accent },
  position: { borderWidth: 3, backgroundColor: colors.accent },
  labelBox: { maxWidth: 190, padding: 8 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
