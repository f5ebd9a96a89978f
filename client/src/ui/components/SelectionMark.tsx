import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "../motion";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Icon } from "./Icon";

/** Only the drawing: the row around it is the control, with the role and the checked state. */
export function SelectionMark({ kind, isOn }: { kind: "radio" | "checkbox"; isOn: boolean }) {
  const borderRadius = kind === "radio" ? radii.full : radii.tag;
  const transition = useTransitionStyle(["opacity", "transform"]);
  const glyphStyle = { opacity: isOn ? 1 : 0, transform: [{ scale: isOn ? 1 : 0.3 }] };
  return (
    <View style={[styles.mark, isOn ? styles.on : styles.off, { borderRadius }]}>
      <Animated.View style={[glyphStyle, transition]}>
        {kind === "radio" ? (
          <View style={styles.dot} />
        ) : (
          <Icon icon={Check} size={14} color="onDark" strokeWidth={3} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, alignItems: "center", justifyContent: "center" },
  on: { backgroundColor: colors.accent },
  off: { borderWidth: 1.5, borderColor: colors.controlOutline },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.surface },
});
