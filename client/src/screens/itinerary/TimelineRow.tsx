import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, colors, Icon, type LucideIcon, Row, radii, Text } from "../../ui";

const RAIL_WIDTH = 40;

type Props = { marker: ReactNode; time?: string | null; children: ReactNode };

/** A marker and a time on the rail, beside the row's content. */
export function TimelineRow({ marker, time, children }: Props) {
  return (
    <Row gap={8} align="stretch">
      <Column align="center" justify="center" gap={4} style={styles.rail}>
        {marker}
        {time ? (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
            {time}
          </Text>
        ) : null}
      </Column>
      <Column flex justify="center">
        {children}
      </Column>
    </Row>
  );
}

export function IconMarker({ icon }: { icon: LucideIcon }) {
  return (
    <View style={styles.iconMarker}>
      <Icon icon={icon} size={14} color="onDark" />
    </View>
  );
}

export function NumberMarker({ number }: { number: number | null }) {
  if (number === null) return <View style={styles.dot} />;
  return (
    <View style={[styles.iconMarker, styles.numberMarker]}>
      <Text variant="captionStrong" color="onDark" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH },
  iconMarker: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  numberMarker: { backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.controlOutline },
});
