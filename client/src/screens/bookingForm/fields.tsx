import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ComponentProps } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Column,
  colors,
  FieldError,
  foregrounds,
  Icon,
  radii,
  Text,
  TextField,
  Touchable,
} from "../../ui";
import type { BookingFormValues } from "./schema";

type TextFieldName = Exclude<keyof BookingFormValues, "toCityId">;

type FormTextFieldProps = ComponentProps<typeof TextField> & {
  name: TextFieldName;
  /** Rewrites the text in its clean form when the field loses focus; null leaves it. */
  normalize?: (text: string) => string | null;
};

export function FormTextField({ name, normalize, ...props }: FormTextFieldProps) {
  const { field, fieldState } = useController<BookingFormValues, TextFieldName>({ name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={() => normalize && field.onChange(normalize(field.value) ?? field.value)}
      {...props}
    />
  );
}

type PickerFieldProps = {
  label: string;
  value: string;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
};

/** Looks like a text field and opens a sheet. */
export function PickerField({ label, value, error, isDisabled, onPress }: PickerFieldProps) {
  return (
    <Column flex gap={6}>
      <Text variant="labelSmall">{label}</Text>
      <Touchable
        accessibilityLabel={`${label}, ${value}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.picker, isDisabled && styles.disabled, error ? styles.invalid : null]}
      >
        <Text color={isDisabled ? "muted" : "text"} numberOfLines={1} flex>
          {value}
        </Text>
        {!isDisabled && <Icon icon={ChevronDown} size={16} color="muted" />}
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
  },
  disabled: { borderColor: colors.fill, backgroundColor: colors.fill },
  invalid: { borderColor: foregrounds.danger },
});
