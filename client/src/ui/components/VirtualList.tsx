import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ComponentProps, type Ref, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList whose data may shrink or be replaced. It does not follow the row that was in view. */
export function VirtualList<Item>(props: Props<Item>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/**
 * FlashList binds each `onLayout` to an index, and throws if a late event reaches it after the data
 * has shrunk below that index (Shopify/flash-list#2291). So an event goes to the current handler.
 */
function Cell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
