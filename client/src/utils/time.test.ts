import { parseTime } from "./time";

it.each([
  ["9", "09:00"],
  ["930", "09:30"],
  ["1830", "18:30"],
  [" 9.30 ", "09:30"],
  ["18h", "18:00"],
  ["６：０５", "06:05"],
  ["7:15 p.m.", "19:15"],
  ["12am", "00:00"],
  ["오후 12시", "12:00"],
  ["저녁 7시 반", "19:30"],
  ["오전 9시 5분", "09:05"],
])("parses %s as %s", (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(["", "24:00", "9:60", "9:5", "13am", "noon", "9-11"])("rejects %j", (text) => {
  expect(parseTime(text)).toBeNull();
});
