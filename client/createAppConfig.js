const path = require("node:path");

const PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryUsageDescription: "Duru attaches the photos that you pick to bookings and chats.",
    NSPhotoLibraryAddUsageDescription: "Duru saves the tickets and photos that you choose to save.",
    NSLocationWhenInUseUsageDescription: "Duru shows your position on today’s map.",
  },
  ko: {
    NSPhotoLibraryUsageDescription: "고른 사진을 예약과 채팅에 첨부하는 데 사용해요.",
    NSPhotoLibraryAddUsageDescription: "고른 티켓과 사진을 사진 보관함에 저장하는 데 사용해요.",
    NSLocationWhenInUseUsageDescription: "오늘의 지도에 현재 위치를 표시하는 데 사용해요.",
  },
};

/** What the server stores for an account. The position never leaves the phone. */
const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  "PurchaseHistory",
  "PhotosorVideos",
  "EmailsOrTextMessages",
  "OtherUserContent",
];

/** `pod install` adds the required-reason APIs that the libraries declare. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};

/** The template and libraries request these. The system's pickers need no storage permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** @param {string} fileName */
function getAssetPath(fileName) {
  return path.join(__dirname, "assets", fileName);
}

/** @param {string} host */
function createShareLinkFilter(host) {
  return {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host, pathPrefix: "/share/" }],
  };
}

/**
 * The Expo configuration that store builds and development builds share. Plain JavaScript, because
 * Expo transpiles only app.config.ts itself and not what it imports.
 *
 * @param {{ name: string, applicationId: string, apiUrl?: string, linkHost?: string, buildNumber?: number }} options
 * @returns {import("expo/config").ExpoConfig}
 */
exports.createAppConfig = ({ name, applicationId, apiUrl, linkHost, buildNumber = 1 }) => ({
  name,
  slug: "duru",
  scheme: "duru",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: getAssetPath("icon.png"),
  locales: { en: { ios: PERMISSION_TEXTS.en }, ko: { ios: PERMISSION_TEXTS.ko } },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    buildNumber: String(buildNumber),
    // The share sheet's "Save Image" needs NSPhotoLibraryAddUsageDescription, which no plugin sets.
    infoPlist: { ...PERMISSION_TEXTS.en },
    privacyManifests: PRIVACY_MANIFEST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHost ? [createShareLinkFilter(linkHost)] : [],
    adaptiveIcon: {
      foregroundImage: getAssetPath("adaptive-icon.png"),
      backgroundColor: "#0066DD",
    },
  },
  plugins: [
    path.join(__dirname, "withStorageLimit.js"),
    "expo-iap",
    ["expo-notifications", { icon: getAssetPath("notification-icon.png"), color: "#0066DD" }],
    [
      "expo-image-picker",
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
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
