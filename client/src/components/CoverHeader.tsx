import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton, colors, FloatingHeader, motionDurationsMs, NavigationHeader } from "../ui";

/** The offset at which the card that overlaps a cover reaches the header. */
const COLLAPSE_OFFSET = 96;

/** Pass `onScroll` to the scroll view that starts with the cover. */
export function useCoverScroll(): { isCollapsed: boolean; onScroll: ScrollViewProps["onScroll"] } {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      // A scroll view that another screen has hidden reports a height and an offset of 0.
      if (layoutMeasurement.height > 0) setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
    },
  };
}

type Props = { title: string; isCollapsed: boolean; trailing?: ReactNode };

/** Buttons that float over a cover, and a titled bar once the cover has scrolled away. */
export function CoverHeader({ title, isCollapsed, trailing }: Props) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (isCollapsed) {
    return (
      <Animated.View
        entering={FadeIn.duration(motionDurationsMs.toggle)}
        style={[styles.bar, { paddingTop: top }]}
      >
        <NavigationHeader title={title} trailing={trailing} />
      </Animated.View>
    );
  }
  return (
    <FloatingHeader scrim="coverScrim">
      {isFocused && <StatusBar style="light" />}
      <BackButton variant="floating" />
      {trailing}
    </FloatingHeader>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
});
