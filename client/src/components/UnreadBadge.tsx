import { StyleSheet } from "react-native";
import { useUnreadCount } from "../hooks/useInbox";
import { Column, colors, radii, Text, tones } from "../ui";

const MAX_SHOWN_COUNT = 99;

/** The inbox's unread count, over the top right corner of its parent. */
export function UnreadBadge() {
  const count = useUnreadCount();
  if (count === 0) return null;
  return (
    <Column aria-hidden align="center" justify="center" paddingX={4} style={styles.badge}>
      <Text variant="microStrong" color="onDark" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -5,
    right: -8,
    minWidth: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: tones.danger.foreground,
    pointerEvents: "none",
  },
});
