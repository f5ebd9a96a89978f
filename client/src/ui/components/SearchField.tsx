import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "../tokens/colors";
import { radii, shadows } from "../tokens/layout";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { TextInput } from "./TextInput";

type Props = {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  variant?: "surface" | "fill" | "floating";
  autoFocus?: boolean;
};

export function SearchField({
  placeholder,
  value,
  onChange,
  variant = "surface",
  autoFocus,
}: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={8} style={[styles.field, styles[variant]]}>
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        onChangeText={onChange}
        placeholder={placeholder}
        returnKeyType="search"
        style={styles.input}
        value={value}
      />
      {value ? (
        <IconButton
          icon={X}
          variant="plain"
          size={24}
          accessibilityLabel={t("common.clear")}
          onPress={() => onChange("")}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 44, paddingLeft: 16, paddingRight: 12, borderRadius: radii.control },
  surface: { backgroundColor: colors.surface },
  fill: { backgroundColor: colors.fill },
  floating: {
    minHeight: 40,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  input: { flex: 1, alignSelf: "stretch", paddingVertical: 0, fontSize: 14 },
});
