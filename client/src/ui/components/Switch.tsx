import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "../motion";
import { colors } from "../tokens/colors";
import { getHitSlop, radii } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Touchable } from "./Touchable";

const TRACK = { width: 44, height: 26 };
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

type Props = {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: LucideIcon;
};

export function Switch({ accessibilityLabel, isOn, onChange, icon }: Props) {
  const transition = useTransitionStyle(["backgroundColor", "transform"]);
  const trackStyle = { backgroundColor: isOn ? colors.accent : colors.controlOutline };
  const thumbStyle = { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      hitSlop={getHitSlop(TRACK.height)}
      onPress={() => onChange(!isOn)}
    >
      <Animated.View style={[styles.track, trackStyle, transition]}>
        <Animated.View style={[styles.thumb, thumbStyle, transition]}>
          {icon && <Icon icon={icon} size={12} color={isOn ? "accent" : "muted"} />}
        </Animated.View>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { ...TRACK, padding: 2, borderRadius: radii.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
