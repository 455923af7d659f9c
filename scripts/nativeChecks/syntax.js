import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listSourceFiles, readTextFile } from './files.js';

const LANGUAGE_BY_EXTENSION = { '.kt': 'kotlin', '.kts': 'kotlin', '.swift': 'swift' };

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node) {
  // The parser recovers from a missing token by inserting a leaf without text.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

function listSyntaxErrors(language, source) {
  return findErrorNodes(parse(language, source).root()).map(
    (node) =>
      `line ${node.range().start.line + 1}: ${node.text().slice(0, 60) || `missing ${node.kind()}`}`,
  );
}

describe('the syntax check', () => {
  for (const [language, source] of [
    ['swift', 'func run() { print(1)'],
    ['swift', 'let = 1'],
    ['kotlin', 'fun run() { print(1)'],
    ['kotlin', 'class { val }'],
  ]) {
    it(`rejects the ${language} source "${source}"`, () => {
      assert.notDeepEqual(listSyntaxErrors(language, source), []);
    });
  }

  for (const file of listSourceFiles('.')) {
    const language = LANGUAGE_BY_EXTENSION[path.extname(file)];
    if (!language) continue;
    it(`accepts ${file}`, () => {
      assert.deepEqual(listSyntaxErrors(language, readTextFile(file)), []);
    });
  }
});
