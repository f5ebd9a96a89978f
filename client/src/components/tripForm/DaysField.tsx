import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { Card, Chip, ChipRow, Column, Row, SCREEN_MARGIN, Stepper, Text } from "../../ui";
import { getRecommendedNights, MAX_DAYS } from "../../utils/tripLimits";

const PRESET_DAYS = [7, 10, 14, 21, 30, 45];

type Props = { value: number; onChange: (days: number) => void; children?: ReactNode };

/** The trip's length. `children` follow the controls inside the card. */
export function DaysField({ value, onChange, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap={12}>
      <Row gap={8}>
        <Column flex gap={2}>
          <Text variant="headline">{t("tripForm.howLong")}</Text>
          <Text variant="bodySmall" color="muted">
            {format.tripLength(getRecommendedNights(value), value)}
          </Text>
        </Column>
        <Stepper
          isLarge
          label={t("tripForm.days")}
          value={value}
          min={1}
          max={MAX_DAYS}
          onChange={onChange}
        />
      </Row>
      <View style={styles.presets}>
        <ChipRow>
          {PRESET_DAYS.map((days) => (
            <Chip
              key={days}
              isOnSurface
              label={t("format.days", { count: days })}
              isSelected={days === value}
              onPress={() => onChange(days)}
            />
          ))}
        </ChipRow>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
});
