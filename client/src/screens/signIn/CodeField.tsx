import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, colors, foregrounds, Row, radii, Text, TextInput } from "../../ui";

export const CODE_LENGTH = 6;
const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** The digits of `text`, or the code within it if a whole sentence was pasted. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize("NFKC");
  const digits = normalizedText.match(/\b\d{6}\b/)?.[0] ?? normalizedText.replace(/\D/g, "");
  return digits.slice(-CODE_LENGTH);
}

type Props = { code: string; hasError: boolean; onChange: (code: string) => void };

/** One real input over six drawn cells, so that paste and autofill behave as in any field. */
export function CodeField({ code, hasError, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row aria-hidden gap={8}>
        {CELL_INDEXES.map((index) => (
          <Column
            key={index}
            flex
            align="center"
            justify="center"
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text variant="numeralMedium">{code[index] ?? ""}</Text>
          </Column>
        ))}
      </Row>
      <TextInput
        accessibilityLabel={t("signIn.code.label")}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 58,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: foregrounds.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
});
