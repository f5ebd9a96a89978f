import { Image } from "expo-image";
import { radii } from "../ui";
import { flagSources } from "./flagSources";

export function Flag({ country, size = 16 }: { country: string | undefined; size?: number }) {
  return (
    <Image
      accessibilityLabel=""
      source={country ? flagSources[country] : undefined}
      style={{ width: size, height: size, borderRadius: radii.full }}
    />
  );
}
