import type { ReactNode } from "react";
import { radii } from "../tokens/layout";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Column } from "./Stack";
import { Text } from "./Text";

type Props = { illustration: ReactNode; title: string; message: string; action?: ButtonProps };

/** The frame of an empty, error, offline or locked state. */
export function StateCard({ illustration, title, message, action }: Props) {
  return (
    <Card padding={20} gap={20} style={{ borderRadius: radii.sheet }}>
      <Column align="center" gap={6}>
        <Column aria-hidden paddingY={12}>
          {illustration}
        </Column>
        <Text variant="title3" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Card>
  );
}
