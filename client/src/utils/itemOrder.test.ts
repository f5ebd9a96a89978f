import { getOrderForTime, moveItemToIndex } from "./itemOrder";

const buildItems = (...orders) => orders.map((order, id) => ({ id, order, startTime: null }));

it("moves an item with one change", () => {
  const items = buildItems(1, 2, 3);

  expect(moveItemToIndex(items, items[2], 1)).toEqual([
    { item: items[2], changes: { order: 1.5 } },
  ]);
});

it("renumbers the day when the new neighbours share an order", () => {
  const items = buildItems(1, 1, 2);

  expect(moveItemToIndex(items, items[2], 1)).toEqual([{ item: items[1], changes: { order: 3 } }]);
});

it.each([
  [{ order: 9, startTime: null }, 9],
  [{ order: 9, startTime: "19:00" }, 9],
  [{ order: 9, startTime: "13:00" }, 2.5],
  [{ order: 9, startTime: "08:00" }, 0],
  [{ order: 0, startTime: "13:00" }, 1.5],
])("gives %j the order %d among items at 09:00, untimed and at 18:00", (item, expected) => {
  const others = ["09:00", null, "18:00"].map((startTime, index) => ({
    order: index + 1,
    startTime,
  }));

  expect(getOrderForTime(others, item)).toBe(expected);
});
