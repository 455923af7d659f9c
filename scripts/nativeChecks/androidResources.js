import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { listSourceFiles, readTextFile } from './files.js';

const SOURCE_DIRECTORIES = ['modules/panic-flow-widget/android/src/main', 'targets/wear/src/main'];

// Each pattern captures a resource type and a resource name.
const VALUE_PATTERN = /<(?:string-)?(color|string|style|array) name="(\w+)"/g;
const ID_PATTERN = /@\+(id)\/(\w+)/g;
const REFERENCE_PATTERN = /(?:@|(?<![\w.])R\.)(\w+)[/.](\w+)/g;

function findResources(file, pattern) {
  return [...readTextFile(file).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDefinedResources(xmlFile) {
  const [type] = path.basename(path.dirname(xmlFile)).split('-');
  if (type === 'values') return findResources(xmlFile, VALUE_PATTERN);
  return [`${type}/${path.basename(xmlFile, '.xml')}`, ...findResources(xmlFile, ID_PATTERN)];
}

for (const directory of SOURCE_DIRECTORIES) {
  describe(directory, () => {
    const files = [...listSourceFiles(directory), ...listSourceFiles('assets/android')];
    const xmlFiles = files.filter((file) => file.endsWith('.xml'));

    it('has well-formed XML', async () => {
      for (const file of xmlFiles) {
        await assert.doesNotReject(configPlugins.XML.parseXMLAsync(readTextFile(file)), file);
      }
    });

    it('defines every resource that it references', () => {
      const definedResources = new Set(xmlFiles.flatMap(listDefinedResources));
      const references = files.flatMap((file) => findResources(file, REFERENCE_PATTERN));

      assert.deepEqual(
        references.filter((reference) => !definedResources.has(reference)),
        [],
      );
    });

    it('has a Kotlin file for every component in its manifest', () => {
      const classNames = readTextFile(directory, 'AndroidManifest.xml').match(
        /app\.leeward\.[\w.]+/g,
      );
      const expectedFiles = classNames.map(
        (name) => `${directory}/java/${name.replaceAll('.', '/')}.kt`,
      );

      assert.deepEqual(
        expectedFiles.filter((file) => !files.includes(file)),
        [],
      );
    });
  });
}
