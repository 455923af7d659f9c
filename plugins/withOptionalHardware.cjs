const { withAndroidManifest } = require('expo/config-plugins');

/** Declares `features` optional. Google Play otherwise infers from permissions that they are required. */
module.exports = function withOptionalHardware(config, { features }) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherElements = (manifest['uses-feature'] ?? []).filter(
      (element) => !features.includes(element.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherElements,
      ...features.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return modConfig;
  });
};
