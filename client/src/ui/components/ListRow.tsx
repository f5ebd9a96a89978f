import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import type { Foreground } from "../tokens/colors";
import { Card, Divider } from "./Card";
import { Icon, type LucideIcon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  subtitle?: string;
  /** Muted text before the chevron. */
  value?: string;
  icon?: LucideIcon;
  color?: Foreground;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color,
  leading,
  trailing,
  onPress,
}: Props) {
  const content = (
    <Row gap={12} paddingX={16} paddingY={10} style={{ minHeight: 48 }}>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <Column flex gap={2}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="bodySmall" color="muted" numberOfLines={1} style={{ maxWidth: "50%" }}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="muted" />)}
    </Row>
  );
  if (!onPress) return content;
  const label = [title, subtitle, value].filter(Boolean).join(", ");
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children, inset = 16 }: { children: ReactNode; inset?: number }) {
  return (
    <Card padding={0}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider inset={inset} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
