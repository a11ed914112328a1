const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// Top to bottom: a layer imports only from the layers after it.
const LAYERS = [
  'registerApp.tsx',
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'lib',
  'services',
  'ui',
  'i18n',
  'models',
];

// Declarations that lower layers may import too.
const SHARED_DECLARATIONS = {
  navigation: ['./routes.ts'],
  lib: ['./api/generated/types.gen.ts', './api/generated/zod.gen.ts'],
};

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: SHARED_DECLARATIONS[higherLayer] ?? [],
    message: `src/${layer} is below src/${higherLayer} and cannot import from it.`,
  })),
);

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './benchmarks'],
  message: 'Release code cannot import from dev/, test/ or benchmarks/.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'android', 'ios', 'src/lib/api/generated']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './test/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="date-fns"]',
          message: 'Import from date-fns/<function>. Metro bundles every module of the index.',
        },
      ],
      // These rules parse every dependency to check what tsc checks already.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/{models,lib,store}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'This layer also runs in plain Node.' }] },
      ],
    },
  },
]);
