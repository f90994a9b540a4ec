const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'jest.setup.js'];

/** For each directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'src/core': ['src/domain', 'src/data', 'src/device', 'src/presentation', 'src/navigation'],
  'src/domain': ['src/data', 'src/device', 'src/presentation', 'src/navigation'],
  'src/data': ['src/device', 'src/presentation', 'src/navigation'],
  'src/device': ['src/data', 'src/navigation'],
  'src/presentation': ['src/data', 'src/device', 'src/navigation'],
  'src/navigation': ['src/data', 'src/device'],
  'src/App.tsx': ['src/device'],
  src: ['dev', 'server', 'scripts', 'e2e', 'bench'],
  'index.ts': ['dev', 'src/data'],
  server: ['dev', 'src/domain', 'src/data', 'src/device', 'src/presentation'],
  scripts: ['dev', 'src/domain', 'src/data', 'src/device', 'src/presentation'],
};

const layerZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  { target: 'src/device', from: 'src/presentation', except: ['./map/mapTypes.ts'] },
];

module.exports = defineConfig([
  {
    ignores: [
      'generated',
      'coverage',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'test-results',
      'screenshots',
    ],
  },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { ...typescriptEslint.configs.recommended.at(-1).rules },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  {
    files: ['src/{core,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'node:*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pass the current time as a parameter.',
        },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Pass the current time as a parameter.',
        },
      ],
    },
  },
  { files: ['src/bundledData.ts', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
