import { radii } from "../tokens/layout";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { IllustratedMessage, type IllustratedMessageProps } from "./IllustratedMessage";

type Props = Omit<IllustratedMessageProps, "titleVariant"> & { action?: ButtonProps };

/** The frame of an empty, error, offline or locked state. */
export function StateCard({ action, ...content }: Props) {
  return (
    <Card padding={20} gap={20} style={{ borderRadius: radii.sheet }}>
      <IllustratedMessage {...content} titleVariant="title3" />
      {action && <Button {...action} />}
    </Card>
  );
}
