import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, Column, Row, Sheet } from "../../ui";
import { CURRENCIES, type Currency } from "./currencies";
import { FormTextField, PickerField } from "./fields";
import { parseAmount, parseCurrency } from "./parsers";
import type { BookingFormValues } from "./schema";

export function PriceFields({ hint }: { hint: string }) {
  const { t } = useTranslation();
  const { watch, setValue, formState } = useFormContext<BookingFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currency = watch("currency");
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function changeAmount(text: string): void {
    const namedCurrency = parseCurrency(text);
    if (namedCurrency) setValue("currency", namedCurrency, options);
    setValue("amount", text, options);
  }

  function selectCurrency(code: Currency): void {
    setValue("currency", code, options);
    // Validates the amount against its new currency.
    setValue("amount", watch("amount"), options);
    setIsSheetOpen(false);
  }

  return (
    <Row gap={8} align="flex-start">
      <Column flex>
        <FormTextField
          name="amount"
          label={t("bookings.fields.price")}
          hint={hint}
          keyboardType="decimal-pad"
          normalize={parseAmount}
          onChangeText={changeAmount}
        />
      </Column>
      <Row style={styles.currency}>
        <PickerField
          label={t("bookings.fields.currency")}
          value={currency}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <Sheet title={t("bookings.fields.currency")} onClose={() => setIsSheetOpen(false)}>
          <Row wrap gap={8}>
            {CURRENCIES.map((code) => (
              <Chip
                key={code}
                label={`${code} ${t(`bookings.currencies.${code}`)}`}
                isSelected={code === currency}
                isOnSurface
                onPress={() => selectCurrency(code)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ currency: { width: 104 } });
