import type { ReactNode } from "react";
import { colors, type Tone, tones } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Icon, IconTile, type LucideIcon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone: Tone | "inverse";
  trailing?: ReactNode;
};

export function Banner({ icon, title, message, tone, trailing }: Props) {
  const isInverse = tone === "inverse";
  const backgroundColor = isInverse ? colors.inverse : tones[tone].tint;
  return (
    <Row role="status" gap={12} padding={12} style={{ borderRadius: radii.card, backgroundColor }}>
      {isInverse ? (
        <Icon icon={icon} color="onDark" />
      ) : (
        <IconTile icon={icon} tone={tone} isOnTint />
      )}
      <Column flex gap={2}>
        <Text variant="label" color={isInverse ? "onDark" : "text"}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={isInverse ? "mutedOnDark" : tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
