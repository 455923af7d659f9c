import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const GENERATED_PATH_PATTERN = /^(dev\/)?(ios|android)$|(^|\/)(\.\w+|node_modules|build|dist)$/;

/** Lists the source files under `directory`. All paths are relative to the repository root. */
export function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true }).flatMap(
    (entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      if (GENERATED_PATH_PATTERN.test(entryPath)) return [];
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    },
  );
}

export function readTextFile(...pathSegments) {
  return readFileSync(path.resolve(ROOT_DIRECTORY, ...pathSegments), 'utf8');
}
