import { createConfig } from "@gluestack-style/react";
import { GluestackUIProvider } from "@gluestack-ui/themed";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { DialogHost } from "./Dialog";
import { ToastHost } from "./Toast";

const gluestackConfig = createConfig({ aliases: {}, tokens: { colors, radii } });

export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <GluestackUIProvider config={gluestackConfig}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <DialogHost />
            <ToastHost />
          </GluestackUIProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
