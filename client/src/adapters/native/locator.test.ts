import * as Location from "expo-location";
import { nativeLocator } from "./locator";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

it("reads the permission without prompting", async () => {
  expect(await nativeLocator.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("reports positions as coordinates", async () => {
  const onPosition = jest.fn();
  await nativeLocator.watchPosition(onPosition);

  Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude: 41.89, longitude: 12.49 } });

  expect(onPosition).toHaveBeenCalledWith({ lat: 41.89, lng: 12.49 });
});

it("rejects while location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(nativeLocator.watchPosition(jest.fn())).rejects.toThrow("Location services");
});

it("removes the subscription when watching stops", async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });

  (await nativeLocator.watchPosition(jest.fn()))();

  expect(remove).toHaveBeenCalled();
});
