import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On Android, the cross-platform calls run the motor for 50 ms and ignore the system's touch
// feedback setting. The two constants used instead exist on every API level.

export function playSelectionHaptic(): void {
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}
