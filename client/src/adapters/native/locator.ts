import * as Location from "expo-location";
import type { Locator } from "../locator";

const UPDATE_DISTANCE_METERS = 15;

export const nativeLocator: Locator = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async watchPosition(onPosition) {
    // High accuracy uses GPS, which needs no connection.
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: UPDATE_DISTANCE_METERS },
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => subscription.remove();
  },
};
