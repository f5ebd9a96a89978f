import { createFormatters } from "./formatters";
import { i18next } from "./index";

const english = createFormatters(i18next.getFixedT("en"), "en");
const korean = createFormatters(i18next.getFixedT("ko"), "ko");

it.each([
  [english, "2027-05-18", "9–18 May 2027"],
  [english, "2027-06-02", "9 May–2 Jun 2027"],
  [english, "2028-01-02", "9 May 2027–2 Jan 2028"],
  [korean, "2027-05-18", "2027년 5월 9일~18일"],
  [korean, "2027-06-02", "2027년 5월 9일~6월 2일"],
])("states the shared parts of a date range once (%#)", (format, endDate, expected) => {
  expect(format.dateRange("2027-05-09", endDate, { hasYear: true })).toBe(expected);
});

it.each([
  [english, "8 nights, 10 days"],
  [korean, "8박 10일"],
])("formats a trip's length (%#)", (format, expected) => {
  expect(format.tripLength(8, 10)).toBe(expected);
});

it.each([
  [english, "₩6,016,000"],
  [korean, "6,016,000원"],
])("formats won (%#)", (format, expected) => {
  expect(format.won(6_016_000)).toBe(expected);
});

it.each([
  [45, "45 min"],
  [300, "5h"],
  [410, "6h 50m"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(english.duration(minutes)).toBe(expected);
});
