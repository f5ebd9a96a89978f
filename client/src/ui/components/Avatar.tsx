import { colors, tones } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Column } from "./Stack";
import { Text } from "./Text";

const AVATAR_TONES = ["accent", "teal", "rose", "green", "amber"] as const;

export function Avatar({ name, size = 32 }: { name: string; size?: number }) {
  const initial = [...name.toUpperCase()][0] ?? "";
  const tone = AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length] ?? "accent";
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.full,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Text variant={size >= 48 ? "title3" : "captionStrong"} color={tone}>
        {initial}
      </Text>
    </Column>
  );
}
