import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOpenSite } from "../../hooks/useOpenSite";
import { Column, colors, radii, Text, tones } from "../../ui";
import { splitLinks } from "../../utils/links";

const TAIL_RADIUS = 4;

type Props = {
  isOwn: boolean;
  /** The colour of the user's own bubbles. */
  tone?: "accent" | "ai";
  text?: string;
  /** Shown below `text`. */
  children?: ReactNode;
};

export function Bubble({ isOwn, tone = "accent", text, children }: Props) {
  const openSite = useOpenSite();
  const side = isOwn ? [styles.own, { backgroundColor: tones[tone].foreground }] : styles.other;
  return (
    <Column gap={8} paddingX={12} paddingY={10} style={[styles.bubble, side]}>
      {text ? (
        <Text selectable color={isOwn ? "onDark" : "text"} style={styles.text}>
          {splitLinks(text).map((part, index) =>
            part.isLink ? (
              <Text
                key={index}
                role="link"
                color={isOwn ? "onDark" : "accent"}
                style={[styles.text, styles.link]}
                onPress={() => openSite(part.text)}
              >
                {part.text}
              </Text>
            ) : (
              part.text
            ),
          )}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "85%", borderRadius: radii.card },
  own: { alignSelf: "flex-end", borderTopRightRadius: TAIL_RADIUS },
  other: {
    alignSelf: "flex-start",
    borderTopLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  text: { fontSize: 15, lineHeight: 21 },
  link: { textDecorationLine: "underline" },
});
