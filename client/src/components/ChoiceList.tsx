import { Column, Row, SelectionMark, Text, Touchable } from "../ui";

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Radio rows, for a sheet. */
export function ChoiceList<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <Column role="radiogroup">
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
        >
          <Row gap={12} paddingY={16}>
            <SelectionMark kind="radio" isOn={option.value === value} />
            <Text variant="label">{option.label}</Text>
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}
