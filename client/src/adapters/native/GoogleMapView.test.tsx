import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GoogleMapView } from "./GoogleMapView";

const mockAnimateCamera = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: View,
    PROVIDER_GOOGLE: "google",
  };
});

const paris = { lat: 48.86, lng: 2.35 };
const pin = {
  id: "paris",
  coordinate: paris,
  appearance: { kind: "candidate" },
  accessibilityLabel: "Paris",
};

function buildMap(props = {}) {
  const camera = { center: paris, zoom: 12, pitch: 60 };
  return (
    <GoogleMapView camera={camera} pins={[pin]} insets={{ top: 50, bottom: 300 }} {...props} />
  );
}

function renderMap(props) {
  render(buildMap(props));
}

function runNextFrame() {
  act(() => jest.runOnlyPendingTimers());
}

function renderReadyMap() {
  renderMap();
  fireEvent(screen.getByTestId("map"), "mapReady");
  runNextFrame();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateCamera.mockClear();
});

it("sets no padding before the map is ready", () => {
  renderMap();

  expect(screen.getByTestId("map").props.mapPadding).toBeUndefined();
});

it("moves to the camera once the map is ready", () => {
  renderReadyMap();

  expect(mockAnimateCamera.mock.lastCall[0]).toEqual({
    center: { latitude: 48.86, longitude: 2.35 },
    zoom: 12,
    pitch: 60,
    heading: 0,
  });
});

it.each([
  ["repeats its move when the insets change", false, 2],
  ["stays where the user panned when the insets change", true, 1],
])("%s", (_name, isGesture, expectedMoveCount) => {
  renderReadyMap();
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", {}, { isGesture });

  screen.rerender(buildMap({ insets: { top: 50, bottom: 100 } }));
  runNextFrame();

  expect(mockAnimateCamera).toHaveBeenCalledTimes(expectedMoveCount);
});

it("stops tracking a marker's view after it is drawn", () => {
  renderMap();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText("Paris").props.tracksViewChanges).toBe(false);
});

it("does not report a marker press as a map press", () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.getByTestId("map"), { nativeEvent: { action: "marker-press" } });

  expect(onPress).not.toHaveBeenCalled();
});
