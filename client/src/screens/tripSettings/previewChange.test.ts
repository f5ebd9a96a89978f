import { buildSegment } from "../../../test/fixtures/segments";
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

describe("with a booked train from the first stop", () => {
  const [{ id: stopId, departureDate: startDate }] = trip.stops;
  const train = buildSegment({ status: "booked", stopId, startDate });
  const listMismatches = (changes) =>
    previewChange({ ...trip, segments: [train] }, { ...trip, ...changes }).mismatchedSegments;

  it("lists the train when the trip moves by a week", () => {
    expect(listMismatches({ startDate: "2027-05-16" })).toEqual([train]);
  });

  it("does not list the train when only a later stop gets shorter", () => {
    expect(listMismatches({ days: 9 })).toEqual([]);
  });
});
