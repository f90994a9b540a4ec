const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  'adhan',
  'immer',
  'kdbush',
  'nativewind',
  'react-redux',
  'supercluster',
];
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`];
const COVERAGE_FLOOR = { statements: 90, branches: 90, functions: 90, lines: 90 };

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/core,src/domain,src/data,scripts,plugins}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/{__tests__,device,navigation,presentation}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/jest.setup.js'],
      transformIgnorePatterns,
    },
  ],
  collectCoverageFrom: ['src/{core,domain,data}/**/*.ts', '!**/__tests__/**'],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: {
    './src/core/': COVERAGE_FLOOR,
    './src/domain/': COVERAGE_FLOOR,
    './src/data/': COVERAGE_FLOOR,
  },
};
