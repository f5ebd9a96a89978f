const { withGradleProperties } = require("expo/config-plugins");

/**
 * Raises AsyncStorage's limit on Android from 6 MB. Trips, guides and queued edits share it.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== key),
      { type: "property", key, value: "200" },
    ];
    return gradleConfig;
  });
