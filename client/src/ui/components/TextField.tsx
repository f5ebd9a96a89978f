import { useState } from "react";
import { StyleSheet, type TextInputProps } from "react-native";
import { colors, foregrounds } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Column } from "./Stack";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

type Props = TextInputProps & { label: string; error?: string; hint?: string };

export function TextField({ label, error, hint, style, onFocus, onBlur, ...props }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.outline;
  return (
    <Column gap={6}>
      <Text variant="labelSmall">{label}</Text>
      <TextInput
        accessibilityLabel={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { borderColor: error ? foregrounds.danger : idleBorderColor },
          style,
        ]}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 96, paddingTop: 12, paddingBottom: 12, textAlignVertical: "top" },
});
