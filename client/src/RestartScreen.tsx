import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Column, colors, IconTile, SCREEN_MARGIN, StateCard } from "./ui";

/** Replaces the whole app after a failed launch or an error outside a screen. It needs no provider. */
export function RestartScreen() {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Column flex justify="center" padding={SCREEN_MARGIN} style={{ backgroundColor: colors.page }}>
      <StateCard
        illustration={<IconTile icon={TriangleAlert} tone="amber" size={64} isRound />}
        title={t("common.errorTitle")}
        message={t("common.restartMessage")}
        action={{ label: t("common.restart"), onPress: () => void reloadAppAsync() }}
      />
    </Column>
  );
}
