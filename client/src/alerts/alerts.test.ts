import { buildSegment } from "../../test/fixtures/segments";
import { buildTrip } from "../../test/fixtures/trips";
import { buildEntitlement, testUser } from "../../test/session";
import { addCalendarDays } from "../utils/dates";
import { listAlerts } from "./alerts";
import { groupAlerts, MAX_SCHEDULED_COUNT, recordFireTimes } from "./schedule";

const TODAY = "2027-03-13";
const packHolder = { ...testUser, entitlements: [buildEntitlement()] };

/** On the clock of whichever zone the test runs in. */
const getTime = (date, time) => new Date(`${date}T${time}`).getTime();
const NOON = getTime(TODAY, "12:00");

function buildAlerts(deadlines) {
  const segments = deadlines.map((bookBy, index) => buildSegment({ id: `${index}`, bookBy }));
  return listAlerts([buildTrip({ segments })], packHolder, TODAY);
}

const listFireTimes = (groups) => groups.map(({ fireTime }) => fireTime);

it.each([
  ["its alert is off", { alertOn: false }, {}, {}],
  ["it is booked", { status: "booked" }, {}, {}],
  ["it is not needed", { isSkipped: true }, {}, {}],
  ["it has left the route", { flag: { reason: "notInRoute" } }, {}, {}],
  ["it has departed", { startDate: "2027-03-12" }, {}, {}],
  ["the user only views the trip", {}, { role: "viewer" }, {}],
  ["prepAlertsOn is false", {}, {}, { prepAlertsOn: false }],
  ["the user has no pack", {}, {}, { entitlements: [] }],
])("has no alert for a segment when %s", (_, segmentFields, tripFields, userFields) => {
  const segments = [buildSegment({ bookBy: TODAY, ...segmentFields })];
  const trip = buildTrip({ segments, ...tripFields });

  expect(listAlerts([trip], { ...packHolder, ...userFields }, TODAY)).toEqual([]);
});

it("fires at 10:00 on bookBy", () => {
  const groups = groupAlerts(buildAlerts(["2027-03-14"]), {}, NOON, Infinity);

  expect(listFireTimes(groups)).toEqual([getTime("2027-03-14", "10:00")]);
});

it("groups every passed deadline into one alert", () => {
  const groups = groupAlerts(buildAlerts(["2027-02-01", "2027-03-01", TODAY]), {}, NOON, Infinity);

  expect(groups.map(({ alerts }) => alerts.length)).toEqual([3]);
});

it.each([
  ["03:00", TODAY, "10:00"],
  ["12:00", TODAY, "12:10"],
  ["23:30", "2027-03-14", "10:00"],
])("fires in daytime for a passed deadline found at %s", (time, expectedDate, expectedTime) => {
  const groups = groupAlerts(buildAlerts(["2027-03-01"]), {}, getTime(TODAY, time), Infinity);

  expect(listFireTimes(groups)).toEqual([getTime(expectedDate, expectedTime)]);
});

it("fires only once", () => {
  const alerts = buildAlerts(["2027-03-14"]);
  const fireTimes = recordFireTimes({}, groupAlerts(alerts, {}, NOON, Infinity), NOON);

  expect(groupAlerts(alerts, fireTimes, getTime("2027-03-14", "11:00"), Infinity)).toEqual([]);
});

it("does not postpone a late alert by rescheduling it", () => {
  const alerts = buildAlerts(["2027-03-01"]);
  const groups = groupAlerts(alerts, {}, NOON, Infinity);
  const fireTimes = recordFireTimes({}, groups, NOON);

  expect(groupAlerts(alerts, fireTimes, getTime(TODAY, "12:05"), Infinity)).toEqual(groups);
});

it("schedules the earliest 64 days", () => {
  const deadlines = Array.from({ length: 100 }, (_, index) => addCalendarDays(TODAY, 100 - index));

  const groups = groupAlerts(buildAlerts(deadlines), {}, NOON, Infinity);

  expect(groups).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(groups.at(-1).fireTime).toBe(getTime(addCalendarDays(TODAY, 64), "10:00"));
});

it("schedules nothing after the pack ends", () => {
  expect(
    groupAlerts(buildAlerts(["2027-04-01"]), {}, NOON, getTime("2027-03-31", "00:00")),
  ).toEqual([]);
});
