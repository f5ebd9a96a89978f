import type { ReactNode } from "react";
import { Column, IconTile, type LucideIcon, Row, Text, type Tone } from "../../ui";

type Props = { icon: LucideIcon; tone?: Tone; label: string; text: string; children?: ReactNode };

/** A labelled fact, as a row of a `ListCard`. */
export function GuideFact({ icon, tone, label, text, children }: Props) {
  return (
    <Row gap={12} paddingX={16} paddingY={12} align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column flex gap={2}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text>{text}</Text>
        {children}
      </Column>
    </Row>
  );
}
