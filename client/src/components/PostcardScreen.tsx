import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { gradients, HEADER_HEIGHT, IconButton, Row, SCREEN_MARGIN, Screen } from "../ui";
import { MiniPostcard } from "./MiniPostcard";

const SHORT_SCREEN_HEIGHT = 700;
const COMPACT_POSTER_WIDTH = 56;

type Props = {
  action?: ReactNode;
  /** Lets the content start behind the header. */
  isHeaderFloating?: boolean;
  children: ReactNode;
};

/** The frame of Sign-in and the Paywall: a sky, a close button and an optional action. */
export function PostcardScreen({ action, isHeaderFloating, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen background="surface">
      <LinearGradient colors={gradients.skyToSurface} style={styles.sky} />
      <Row
        justify="space-between"
        style={[styles.header, isHeaderFloating && styles.floatingHeader]}
      >
        <IconButton icon={X} accessibilityLabel={t("common.close")} onPress={navigation.goBack} />
        {action}
      </Row>
      {children}
    </Screen>
  );
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

type FanProps = { cityIds: string[]; width?: number; isCompact?: boolean };

/** Three posters, the outer two tucked low so that they clear the header's buttons. */
export function PosterFan({ cityIds, width: fullWidth = 114, isCompact }: FanProps) {
  const width = useIsShortScreen() || isCompact ? COMPACT_POSTER_WIDTH : fullWidth;
  const [left, middle, right] = cityIds.map((cityId) => `/posters/${cityId}.svg`);
  const sideWidth = width * 0.82;
  const middleStyle = { zIndex: 1, marginHorizontal: -0.22 * width, marginBottom: 0.03 * width };
  return (
    <Row align="flex-end">
      <MiniPostcard imagePath={left} width={sideWidth} rotation={-9} />
      <MiniPostcard imagePath={middle} width={width} style={middleStyle} />
      <MiniPostcard imagePath={right} width={sideWidth} rotation={9} />
    </Row>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", top: 0, left: 0, right: 0, height: 280 },
  header: { height: HEADER_HEIGHT, paddingHorizontal: SCREEN_MARGIN },
  floatingHeader: { zIndex: 1, marginBottom: -HEADER_HEIGHT, pointerEvents: "box-none" },
});
