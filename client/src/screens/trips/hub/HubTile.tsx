import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Column,
  IconTile,
  type LucideIcon,
  Row,
  Text,
  type Tone,
  TouchableCard,
} from "../../../ui";

type Props = { icon: LucideIcon; tone: Tone; title: string; subtitle: string; onPress: () => void };

export function HubTile({ icon, tone, title, subtitle, onPress }: Props) {
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <Column flex gap={2}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
    </TouchableCard>
  );
}

/** Two tiles a row; an odd last one takes the whole row. */
export function HubTileGrid({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap={8} align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
  },
});
