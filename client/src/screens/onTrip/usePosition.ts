import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAdapters } from "../../adapters";
import type { Coordinate } from "../../adapters/map";
import { showToast } from "../../ui";

type PositionState = {
  position: Coordinate | null;
  /** Prompts for the permission if necessary, and resolves to whether it is granted. */
  requestPosition: () => Promise<boolean>;
};

/** Watches the position while the screen is in front. It never prompts by itself. */
export function usePosition(): PositionState {
  const { t } = useTranslation();
  const { locator } = useAdapters();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const watching = locator
      .hasPermission()
      .then((isGranted) => (isGranted ? locator.watchPosition(setPosition) : undefined))
      .catch(() => {
        if (requestCount > 0) showToast({ message: t("onTrip.positionUnavailable") });
      });
    return () => void watching.then((stopWatching) => stopWatching?.());
  }, [isFocused, locator, requestCount, t]);

  async function requestPosition(): Promise<boolean> {
    const isGranted = await locator.requestPermission();
    if (isGranted) {
      setRequestCount((count) => count + 1);
    } else {
      showToast({
        message: t("onTrip.positionDenied"),
        action: { label: t("onTrip.settings"), onPress: () => void Linking.openSettings() },
      });
    }
    return isGranted;
  }

  return { position, requestPosition };
}
