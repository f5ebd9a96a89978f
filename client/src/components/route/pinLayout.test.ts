import { doBoxesOverlap, getLabelBox, layOutPins, MAX_CANDIDATE_COUNT } from "./pinLayout";

const EUROPE = { north: 60, south: 36, west: -10, east: 30 };

function buildPin(id, lat, lng, kind = "candidate") {
  return { id, label: id, accessibilityLabel: id, coordinate: { lat, lng }, appearance: { kind } };
}

function listIds(pins) {
  return pins.map((pin) => pin.id);
}

const catalogPins = Array.from({ length: 630 }, (_, index) =>
  buildPin(`City ${index}`, 36 + ((index * 7.31) % 24), -10 + ((index * 11.17) % 40)),
);

it.each([3, 4, 5, 7])("overlaps no labels at zoom %d", (zoom) => {
  const pins = layOutPins([], catalogPins, { zoom, bounds: EUROPE });
  const boxes = pins.map((pin) => getLabelBox(pin, zoom, 1));
  const overlapping = boxes.filter((box) =>
    boxes.some((other) => other !== box && doBoxesOverlap(box, other)),
  );
  expect(pins.length).toBeGreaterThan(5);
  expect(overlapping).toEqual([]);
});

it("caps the number of candidates", () => {
  expect(layOutPins([], catalogPins, { zoom: 8, bounds: EUROPE })).toHaveLength(
    MAX_CANDIDATE_COUNT,
  );
});

it.each([
  [4, ["Milan"]],
  [8, ["Milan", "Como"]],
])("at zoom %d shows %j of two neighbours", (zoom, expected) => {
  const candidates = [buildPin("Milan", 45.46, 9.19), buildPin("Como", 45.81, 9.08)];
  expect(listIds(layOutPins([], candidates, { zoom, bounds: EUROPE }))).toEqual(expected);
});

it("omits a candidate outside the viewport", () => {
  expect(layOutPins([], [buildPin("Tromsø", 69.6, 18.9)], { zoom: 5, bounds: EUROPE })).toEqual([]);
});

it("keeps every stop, however close", () => {
  const stops = [buildPin("Milan", 45.46, 9.19, "number"), buildPin("Como", 45.81, 9.08, "number")];
  expect(listIds(layOutPins(stops, [], { zoom: 3, bounds: EUROPE }))).toEqual(["Milan", "Como"]);
});

it("shows a candidate whose pin just clears a stop's", () => {
  const stops = [buildPin("Interlaken", 46.69, 7.86, "number")];
  const candidates = [buildPin("Milan", 45.46, 9.19)];
  const pins = layOutPins(stops, candidates, { zoom: 4.4, bounds: EUROPE });
  expect(listIds(pins)).toEqual(["Interlaken", "Milan"]);
});

it.each([
  [4, true],
  [8, undefined],
])("at zoom %d sets isCompact of two neighbouring stops to %s", (zoom, expected) => {
  const stops = [buildPin("Milan", 45.46, 9.19, "number"), buildPin("Como", 45.81, 9.08, "number")];
  const pins = layOutPins(stops, [], { zoom, bounds: EUROPE });
  expect(pins.map((pin) => pin.appearance.isCompact)).toEqual([expected, expected]);
});
