// These packages ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@flyerhq',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-native',
  'standard-navigation',
];

function buildProject(platform, directories) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    buildProject('ios', ['components', 'platforms', 'services', 'stores']),
    buildProject('android', ['platforms', 'android']),
  ],
};
