import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { playSelectionHaptic } from "../haptics";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

type Props = {
  /** What is counted, for screen readers: "Nights in Paris". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isLarge?: boolean;
};

export function Stepper({ label, value, min, max, onChange, isLarge }: Props) {
  const { t } = useTranslation();
  const buttonProps = { variant: "fill", size: isLarge ? 40 : 32, isSquare: true } as const;

  function changeBy(step: number): void {
    playSelectionHaptic();
    onChange(value + step);
  }

  return (
    <Row>
      <IconButton
        {...buttonProps}
        icon={Minus}
        accessibilityLabel={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-1)}
      />
      <Text
        variant={isLarge ? "numeralMedium" : "numeralSmall"}
        align="center"
        accessibilityLabel={`${label}: ${value}`}
        aria-live="polite"
        style={{ minWidth: isLarge ? 48 : 30 }}
      >
        {value}
      </Text>
      <IconButton
        {...buttonProps}
        icon={Plus}
        accessibilityLabel={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => changeBy(1)}
      />
    </Row>
  );
}
