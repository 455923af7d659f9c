import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const PHONE_FILES = [
  '{App,index}.js',
  '{components,content,contexts,modules,services,stores}/**',
  'domain/src/**',
];
const NODE_FILES = [
  '*.config.{js,cjs}',
  '{dev,plugins,scripts,server,targets,tests}/**',
  'domain/tests/**',
];
const SHARED_COMPONENT_DIRECTORIES = ['ui', 'common', 'navigation'];

const featureNames = readdirSync(new URL('components', import.meta.url)).filter(
  (name) => !SHARED_COMPONENT_DIRECTORIES.includes(name),
);

// In each zone, files under `target` must not import from `from`.
const importZones = [
  {
    target: [
      'App.js',
      'index.js',
      'components',
      'content',
      'contexts',
      'services',
      'stores',
      'domain/src',
      'server/src',
    ],
    from: ['dev', 'tests', 'scripts'],
  },
  {
    target: ['App.js', 'components', 'content', 'contexts', 'stores'],
    from: ['services', 'modules', 'server'],
  },
  { target: ['content', 'services', 'stores'], from: 'components' },
  {
    target: ['domain/src', 'server/src'],
    from: ['components', 'content', 'contexts', 'services', 'stores'],
  },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: 'components/common', from: 'components', except: ['./ui', './common'] },
  ...featureNames.map((name) => ({
    target: `components/${name}`,
    from: 'components',
    except: ['./ui', './common', `./${name}`],
    message: 'A feature reaches another feature by navigation.',
  })),
];

const apisMissingOnPhones = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes or React Native does not provide it.' }));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{.,dev}/{ios,android}', 'screenshots', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 300],
      // These rules parse every imported package. The bundler and knip report the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: PHONE_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
        'Buffer',
      ],
      'no-restricted-properties': ['error', ...apisMissingOnPhones],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='aria-live']",
          message: 'iOS ignores aria-live. Use LiveText or useAnnouncement from ui/.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'It bundles every icon font. Use Icon from ui/.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Use ConfirmationSheet from ui/.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain/ takes the current time as a parameter.',
        },
      ],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ['tests/**'], ignores: ['tests/e2e/**'], languageOptions: { globals: globals.jest } },
]);
