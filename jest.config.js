const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gluestack",
  "@gorhom",
  "@legendapp",
  "@shopify/flash-list",
  "lucide-react-native",
  "pretendard",
  "circle-flags",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client"],
    setupFilesAfterEnv: ["<rootDir>/client/test/setup.ts"],
    transform: {
      "\\.mjs$": "babel-jest",
      "\\.otf$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 60_000,
  maxWorkers: "100%",
};
