import { act, renderHook } from "@testing-library/react-native";
import { buildMayTrip, buildPlaceItem } from "../../../test/fixtures/itinerary";
import { buildDayItem } from "../../../test/fixtures/trips";
import { addCalendarDays } from "../../utils/dates";
import { buildDayPlan } from "../../utils/dayPlans";
import { buildCameraPath, CUT_MS, PREVIEW_PITCH } from "./cameraPath";
import { DWELL_MS, usePlayback } from "./usePlayback";

const START = buildPlaceItem("Start", 1, { lat: 48.86, lng: 2.33 });
const EAST = buildPlaceItem("East", 2, { lat: 48.86, lng: 2.34 });
const FAR_SOUTH = buildPlaceItem("Far south", 4, { lat: 48.82, lng: 2.34 });
const NOTE = buildDayItem({ dayOffset: 1, order: 3, note: "Buy stamps" });

function buildPath(dayIndex, fields) {
  const trip = buildMayTrip(fields);
  return buildCameraPath(buildDayPlan(trip, addCalendarDays(trip.startDate, dayIndex)));
}

const frames = buildPath(1, { dayItems: [START, EAST, NOTE, FAR_SOUTH] });

it("visits only the places, in order", () => {
  expect(frames.map(({ camera }) => camera.center)).toMatchObject(
    [START, EAST, FAR_SOUTH].map(({ place: { lat, lng } }) => ({ lat, lng })),
  );
});

it("tilts the camera", () => {
  expect(frames.map(({ camera }) => camera.pitch)).toEqual(Array(3).fill(PREVIEW_PITCH));
});

it("faces the direction of travel", () => {
  expect(frames.map(({ camera }) => Math.round(camera.heading))).toEqual([90, 90, 180]);
});

it("takes longer over a longer leg", () => {
  expect(frames[2].camera.durationMs).toBeGreaterThan(frames[1].camera.durationMs);
});

describe("on a day with a change of city", () => {
  const createStation = (name, lat, lng) => ({ kind: "station", name, lat, lng });
  const travelFrames = buildPath(3, {
    dayItems: [
      { ...START, dayOffset: 3 },
      buildPlaceItem("Lake", 1, { stopId: "stop-interlaken", dayOffset: 0, lat: 46.7, lng: 7.87 }),
    ],
    getStopDay: ({ cityId }) =>
      cityId === "paris"
        ? { destination: createStation("Gare de Lyon", 48.844, 2.374) }
        : { origin: createStation("Interlaken Ost", 46.69, 7.869) },
  });

  it("stops at the station and resumes in the next city", () => {
    const names = travelFrames.map(({ location }) => location.name);

    expect(names).toEqual(["Start", "Gare de Lyon", "Interlaken Ost", "Lake"]);
  });

  it("cuts to the next city", () => {
    expect(travelFrames[2].camera.durationMs).toBe(CUT_MS);
  });
});

describe("playback", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function finishFrame(index) {
    act(() => jest.advanceTimersByTime(frames[index].camera.durationMs + DWELL_MS));
  }

  it("advances by itself and stops on the last frame", () => {
    const { result } = renderHook(() => usePlayback(frames));

    for (const index of frames.keys()) finishFrame(index);

    expect(result.current).toMatchObject({ index: 2, isPlaying: false });
  });

  it("stays on its frame while paused", () => {
    const { result } = renderHook(() => usePlayback(frames));

    act(() => result.current.togglePlaying());
    finishFrame(0);

    expect(result.current.index).toBe(0);
  });

  it("plays again from the first frame", () => {
    const { result } = renderHook(() => usePlayback(frames));

    act(() => result.current.showFrame(2));
    act(() => result.current.togglePlaying());

    expect(result.current).toMatchObject({ index: 0, isPlaying: true });
  });
});
