import * as Location from "expo-location";
import type { Locator } from "../locator";

const UPDATE_DISTANCE_METERS = 15;

export const nativeLocator: Locator = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async watchPosition(onPosition) {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error("Location services are off.");
    // High accuracy uses GPS, which needs no connection.
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: UPDATE_DISTANCE_METERS,
        // Android would otherwise prompt for network location each time that watching starts.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => subscription.remove();
  },
};
