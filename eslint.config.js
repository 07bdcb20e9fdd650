const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of mobile/src, lowest first. None may import from a later row. */
const IMPORT_LAYERS = [
  ['document', 'constants', 'styles', 'utils'],
  ['rendering'],
  ['formats', 'api', 'storage', 'device'],
  ['store'],
  ['components', 'hooks', 'context'],
  ['screens', 'navigation'],
];

/** The web globals that Hermes, React Native or Expo also define. */
const PHONE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FormData',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'XMLHttpRequest',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

/** Browsers and Node have these members. Hermes, or React Native's AbortSignal, may not. */
const NON_PORTABLE_MEMBERS = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
].map((member) => ({ ...member, message: 'A phone may not have it.' }));

const MOBILE_TEST_FILES = ['mobile/**/*.test.js', 'mobile/test/**'];
const CONFIG_FILES = ['**/*.config.js', 'mobile/plugins/*.js'];

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a function `style` on the phone. Use an `active:` class.',
  },
  {
    selector:
      'BinaryExpression[left.property.name="OS"][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: 'The app has no web branches. Pass a stand-in from dev/preview.',
  },
];
const HEX_COLOR_RESTRICTION = {
  selector: 'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i]',
  message: 'Use a color token from src/styles, or a named color from src/constants.',
};

function resolveSourcePaths(directories) {
  return directories.map((directory) => `mobile/src/${directory}`);
}

function disableBrowserGlobalsExcept(allowedNames) {
  const names = Object.keys(globals.browser).filter((name) => !allowedNames.includes(name));
  return Object.fromEntries(names.map((name) => [name, 'off']));
}

const IMPORT_ZONES = [
  ...IMPORT_LAYERS.slice(0, -1).map((directories, index) => ({
    target: resolveSourcePaths(directories),
    from: resolveSourcePaths(IMPORT_LAYERS.slice(index + 1).flat()),
    message: 'See IMPORT_LAYERS in eslint.config.js.',
  })),
  {
    target: 'mobile/src/templates',
    from: resolveSourcePaths(IMPORT_LAYERS.slice(1).flat()),
    message: 'Templates are data, built with document/ only.',
  },
  {
    target: ['mobile/App.js', 'mobile/src/!(device)/**'],
    from: 'mobile/src/device',
    message:
      'Only mobile/index.js imports the adapters. Use the `device` object that App receives.',
  },
  { target: 'mobile', from: ['dev', 'mobile/test'], message: 'The release has no dev tooling.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/*.d.ts',
    'backend/.venv/',
    'dev/.state/',
    'dev/preview/public/',
    'mobile/src/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    name: 'reanimated',
    // React Compiler rules that reject shared value writes and Gesture Handler's builder callbacks.
    rules: { 'react-hooks/immutability': 'off', 'react-hooks/refs': 'off' },
  },
  {
    name: 'app',
    files: ['mobile/**/*.js'],
    ignores: [...MOBILE_TEST_FILES, ...CONFIG_FILES],
    languageOptions: { globals: disableBrowserGlobalsExcept(PHONE_GLOBALS) },
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-properties': [
        'error',
        { object: 'process', allowProperties: ['env'] },
        ...NON_PORTABLE_MEMBERS,
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  {
    name: 'app/interface',
    files: ['mobile/src/{components,screens}/**/*.js'],
    ignores: MOBILE_TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS, HEX_COLOR_RESTRICTION],
    },
  },
  {
    name: 'app/document',
    files: ['mobile/src/{document,templates}/**/*.js'],
    ignores: MOBILE_TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(@?react|@?expo|@shopify)', message: 'Documents are pure data.' }],
        },
      ],
    },
  },
  {
    name: 'app/tests',
    files: MOBILE_TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    name: 'node',
    files: [...CONFIG_FILES, 'catalogs/**/*.js', 'dev/*.js', 'dev/fake-server/**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { ...disableBrowserGlobalsExcept([]), ...globals.node },
    },
    rules: { 'no-redeclare': ['error', { builtinGlobals: false }] },
  },
  {
    // These also hold code that runs in the page, so they keep the browser's globals.
    name: 'browser-automation',
    files: ['bench/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: globals.node },
    rules: {
      // The peers are installed by `npm run bench`, not by `npm ci`.
      'import/no-unresolved': ['error', { ignore: ['^(fabric|konva|page-flip)'] }],
      // The `use` callback of a Playwright fixture is not React's hook.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    name: 'viewer',
    files: ['backend/app/viewer/**/*.js'],
    languageOptions: {
      sourceType: 'module',
      globals: { ...globals.browser, global: 'off', module: 'off', process: 'off', require: 'off' },
    },
    rules: { 'import/extensions': ['error', 'always'] },
  },
]);
