import { parseWon } from "./parseWon";

it.each(["450000", "450,000", " ₩450,000 ", "450,000원", "450.000", "４５００００", "KRW 450 000"])(
  "reads %j as 450,000 won",
  (text) => expect(parseWon(text)).toBe(450_000),
);

it.each(["", "39.90", "€120", "-5000", "45만", "4,50,000"])("refuses %j", (text) =>
  expect(parseWon(text)).toBeNull(),
);
