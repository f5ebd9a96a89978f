import { parseAmount, parseCurrency, parseWebUrl } from "./parsers";
import { createBookingSchema, getFormValues } from "./schema";

const ZONES = { helsinki: "Europe/Helsinki", stockholm: "Europe/Stockholm" };

function listErrors(fields) {
  const values = getFormValues({ type: "flight", startDate: "2027-05-10", ...fields });
  const result = createBookingSchema(
    (key) => key,
    (cityId) => ZONES[cityId],
  ).safeParse(values);
  return result.error?.issues.map(({ path }) => path.join()) ?? [];
}

it.each([
  ["₩120,000", "120000"],
  ["12만 원", "120000"],
  ["12.5만", "125000"],
  ["39,90", "39.90"],
  ["€ 39.9", "39.90"],
  ["1.234,50", "1234.50"],
  ["CHF 1'234.50", "1234.50"],
  ["１２００", "1200"],
  ["-5", null],
  ["£45", "45"],
  ["1 200 Kč", "1200"],
  ["¥40", null],
  ["1,23,4", null],
  ["1000000000", null],
])("reads the amount %s as %s", (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each([
  [" www.sbb.ch/en ", "https://www.sbb.ch/en"],
  ["Look at this! HTTPS://www.booking.com/a?b=1", "https://www.booking.com/a?b=1"],
  ["javascript:alert(1)", null],
  ["ftp://example.com", null],
  ["my hotel", null],
])("reads the link %s as %s", (text, expected) => {
  expect(parseWebUrl(text)).toBe(expected);
});

it.each([
  ["helsinki", "stockholm", []],
  ["stockholm", "helsinki", ["endTime"]],
])("compares 10:00 in %s with 09:55 in %s as instants", (fromCityId, toCityId, expected) => {
  expect(listErrors({ fromCityId, toCityId, startTime: "10:00", endTime: "09:55" })).toEqual(
    expected,
  );
});

it("names an unreadable time without comparing it", () => {
  const fields = { fromCityId: "helsinki", toCityId: "stockholm", endTime: "09:55" };

  expect(listErrors({ ...fields, startTime: "25:00" })).toEqual(["startTime"]);
});

it("requires a night between check-in and check-out", () => {
  expect(listErrors({ type: "stay", fromCityId: "helsinki" })).toEqual(["endDate"]);
});

it.each([
  ["€ 39.9", "EUR"],
  ["£45", "GBP"],
  ["10,000 huf", "HUF"],
  ["12만 원", "KRW"],
  ["45", undefined],
])("reads the currency of %s as %s", (text, expected) => {
  expect(parseCurrency(text)).toBe(expected);
});

it("refuses a price in won with decimals", () => {
  const pricePaid = { amount: "39.90", currency: "KRW" };

  expect(listErrors({ fromCityId: "helsinki", toCityId: "stockholm", pricePaid })).toEqual([
    "amount",
  ]);
});
