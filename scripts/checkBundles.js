// Exports the production bundles, and reads the modules of each from its source map.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { readTextFile, ROOT_DIRECTORY } from './nativeChecks/files.js';

const FORBIDDEN_PATH_PATTERN = /^\/(dev|scripts|server|tests|domain\/tests)\//;

function exportBundles(outputDirectory) {
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.leeward.example' },
  });
}

describe('expo export', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeward-bundles-'));
  const readOutputJson = (file) => JSON.parse(readTextFile(outputDirectory, file));

  function listModulePaths(platform) {
    const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
    return readOutputJson(`${bundle}.map`).sources;
  }

  before(() => exportBundles(outputDirectory));
  after(() => rmSync(outputDirectory, { recursive: true }));

  for (const platform of ['ios', 'android']) {
    it(`bundles the real adapters for ${platform}`, () => {
      assert.ok(listModulePaths(platform).includes('/services/phoneServices.js'));
    });

    it(`bundles no development, test or server module for ${platform}`, () => {
      assert.deepEqual(
        listModulePaths(platform).filter((modulePath) => FORBIDDEN_PATH_PATTERN.test(modulePath)),
        [],
      );
    });
  }
});
