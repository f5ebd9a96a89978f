import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useBottomPadding } from "../../ui";

const GAP_ABOVE_KEYBOARD = 10;

/** Holds a message list and a `Composer` above the keyboard. A direct child of `Screen`. */
export function ChatBody({ children }: { children: ReactNode }) {
  // The keyboard covers the home indicator, so the composer's padding for it can go beneath.
  const offset = GAP_ABOVE_KEYBOARD - useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
