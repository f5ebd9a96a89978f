import Plane from "lucide-react-native/icons/plane";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { foregrounds, Icon } from "../../ui";

const WAVES = [13, 22, 31].map((y) => `M1 ${y}q4-4 8 0t8 0 8 0 8 0`).join("");

export function Postmark({
  color,
  style,
}: {
  color: "onDark" | "postmark";
  style: StyleProp<ViewStyle>;
}) {
  return (
    <View aria-hidden style={[styles.postmark, style]}>
      <Svg width={80} height={44}>
        <G fill="none" stroke={foregrounds[color]} strokeWidth={1.1} strokeLinecap="round">
          <Path d={WAVES} />
          <Circle cx={58} cy={22} r={21} />
          <Circle cx={58} cy={22} r={17.5} strokeWidth={0.7} />
        </G>
      </Svg>
      <View style={styles.plane}>
        <Icon icon={Plane} size={16} color={color} strokeWidth={1.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  postmark: { position: "absolute", opacity: 0.75, transform: [{ rotate: "-12deg" }] },
  plane: { position: "absolute", top: 14, left: 50 },
});
