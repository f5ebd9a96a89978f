import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, shadows, Text } from "../ui";
import { RemoteImage } from "./RemoteImage";

type Props = {
  imagePath: string | undefined;
  width: number;
  rotation?: number;
  title?: string;
  style?: StyleProp<ViewStyle>;
};

export function MiniPostcard({ imagePath, width, rotation = 0, title, style }: Props) {
  const size = { width, height: width * 1.3, transform: [{ rotate: `${rotation}deg` }] };
  return (
    <View aria-hidden style={[styles.card, size, style]}>
      <RemoteImage path={imagePath} style={styles.poster} />
      {title ? (
        <Text
          variant="postcardTitleMini"
          color="onDark"
          align="center"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.title}
        >
          {title.toUpperCase()}
        </Text>
      ) : null}
    </View>
  );
}

type FanProps = { cards: Pick<Props, "imagePath" | "title">[]; width?: number };

/** Three postcards in a fan, the second on top. */
export function PostcardFan({ cards: [left, middle, right], width = 114 }: FanProps) {
  const sideWidth = width * 0.9;
  return (
    <View style={styles.fan}>
      <MiniPostcard imagePath={undefined} {...left} width={sideWidth} rotation={-9} />
      <MiniPostcard imagePath={undefined} {...middle} width={width} style={styles.middle} />
      <MiniPostcard imagePath={undefined} {...right} width={sideWidth} rotation={9} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 5,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    ...shadows.postcard,
  },
  // The background keeps the white title legible while the poster is missing.
  poster: { flex: 1, borderRadius: 4, backgroundColor: colors.accent },
  title: { position: "absolute", left: 8, right: 8, bottom: 9 },
  fan: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  middle: { zIndex: 1, marginHorizontal: -12 },
});
