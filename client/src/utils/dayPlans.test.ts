import {
  buildBookedSegment,
  buildMayTrip,
  buildPlaceItem,
  getTimeZone,
} from "../../test/fixtures/itinerary";
import { buildAgenda, getAgendaProgress } from "./agenda";
import { addCalendarDays } from "./dates";
import { buildDayPlan } from "./dayPlans";
import { getDistanceKm } from "./distance";

const LOUVRE = buildPlaceItem("Louvre", 1, { startTime: "09:30" });
const TOWER = buildPlaceItem("Tower", 2, { startTime: "18:00" });
const TRAIN = buildBookedSegment("train", {
  ...{ type: "train", toCityId: "interlaken", startDate: "2027-05-12", startTime: "10:22" },
});
const FLIGHT_HOME = buildBookedSegment("flight", {
  ...{ type: "flight", fromCityId: "rome", toCityId: "incheon", durationMinutes: 680 },
  ...{ startDate: "2027-05-17", startTime: "21:25", endDate: "2027-05-18", endTime: "15:45" },
});

function getPlan(trip, dayOfMay) {
  return buildDayPlan(trip, addCalendarDays("2027-05-01", dayOfMay - 1));
}

function listRowIds(trip, dayOfMay) {
  return buildAgenda(getPlan(trip, dayOfMay), getTimeZone).map(({ id }) => id);
}

describe("the order of a day", () => {
  it("keeps a timed train in position when an untimed cafe joins", () => {
    const dayItems = [
      buildPlaceItem("Louvre", 1, { dayOffset: 3 }),
      buildPlaceItem("Lake", 1, { stopId: "stop-interlaken", dayOffset: 0 }),
      buildPlaceItem("Cafe", 2, { dayOffset: 3 }),
    ];

    const rowIds = listRowIds(buildMayTrip({ dayItems, segments: [TRAIN] }), 12);

    expect(rowIds).toEqual(["Louvre", "Cafe", "train", "Lake"]);
  });

  it("shows the route's leg on a day whose train is booked for another date", () => {
    const trip = buildMayTrip({ segments: [{ ...TRAIN, startDate: "2027-05-05" }] });

    expect(listRowIds(trip, 12)).toEqual(["paris/interlaken"]);
  });

  it("shows a ticket on a date without a stop", () => {
    const ticket = buildBookedSegment("ticket", { type: "ticket", startDate: "2027-05-18" });

    expect(listRowIds(buildMayTrip({ segments: [ticket] }), 18)).toEqual(["ticket"]);
  });

  it("points out a ticket that is booked for another day than the visit", () => {
    const ticket = buildBookedSegment("ticket", { placeId: "Louvre", startDate: "2027-05-11" });

    const plan = getPlan(buildMayTrip({ dayItems: [LOUVRE], segments: [ticket] }), 10);

    expect(plan.stopDays[0].entries[0].unmatchedTicket).toBe(ticket);
  });

  it("leaves a ticket to the second visit that it is booked for", () => {
    const ticket = buildBookedSegment("ticket", { placeId: "Louvre", startDate: "2027-05-11" });
    const dayItems = [LOUVRE, { ...LOUVRE, id: "again", dayOffset: 2 }];

    const plan = getPlan(buildMayTrip({ dayItems, segments: [ticket] }), 10);

    expect(plan.stopDays[0].entries[0].unmatchedTicket).toBeNull();
  });

  it("shows both a ticket and a tour for one museum", () => {
    const segments = ["ticket", "tour"].map((type) =>
      buildBookedSegment(type, { type, placeId: "Louvre" }),
    );

    const [entry] = getPlan(buildMayTrip({ dayItems: [LOUVRE], segments }), 10).stopDays[0].entries;

    expect(entry.tickets).toEqual(segments);
  });

  it("puts a ticket without an item between the items around its time", () => {
    const segments = [buildBookedSegment("cruise", { startTime: "14:00" })];

    const rowIds = listRowIds(buildMayTrip({ dayItems: [LOUVRE, TOWER], segments }), 10);

    expect(rowIds).toEqual(["Louvre", "cruise", "Tower"]);
  });

  it("checks in on the first date of a stay and out on the last", () => {
    const dates = { startDate: "2027-05-09", endDate: "2027-05-12" };
    const trip = buildMayTrip({
      segments: [buildBookedSegment("stay", { type: "stay", ...dates })],
    });

    const days = [9, 10, 11, 12].filter((day) => listRowIds(trip, day).includes("stay"));

    expect(days).toEqual([9, 12]);
  });

  it("shows an overnight flight on both of its days", () => {
    const trip = buildMayTrip({ segments: [FLIGHT_HOME] });

    expect([listRowIds(trip, 17), listRowIds(trip, 18)]).toEqual([["flight"], ["flight"]]);
  });
});

describe("a local leg", () => {
  const distanceMeters = Math.round(getDistanceKm(LOUVRE.place, TOWER.place) * 1000);
  const transit = { kind: "walk", durationMinutes: 9, distanceMeters, steps: [] };
  const getStopDay = () => ({ localLegs: [{ fromItemId: "Louvre", toItemId: "Tower", transit }] });
  const getSecondLeg = (dayItems) =>
    getPlan(buildMayTrip({ dayItems, getStopDay }), 10).stopDays[0].entries[1].inboundLeg;

  it("is the server's while its ends are unchanged", () => {
    expect(getSecondLeg([LOUVRE, TOWER]).transit).toBe(transit);
  });

  it("has only a distance after a pending reorder", () => {
    expect(getSecondLeg([{ ...LOUVRE, order: 3 }, TOWER])).toMatchObject({
      transit: null,
      distanceMeters,
    });
  });

  it("has only a distance after a pending move of a pin", () => {
    const movedTower = { ...TOWER, place: { ...TOWER.place, lat: 48.9 } };

    expect(getSecondLeg([LOUVRE, movedTower]).transit).toBeNull();
  });
});

describe("progress", () => {
  const getRows = (dayItems) => buildAgenda(getPlan(buildMayTrip({ dayItems }), 10), getTimeZone);

  it.each([
    ["08:00", undefined, "Louvre"],
    ["10:20", "Louvre", "Tower"],
    ["11:30", undefined, "Tower"],
    ["20:00", undefined, undefined],
  ])("at %s in Paris, the current row is %s and the next is %s", (time, currentId, nextId) => {
    const now = Date.parse(`2027-05-10T${time}:00+02:00`);

    const { current, next } = getAgendaProgress(getRows([LOUVRE, TOWER]), now);

    expect([current?.id, next?.id]).toEqual([currentId, nextId]);
  });

  it("makes an untimed place current when the traveller is at it", () => {
    const items = ["Louvre", "Cafe", "Tower"].map((name, index) => buildPlaceItem(name, index));

    const { current, next } = getAgendaProgress(getRows(items), 0, items[1].place);

    expect([current.id, next.id]).toEqual(["Cafe", "Tower"]);
  });
});
