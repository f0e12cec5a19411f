const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/screens/**'];
const PRODUCTION_PATHS = ['./index.ts', './src', './domain', './functions'];

// A layer may import only the layers that follow it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'lib', 'constants'].map(
  (name) => `./src/${name}`,
);
const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1),
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'functions/lib', '**/.expo', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'id-length': ['error', { exceptions: ['x', 'y', 'z', '_'], properties: 'never' }],
      // tsc reports the same faults without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: PRODUCTION_PATHS, from: ['./dev', './test', './e2e', './bench'] },
            { target: ['./domain', './functions'], from: './src' },
            { target: ['./domain', './src'], from: './functions' },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.ts', 'src/store/**/*.ts', 'src/lib/sync/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase)',
              message: 'This layer must run without a UI framework or Firebase.',
            },
          ],
        },
      ],
    },
  },
]);
