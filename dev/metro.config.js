import path from 'node:path';
import { createMetroConfig } from '../metro.config.js';

const config = createMetroConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];

export default config;
