import { StyleSheet, View } from "react-native";
import { colors, getLabelColor, radii, Text } from "../../ui";

/** A transit line's name on its own colour. */
export function LineBadge({ name, colour }: { name: string; colour: string | null }) {
  const backgroundColor = colour ?? colors.primary;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="microStrong" color={getLabelColor(backgroundColor)} numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 20, justifyContent: "center", paddingHorizontal: 6, borderRadius: radii.tag },
});
