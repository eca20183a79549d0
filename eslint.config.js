import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/**'];
const COLOUR = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\x28)/i`;

const DOWNWARDS = 'Imports run downwards only.';
const upwards = (...names) => ({ group: names, message: DOWNWARDS });
const folders = (...names) => ({
  message: DOWNWARDS,
  regex: String.raw`^\.{1,2}/(.*/)?(${names.join('|')})(/|$)`,
  allowTypeImports: true,
});
const notInApp = [
  upwards('@tfr/server', '**/server/src/**'),
  { regex: '^@tfr/timing-files(?!/table)', message: DOWNWARDS },
];
const noApiCalls = {
  regex: String.raw`/services/(api|feed)(/|$)`,
  allowTypeImports: true,
  message: 'Screens and components reach data through hooks.',
};
const noAlert = { name: 'react-native', importNames: ['Alert'], message: 'Alert does nothing on the web.' };

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((call) => ({ ...call, message: 'Hermes, which runs the app on phones, lacks this.' }));

const layer = (files, patterns, paths = []) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
});
const appLayer = (folder, ...patterns) =>
  layer([`app/src/${folder}/**`], [...notInApp, ...patterns], [noAlert]);

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/{ios,android}', 'data', 'test-results', 'playwright-report']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and far sooner.
      ...Object.fromEntries(
        [
          'named',
          'namespace',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  { files: ['app/jest.setup.js'], languageOptions: { globals: globals.jest } },
  { ignores: ['app/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf|woff2)$`] }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },

  layer(
    ['packages/rules/src/**'],
    [{ regex: '^(?![.]|dequal)', message: 'The rules are pure: no I/O or framework.' }],
  ),
  {
    files: ['app/src/**', 'packages/contract/src/**', 'packages/timing-files/src/{table,text}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['packages/rules/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'setTimeout', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
        ...NOT_IN_HERMES,
      ],
    },
  },
  layer(['packages/contract/src/**'], [upwards('@tfr/*', '!@tfr/rules', 'node:*')]),
  layer(['packages/timing-files/src/**'], [upwards('@tfr/server', '@tfr/app', '**/server/src/**')]),
  layer(['server/src/**'], [upwards('@tfr/app', '**/app/src/**', '**/test/**')]),
  layer(['server/src/{routes,demo}/**'], [folders('cli')]),
  layer(['server/src/{auth,meets,feed}/**'], [folders('cli', 'demo', 'routes')]),
  layer(['server/src/store/**'], [folders('cli', 'demo', 'routes', 'auth', 'meets', 'feed')]),

  appLayer('**'),
  appLayer('screens', noApiCalls),
  appLayer('components', noApiCalls, folders('screens')),
  appLayer('hooks', folders('screens')),
  appLayer('services', folders('navigation', 'screens', 'components', 'hooks')),
  appLayer('{theme,i18n,config,utils}', folders('navigation', 'screens', 'components')),
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Colours come from the theme.' },
      ],
    },
  },
]);
