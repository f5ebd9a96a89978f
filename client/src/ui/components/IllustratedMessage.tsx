import type { ReactNode } from "react";
import { Column } from "./Stack";
import { Text } from "./Text";

export type IllustratedMessageProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** `title1` heads a screen, `title2` a section and `title3` a card. */
  titleVariant?: "title1" | "title2" | "title3";
};

/** A centred picture, heading and explanation. */
export function IllustratedMessage(props: IllustratedMessageProps) {
  const { illustration, title, message, titleVariant = "title1" } = props;
  return (
    <Column align="center" gap={6}>
      <Column aria-hidden style={{ paddingTop: 6, paddingBottom: 12 }}>
        {illustration}
      </Column>
      <Text variant={titleVariant} role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
