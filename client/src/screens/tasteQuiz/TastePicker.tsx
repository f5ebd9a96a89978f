import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import Martini from "lucide-react-native/icons/martini";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Palette from "lucide-react-native/icons/palette";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { CityDetail } from "../../api/catalog";
import { IconTile, type LucideIcon, Row, SelectableCard, Text, type Tone } from "../../ui";

export type Taste = CityDetail["tastes"][number];

const OPTIONS: { taste: Taste; icon: LucideIcon; tone: Tone }[] = [
  { taste: "art", icon: Palette, tone: "rose" },
  { taste: "history", icon: Landmark, tone: "amber" },
  { taste: "nature", icon: MountainSnow, tone: "green" },
  { taste: "food", icon: Utensils, tone: "amber" },
  { taste: "beach", icon: TreePalm, tone: "teal" },
  { taste: "romance", icon: Heart, tone: "rose" },
  { taste: "villages", icon: House, tone: "green" },
  { taste: "nightlife", icon: Martini, tone: "accent" },
  { taste: "shopping", icon: ShoppingBag, tone: "teal" },
];

export function TastePicker({
  value,
  onChange,
}: {
  value: Taste[];
  onChange: (tastes: Taste[]) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={8} align="stretch">
      {OPTIONS.map(({ taste, icon, tone }) => {
        const isSelected = value.includes(taste);
        const label = t(`plan.quiz.tastes.${taste}`);
        return (
          <SelectableCard
            key={taste}
            role="checkbox"
            accessibilityLabel={label}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter((other) => other !== taste) : [...value, taste])
            }
            style={styles.option}
          >
            <IconTile icon={icon} tone={tone} size={36} />
            <Text variant="labelSmall" color={isSelected ? "accent" : "text"} align="center">
              {label}
            </Text>
          </SelectableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: "30%", alignItems: "center", gap: 6, paddingVertical: 10 },
});
