import { View } from "react-native";
import { Row, radii } from "../../ui";

type Props = {
  parts: { amount: number; color: string }[];
  /** The amount that fills the width; by default the sum of `parts`. */
  fullAmount?: number;
};

/** Decorative: the text beside it carries the figures. */
export function SplitBar({ parts, fullAmount = 0 }: Props) {
  const remainder = fullAmount - parts.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <Row aria-hidden gap={2}>
      {parts
        .filter(({ amount }) => amount > 0)
        .map(({ amount, color }) => (
          <View
            key={color}
            style={{ flex: amount, height: 7, borderRadius: radii.full, backgroundColor: color }}
          />
        ))}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </Row>
  );
}
