const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const WEB_FILES = ['**/*.web.{ts,tsx}'];

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'components', 'hooks', 'store', 'services', 'domain'];
const STATEFUL_LAYERS = LAYERS.filter((layer) => layer !== 'domain');
const LEAVES = ['theme', 'locales', 'types'];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: getSourcePaths(LAYERS.slice(0, index + 1)),
    message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
  })),
  {
    target: getSourcePaths(LEAVES),
    from: getSourcePaths(STATEFUL_LAYERS),
    message: 'theme, locales and types import no layer except domain.',
  },
  {
    target: './src/domain',
    from: getSourcePaths(LEAVES),
    message: 'domain also runs on the server, so it imports nothing else from src.',
  },
  {
    target: './src/components/UI',
    from: './src',
    except: ['./components/UI', './domain', './theme', './locales'],
    message: 'A UI primitive has no access to the store, services, navigation or a feature.',
  },
  {
    target: './functions',
    from: './src',
    except: ['./domain'],
    message: 'domain is the only part of src that the functions import.',
  },
  {
    target: ['./index.ts', './src'],
    from: './functions',
    message: 'Put code that the app and the server share in src/domain.',
  },
  {
    target: ['./index.ts', './src', './functions'],
    from: ['./dev', './test', './benchmarks', './screenshots', './scripts'],
    message: 'Production code never imports development or test code.',
  },
];

const BANNED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert'],
    message: 'Use a sheet route: Modal covers toasts, and Alert does nothing in a browser.',
  },
  { name: 'dayjs/plugin/timezone', message: 'Its results are wrong across a clock change.' },
];

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'alert',
  'confirm',
];

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Intl', allowProperties: ['DateTimeFormat', 'NumberFormat', 'Collator'] },
];

const COLOR_PATTERN = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\()/i`;

/** A later entry replaces a rule's options, so each use repeats `BANNED_IMPORTS`. */
function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: BANNED_IMPORTS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'output', 'ios', 'android', '**/lib', '**/.expo']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // These parse every imported package, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', '{src,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...WEB_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Only a .web file may use it.' })),
        { name: '__DEV__', message: 'Pass development behaviour in from dev/index.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'A phone lacks this API.' })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ActivityIndicator|DateTimePicker|Picker|ScrollView|Switch)$/] > JSXAttribute[name.name="aria-label"]',
          message: 'This component does not convert aria-label on a phone; use accessibilityLabel.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="FlashList"]:not(:has(JSXAttribute[name.name="CellRendererComponent"]))',
          message: "Use RecyclingList: FlashList's own cell throws on a late layout event.",
        },
      ],
    },
  },
  {
    files: ['src/components/UI/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports({
      group: ['@react-navigation/*', 'zustand', 'firebase'],
      message: 'A UI primitive has no access to the store, services or navigation.',
    }),
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '^(@?(react|expo|firebase)|zustand|i18next|node:)',
      message: 'domain is pure TypeScript that runs on the device and on the server.',
    }),
  },
  {
    files: ['src/domain/drag/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: String.raw`^(?!\./)`,
      allowTypeImports: true,
      message: 'A worklet can call only worklets, so domain/drag imports only its own files.',
    }),
  },
]);
