import type { ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../tokens/colors";
import { SCREEN_MARGIN, type Spacing } from "../tokens/layout";

const FOOTER_PADDING = 12;
/** Keeps a focused input clear of a footer that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

type ScreenProps = {
  children: ReactNode;
  background?: "page" | "surface";
  /** Draws under the status bar, for a map or a cover. */
  isFullBleed?: boolean;
};

export function Screen({ children, background = "page", isFullBleed }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingTop = isFullBleed ? 0 : insets.top;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: colors[background] }}>{children}</View>
  );
}

type ScrollBodyProps = {
  children: ReactNode;
  gap?: Spacing;
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
};

/** A screen's scrolling content, with the screen margins. It keeps a focused input visible. */
export function ScrollBody({
  children,
  gap = 12,
  onRefresh,
  isRefreshing = false,
}: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      style={styles.body}
      contentContainerStyle={[styles.bodyContent, { gap, paddingBottom: insets.bottom + 16 }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The bottom padding that clears the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
}

/** A row of buttons at the bottom of the screen. It rises with the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }}>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
