import Baby from "lucide-react-native/icons/baby";
import Heart from "lucide-react-native/icons/heart";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Companions } from "../../api/catalog";
import { Icon, Row, SelectableCard, Text } from "../../ui";

const OPTIONS = [
  { companions: "solo", icon: UserRound },
  { companions: "couple", icon: Heart },
  { companions: "family", icon: Baby },
  { companions: "friends", icon: UsersRound },
] as const;

type Props = { value: Companions; onChange: (companions: Companions) => void };

export function CompanionsPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap={8}>
      {OPTIONS.map(({ companions, icon }) => {
        const label = t(`common.companions.${companions}`);
        const color = companions === value ? "accent" : "text";
        return (
          <SelectableCard
            key={companions}
            accessibilityLabel={label}
            isSelected={companions === value}
            onPress={() => onChange(companions)}
            style={styles.option}
          >
            <Icon icon={icon} size={24} color={color} strokeWidth={1.8} />
            <Text variant="labelSmall" color={color}>
              {label}
            </Text>
          </SelectableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: 76, alignItems: "center", justifyContent: "center", gap: 6 },
});
