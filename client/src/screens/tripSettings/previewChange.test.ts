import { buildDayItem, buildTrip } from "../../../test/fixtures/trips";
import { getMinDays, previewChange } from "./previewChange";

const lastDayItem = buildDayItem({ stopId: "stop-rome", dayOffset: 3, date: "2027-05-17" });
const trip = buildTrip({ startDate: "2027-05-09", dayItems: [lastDayItem] });

const preview = (changes) => previewChange(trip, { ...trip, ...changes });
const listNights = ({ changes }) => changes.stops.map((stop) => stop.nights);

it("moves the items with a later start date", () => {
  expect(preview({ startDate: "2027-05-16" })).toMatchObject({
    movedItemCount: 1,
    unscheduledItemCount: 0,
  });
});

it("takes removed days from the longest stays", () => {
  expect(listNights(preview({ days: 8 }))).toEqual([2, 2, 2]);
});

it("counts the items whose day disappears", () => {
  expect(preview({ days: 9 }).unscheduledItemCount).toBe(1);
});

it("leaves added days open", () => {
  expect(preview({ days: 12 }).openNights).toBe(2);
});

it("keeps a night at every stop of the shortest trip", () => {
  expect(listNights(preview({ days: getMinDays(trip) }))).toEqual([1, 1, 1]);
});
