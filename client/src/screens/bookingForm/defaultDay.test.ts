import { buildMayTrip } from "../../../test/fixtures/itinerary";
import { findDateInCity, getDefaultDay } from "./defaultDay";

const TRIP = buildMayTrip();

it.each([
  ["2027-01-10", { fromCityId: "paris", startDate: "2027-05-09" }],
  ["2027-05-15", { fromCityId: "rome", startDate: "2027-05-15" }],
])("starts a booking added on %s at %j", (today, expectedDay) => {
  expect(getDefaultDay(TRIP, today)).toEqual(expectedDay);
});

it.each([
  ["rome", "2027-05-09", "2027-05-14"],
  ["rome", "2027-05-16", "2027-05-16"],
  ["incheon", "2027-05-16", undefined],
])("finds for %s and %s the date %s", (cityId, date, expectedDate) => {
  expect(findDateInCity(TRIP, cityId, date)).toBe(expectedDate);
});
