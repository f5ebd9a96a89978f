import { buildTrip } from "../../test/fixtures/trips";
import { getTripProgress } from "./tripProgress";

const trip = buildTrip({ startDate: "2027-05-09" });
const getTimeZone = () => "Europe/Vienna";

afterEach(() => jest.useRealTimers());

it.each([
  ["2027-05-08T23:59+09:00", { status: "planned", dayIndex: -1 }],
  ["2027-05-09T00:30+09:00", { status: "travelling", today: "2027-05-09" }],
  ["2027-05-12T23:30+02:00", { status: "travelling", today: "2027-05-12" }],
  ["2027-05-18T23:30+02:00", { status: "travelling", dayIndex: 9 }],
  ["2027-05-19T00:00+02:00", { status: "done" }],
])("follows the date at the current stop at %s", (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(getTripProgress(trip, getTimeZone)).toMatchObject(expected);
});

it("shows a finished trip that was moved to the future as planned", () => {
  expect(getTripProgress(buildTrip({ status: "done" }), getTimeZone).status).toBe("planned");
});
