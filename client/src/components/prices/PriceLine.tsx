import { useFormat } from "../../hooks/useFormat";
import { Row, Text } from "../../ui";

type Props = { label: string; amount: number; isStrong?: boolean };

export function PriceLine({ label, amount, isStrong }: Props) {
  const format = useFormat();
  return (
    <Row gap={12}>
      <Text variant="bodySmall" color={isStrong ? "text" : "muted"} flex>
        {label}
      </Text>
      <Text variant={isStrong ? "label" : "bodySmall"}>{format.won(amount)}</Text>
    </Row>
  );
}
