import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { colors, type Foreground, foregrounds, type Tone, tones } from "../tokens/colors";
import { radii } from "../tokens/layout";

export type { LucideIcon };

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: Foreground;
  strokeWidth?: number;
  isFilled?: boolean;
};

export function Icon({ icon: Glyph, size = 20, color = "text", strokeWidth, isFilled }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={foregrounds[color]}
        strokeWidth={strokeWidth ?? 2}
        fill={isFilled ? foregrounds[color] : "none"}
      />
    </View>
  );
}

const ICON_SIZE_BY_TILE_SIZE = { 24: 14, 32: 18, 36: 18, 40: 20, 48: 24, 64: 28 } as const;

type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZE_BY_TILE_SIZE;
  isRound?: boolean;
  /** White instead of the tone's tint, for a tile on that tint. */
  isOnTint?: boolean;
};

export function IconTile({ icon, tone = "accent", size = 40, isRound, isOnTint }: IconTileProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: isRound ? radii.full : radii.control,
        backgroundColor: isOnTint ? colors.surface : tones[tone].tint,
      }}
    >
      <Icon icon={icon} size={ICON_SIZE_BY_TILE_SIZE[size]} color={tone} />
    </View>
  );
}
