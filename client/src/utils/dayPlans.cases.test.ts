/** The guidebook's tests run the same cases, so that the PDF and the app order a day alike. */
import cases from "../../../server/tests/guidebook/timeline_cases.json";
import { buildBookedSegment, buildMayTrip, buildPlaceItem } from "../../test/fixtures/itinerary";
import { buildDayPlan } from "./dayPlans";

const STATION = { kind: "station", name: "Station", lat: 48.84, lng: 2.37 };

function buildCasePlan({ date, items = [], segments = [], startsAtStation }) {
  const trip = buildMayTrip({
    dayItems: items.map(({ name, cityId = "paris", isNote, ...fields }, index) =>
      buildPlaceItem(name, index, {
        ...{ stopId: `stop-${cityId}`, ...fields },
        ...(isNote && { place: null, placeId: null }),
      }),
    ),
    segments: segments.map((fields) =>
      buildBookedSegment(fields.title, { startDate: date, ...fields }),
    ),
    getStopDay: () => ({ origin: startsAtStation ? STATION : null }),
  });
  return buildDayPlan(trip, date);
}

function describeEvent({ segment, fromCityId, toCityId }) {
  return segment ? segment.title : `${fromCityId}/${toCityId}`;
}

function describeItem({ item, number, tickets }) {
  const name = number ? `${number} ${item.id}` : item.id;
  return [name, ...tickets.map(({ title }) => title)].join(" + ");
}

function listRows({ arrivals, stopDays }) {
  return [
    ...arrivals.map(describeEvent),
    ...stopDays.flatMap(({ entries, laterEvents, departures }) => [
      ...entries.flatMap((entry) => [
        ...entry.earlierEvents.map(describeEvent),
        describeItem(entry),
      ]),
      ...[...laterEvents, ...departures].map(describeEvent),
    ]),
  ];
}

it.each(cases)("$name", (example) => {
  const plan = buildCasePlan(example);

  expect(listRows(plan)).toEqual(example.expectedRows);
  expect(plan.night?.stay?.title).toBe(example.expectedStay);
});
