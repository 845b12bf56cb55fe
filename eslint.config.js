const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Top to bottom. A layer imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['src/templates'],
  ['src/components', 'src/hooks'],
  ['src/actions'],
  ['src/stores'],
  ['src/services', 'src/imaging'],
  ['src/i18n', 'src/theme', 'src/helpers'],
  ['src/types'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go down the layers listed in docs/architecture.md.',
}));

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-ml-kit/face-detection',
  'expo-application',
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-linking',
  'expo-localization',
  'expo-media-library',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-view-shot',
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'dist',
    'ios',
    'android',
    'dev/public/vendor',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: {
      'simple-import-sort': simpleImportSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/testing/**', 'jest.setup.ts', '*.config.ts'],
    // `npm run check-types` reports the same errors in these files.
    rules: { 'import/namespace': 'off' },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['index.tsx', 'app', 'src'],
              from: ['dev', 'bench', 'e2e'],
              message: 'The release must build with dev/ deleted.',
            },
            {
              target: LAYERS.flat().filter((path) => path !== 'src/services'),
              from: 'src/services',
              message:
                'Take services from the context; the entry point builds them.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_LIBRARIES,
              message: 'Only src/services imports a device library.',
            },
          ],
        },
      ],
    },
  },
]);
