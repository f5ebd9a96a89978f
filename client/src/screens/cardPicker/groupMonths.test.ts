import { groupMonths } from "./groupMonths";

it("groups best months across the new year", () => {
  expect(groupMonths([1, 2, 7, 12])).toEqual([
    { first: 7, last: 7 },
    { first: 12, last: 2 },
  ]);
});
