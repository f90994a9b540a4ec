module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server', '<rootDir>/dev/server'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  // These two ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(cookie|node-pg-migrate)/dist/)'],
  // The entry points run in child processes, which Jest does not instrument.
  collectCoverageFrom: ['server/**/*.ts', '!**/main.ts', '!**/__tests__/**', '!server/testing/**'],
  coverageDirectory: 'coverage/server',
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { statements: 90, branches: 90, functions: 90, lines: 90 } },
};
