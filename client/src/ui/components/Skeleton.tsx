import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Column, Row } from "./Stack";

/** Pulses its `Skeleton` children and announces that content is loading. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t("common.loading")}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type Props = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

export function Skeleton({ width = "100%", height = 12, radius = "tag" }: Props) {
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.skeleton }}
    />
  );
}

type RowsProps = { rowCount?: number; thumbnail?: { width: number; height: number } };

/** List rows: a thumbnail beside two lines. */
export function SkeletonRows({ rowCount = 4, thumbnail = { width: 48, height: 48 } }: RowsProps) {
  const rowKeys = Array.from({ length: rowCount }, (_, index) => `row-${index}`);
  return (
    <SkeletonGroup>
      {rowKeys.map((key) => (
        <Row key={key} gap={12} paddingY={6}>
          <Skeleton {...thumbnail} radius="control" />
          <Column flex gap={10}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="80%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}
