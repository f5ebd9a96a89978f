import { atom, getDefaultStore, useAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { colors } from "../tokens/colors";
import { radii, SCREEN_MARGIN, shadows } from "../tokens/layout";
import { Button } from "./Button";
import { useBottomPadding } from "./Screen";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4500;
/** Clears a footer or the tab bar. */
const BOTTOM_OFFSET = 76;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const toastAtom = atom<Toast | null>(null);

export function showToast(toast: Toast): void {
  getDefaultStore().set(toastAtom, toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const bottomPadding = useBottomPadding();

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomPadding }}
      style={[styles.host, { bottom: bottomPadding + BOTTOM_OFFSET }]}
    >
      {toast && <ToastView key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </KeyboardStickyView>
  );
}

function ToastView({ message, action, onClose }: Toast & { onClose: () => void }) {
  return (
    <Animated.View role="status" entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
      <Text color="onDark" flex>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="surface"
          size="small"
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: "box-none",
  },
  toast: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    pointerEvents: "box-none",
    ...shadows.floating,
  },
});
