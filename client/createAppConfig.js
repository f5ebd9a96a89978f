const path = require("node:path");

/** @param {string} fileName */
function getAssetPath(fileName) {
  return path.join(__dirname, "assets", fileName);
}

/**
 * The Expo configuration that store builds and development builds share. Plain JavaScript, because
 * Expo transpiles only app.config.ts itself and not what it imports.
 *
 * @param {{ name: string, applicationId: string, apiUrl?: string }} options
 * @returns {import("expo/config").ExpoConfig}
 */
exports.createAppConfig = ({ name, applicationId, apiUrl }) => ({
  name,
  slug: "duru",
  scheme: "duru",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: getAssetPath("icon.png"),
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: getAssetPath("adaptive-icon.png"),
      backgroundColor: "#0066DD",
    },
  },
  plugins: [
    "expo-iap",
    "expo-notifications",
    [
      "expo-image-picker",
      {
        photosPermission: "Duru attaches the photos that you pick to bookings and chats.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Duru shows your position on today’s map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "ko"] }],
    [
      "expo-splash-screen",
      { image: getAssetPath("splash.png"), imageWidth: 200, backgroundColor: "#EDEDED" },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: { apiUrl },
});
