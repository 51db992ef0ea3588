const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

// A layer may import only from the layers after it.
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/store'],
  ['./src/lib'],
  ['./src/api', './src/utils', './src/constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: app, components, hooks, store, lib, then api/utils/constants.',
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'dev/.data/', 'src/api/generated.ts']),
  expoConfig,
  {
    rules: {
      // These parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src,web}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      // Metro does not remove unused code: import zod/mini, date-fns/format and single icon sets.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        'zod',
        'date-fns',
        '@expo/vector-icons',
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: [...LAYERS.flat(), './web'],
              from: './src/device/adapters',
              message: 'Only index.ts imports adapters; use the DeviceServices types.',
            },
            {
              target: ['./index.ts', './app', './src', './web'],
              from: ['./dev', './e2e'],
              message: 'Product code must work with dev/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{lib,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour role from the theme.',
        },
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: 'Use a text variant from the theme.',
        },
      ],
    },
  },
]);
