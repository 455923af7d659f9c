import { getDefaultConfig } from 'expo/metro-config.js';

export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // These are React Native's own defaults. Inline requires defer each module to its first use, and
  // Babel's module transform yields less bytecode than Expo's, which adds a getter for each export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

export default createMetroConfig(import.meta.dirname);
