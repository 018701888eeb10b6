const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'bench/**'];

/** For each folder, the folders of ours that it may import. */
const BOUNDARIES = {
  'src/core': [],
  'src/platform/shared': ['src/core'],
  'src/platform/node': ['src/core', 'src/platform/shared'],
  'src/platform/phone': ['src/core', 'src/platform/shared'],
  desktop: [
    'src/core',
    'src/platform/shared',
    'src/platform/node',
    'src/theme',
    'src/i18n/en',
    'package.json',
  ],
  'src/theme': ['src/core/kinds/areas.ts'],
  'src/device': ['src/core', 'src/platform/shared', 'src/platform/phone', 'src/theme', 'src/i18n'],
  'src/i18n': ['src/core', 'src/device', 'src/stores'],
  'src/stores': ['src/core', 'src/device', 'src/i18n', 'src/theme'],
  'src/hooks': [
    'src/components/ui/feedback',
    'src/core',
    'src/device',
    'src/i18n',
    'src/stores',
    'src/theme',
  ],
  'src/components': ['src/core', 'src/device', 'src/hooks', 'src/i18n', 'src/stores', 'src/theme'],
  'src/features': [
    'src/components',
    'src/core',
    'src/device',
    'src/hooks',
    'src/i18n',
    'src/stores',
    'src/theme',
  ],
  app: ['src/features', 'src/components', 'src/core/kinds', 'src/hooks', 'global.css'],
};

const zones = Object.entries(BOUNDARIES).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [folder, ...allowed, 'node_modules', 'assets', 'build'],
  message: `${folder} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const NODE_IMPORTS = { regex: '^node:', allowTypeImports: true, message: 'Phones have no Node modules.' };
const INTERFACE_IMPORTS = {
  regex: '^(react|expo|@expo|nativewind|zustand)',
  message: 'The core reaches a platform only through its ports.',
};

const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\[#[0-9a-f]{3}|\b(rgba?|hsla?|oklch)\( *[0-9.]/i`;
const COLOUR_LITERALS = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map(
  (selector) => ({
    selector,
    message: 'Take colours from the theme.',
  }),
);

const UNSUPPORTED_OPTION = {
  selector: 'Property[key.name=/^(signDisplay|compactDisplay)$/]',
  message: 'Hermes ignores it on iOS.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes, the JavaScript engine of the phone apps, lacks it.' }));

module.exports = defineConfig([
  {
    ignores: [
      'public/pdfjs',
      'src/features/notes/page/built.js',
      'dist',
      'build',
      'gallery',
      'test-results',
      '.expo',
      'ios',
      'android',
    ],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker covers these, and they would parse every imported package.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['*.{js,mjs}', '{scripts,tests,bench,desktop,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/{routes,platform,support}/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['public/*-worklet.js'],
    languageOptions: { globals: { AudioWorkletProcessor: false, registerProcessor: false } },
  },
  // Playwright's fixtures call a parameter named `use`.
  { files: ['tests/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } },
  {
    files: ['{app,src}/**'],
    ignores: [...TESTS, 'src/platform/node/**', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer'],
      'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS] }],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS, INTERFACE_IMPORTS] }] },
  },
  {
    files: ['{app,src}/**'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS, UNSUPPORTED_OPTION] },
  },
]);
