import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Column } from "./Stack";
import { Text } from "./Text";

/** The number of a stop, on the map and in lists. */
export function NumberBadge({ number, size = 24 }: { number: number; size?: number }) {
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radii.full,
        backgroundColor: colors.accent,
      }}
    >
      <Text
        variant={size > 24 ? "labelSmall" : "microStrong"}
        color="onDark"
        allowFontScaling={false}
      >
        {number}
      </Text>
    </Column>
  );
}
