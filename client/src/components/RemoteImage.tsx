import { Image, type ImageProps } from "expo-image";
import { getServerUrl } from "../api/client";
import { colors } from "../ui";

type Props = Pick<ImageProps, "style" | "contentPosition"> & {
  /** A path on the server, such as a city's `imagePath`. */
  path: string | undefined;
};

/** A decorative poster, photo or map. It is cached on disk, so it shows offline. */
export function RemoteImage({ path, style, contentPosition }: Props) {
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      contentPosition={contentPosition}
      recyclingKey={path}
      source={path && { uri: getServerUrl(path) }}
      style={[{ backgroundColor: colors.skeleton }, style]}
    />
  );
}
