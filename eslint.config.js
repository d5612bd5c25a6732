const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const phoneModules = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-community/datetimepicker',
    '@react-native-firebase/*',
    'expo-calendar',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-location',
    'expo-secure-store',
    'react-native-maps',
    'react-native-share',
    '@/device/phone/*',
  ],
  message: 'Only src/device/phone imports a module that needs the phone. Use a device adapter.',
};
const barrels = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import by subpath: the barrel adds megabytes to the phone bundle.',
};
const timeZoneLibrary = {
  group: ['@date-fns/tz'],
  message: 'It needs Intl features that Hermes lacks. Use the formatter of src/i18n.',
};
const react = {
  regex: '^(react|react-native|react-i18next)$',
  message: 'This module must run without React.',
};

function restrictImports(files, patterns, ignores = []) {
  return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(layer, forbiddenDirectories) {
  return {
    target: `./src/${layer}`,
    from: forbiddenDirectories.map((directory) => `./src/${directory}`),
  };
}

const userInterfaceLayers = ['screens', 'navigation', 'hooks', 'components'];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'dev/.data', 'src/backend/schema.generated.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // tsc checks these, and the plugin would parse node_modules to repeat it.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './e2e'] },
            { target: './src', from: './server', except: ['./src/domain'] },
            restrictLayer('components', ['screens', 'navigation', 'hooks', 'sync', 'session']),
            restrictLayer('sync', [...userInterfaceLayers, 'session']),
            restrictLayer('session', userInterfaceLayers),
            restrictLayer('backend', [...userInterfaceLayers, 'session', 'sync', 'storage']),
            restrictLayer('storage', [...userInterfaceLayers, 'session', 'sync']),
            restrictLayer('device', [...userInterfaceLayers, 'session', 'sync']),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts', allowObjects: ['dateTimeFormat'] },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'CallExpression[callee.name="useDeferredValue"][arguments.length=1]',
          message:
            'FlashList mutates its layout in render, and crashes if a deferred one is interrupted.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'src/ is written for the phone. Put browser stand-ins in dev/.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [phoneModules, barrels, timeZoneLibrary]),
  restrictImports(['src/device/phone/**'], [barrels]),
  restrictImports(
    ['src/{sync,session,backend,storage}/**', 'src/**/*.{model,view}.ts'],
    [phoneModules, barrels, timeZoneLibrary, react],
  ),
]);
