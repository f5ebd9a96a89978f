import { Linking, Platform } from "react-native";
import { openDirectionsInMaps, openPlaceInMaps } from "./mapsApp";

const CAFE = { name: "A&B #1", lat: 48.85, lng: 2.33 };

function getOpenedUrl() {
  return Linking.openURL.mock.lastCall[0];
}

it("opens directions from the phone's position in the platform's maps app", async () => {
  await openDirectionsInMaps({ to: CAFE, mode: "walking" });

  expect(getOpenedUrl()).toBe(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=48.85%2C2.33&dirflg=w"
      : "https://www.google.com/maps/dir/?api=1&destination=48.85%2C2.33&travelmode=walking",
  );
});

it("keeps a place's name out of the link's syntax", async () => {
  await openPlaceInMaps(CAFE);

  expect(getOpenedUrl()).not.toMatch(/&B|#/);
});
