import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { listSourceFiles, readTextFile, ROOT_DIRECTORY } from './files.js';

function resolveModuleNames(platform) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: ROOT_DIRECTORY },
  );
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

const platforms = [
  { name: 'apple', extension: '.swift', linkedNames: resolveModuleNames('apple') },
  { name: 'android', extension: '.kt', linkedNames: resolveModuleNames('android') },
];

const moduleNames = readdirSync(path.join(ROOT_DIRECTORY, 'modules'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

for (const moduleName of moduleNames) {
  describe(`modules/${moduleName}`, () => {
    const config = JSON.parse(readTextFile('modules', moduleName, 'expo-module.config.json'));

    for (const { name, extension, linkedNames } of platforms) {
      const files = listSourceFiles(`modules/${moduleName}`).filter((file) =>
        file.endsWith(extension),
      );
      if (files.length === 0 && !config.platforms.includes(name)) continue;

      it(`autolinks on ${name}`, () => {
        assert.ok(linkedNames.includes(moduleName), `${moduleName} is not in: ${linkedNames}`);
      });

      const { modules = [], appDelegateSubscribers = [] } = config[name] ?? {};
      for (const qualifiedName of [...modules, ...appDelegateSubscribers]) {
        it(`declares ${qualifiedName} on ${name}`, () => {
          const declaration = new RegExp(`class ${qualifiedName.split('.').at(-1)}\\b`);

          assert.ok(files.some((file) => declaration.test(readTextFile(file))));
        });
      }
    }
  });
}
