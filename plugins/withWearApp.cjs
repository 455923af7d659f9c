const { withSettingsGradle } = require('expo/config-plugins');

const WEAR_PROJECT_SETTINGS = `
if (providers.gradleProperty('leeward.wear').isPresent()) {
  include ':wear'
  project(':wear').projectDir = new File(rootDir, '../targets/wear')
}
`;

/**
 * Adds targets/wear to a Gradle build that sets -Pleeward.wear. It is opt-in because it shares the
 * phone app's application id, so an unqualified installDebug would install one over the other.
 */
module.exports = function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT_SETTINGS)) {
      modConfig.modResults.contents += WEAR_PROJECT_SETTINGS;
    }
    return modConfig;
  });
};
