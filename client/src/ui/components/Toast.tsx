import { atom, getDefaultStore, useAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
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
  const bottom = useBottomPadding() + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View role="status" entering={FadeInDown} style={[styles.toast, { bottom }]}>
      <Text color="onDark" flex>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="surface"
          size="small"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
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
