import type { DayItem } from "../sync";

type Ordered = Pick<DayItem, "order" | "startTime">;

export type OrderChange = { item: DayItem; changes: { order: number } };

/** The changes that give `items` the orders 1, 2, 3 and so on. */
export function renumberItems(items: DayItem[]): OrderChange[] {
  return items.flatMap((item, index) =>
    item.order === index + 1 ? [] : { item, changes: { order: index + 1 } },
  );
}

/** The changes that move `item` to `toIndex`: one, unless its new neighbours share an order. */
export function moveItemToIndex(items: DayItem[], item: DayItem, toIndex: number): OrderChange[] {
  const others = items.filter(({ id }) => id !== item.id);
  const order = getOrderAtIndex(others, toIndex);
  if (others.every((other) => other.order !== order)) return [{ item, changes: { order } }];
  return renumberItems([...others.slice(0, toIndex), item, ...others.slice(toIndex)]);
}

/** `order` if `startTime` is in sequence there, or else the nearest order at which it is. */
export function getOrderForTime(others: Ordered[], { order, startTime }: Ordered): number {
  if (!startTime) return order;
  const laterIndex = others.findIndex((other) => (other.startTime ?? "") > startTime);
  const later = others[laterIndex];
  if (later && later.order < order) return getOrderAtIndex(others, laterIndex);
  const earlier = others.filter((other) => other.startTime && other.startTime < startTime).at(-1);
  if (earlier && earlier.order > order) return getOrderAtIndex(others, others.indexOf(earlier) + 1);
  return order;
}

function getOrderAtIndex(items: Ordered[], index: number): number {
  const [previous, next] = [items[index - 1]?.order, items[index]?.order];
  if (previous === undefined) return (next ?? 2) - 1;
  return next === undefined ? previous + 1 : (previous + next) / 2;
}
