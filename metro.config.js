import { getDefaultConfig } from 'expo/metro-config.js';

export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires defer each module to its first use, which keeps start-up short.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

export default createMetroConfig(import.meta.dirname);
