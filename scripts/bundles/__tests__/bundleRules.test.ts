import { findBundleProblems } from '../bundleRules';

const SUMMARY_AT_LIMITS = {
  platform: 'android',
  bundleBytes: 10_000_000,
  assetBytes: 3_000_000,
  modulePaths: ['/index.ts', '/src/device/map/NativeMapView.tsx', '/node_modules/expo/src/dev/reload.ts'],
};

test('accepts a bundle at both size limits', () => {
  expect(findBundleProblems(SUMMARY_AT_LIMITS)).toEqual([]);
});

test('rejects an Android bundle over 10 MB', () => {
  expect(findBundleProblems({ ...SUMMARY_AT_LIMITS, bundleBytes: 10_000_001 })).toEqual([
    'android: bundle has 10000001 bytes, maximum 10000000',
  ]);
});

test('rejects Android assets over 3 MB', () => {
  expect(findBundleProblems({ ...SUMMARY_AT_LIMITS, assetBytes: 3_000_001 })).toEqual([
    'android: assets have 3000001 bytes, maximum 3000000',
  ]);
});

test.each([
  '/dev/fakes/fakeServices.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', (modulePath) => {
  const summary = { ...SUMMARY_AT_LIMITS, platform: 'ios', modulePaths: ['/index.ts', modulePath] };
  expect(findBundleProblems(summary)).toEqual([`ios: bundle contains the preview module ${modulePath}`]);
});

test('rejects a source map whose paths are not relative to the project root', () => {
  expect(findBundleProblems({ ...SUMMARY_AT_LIMITS, modulePaths: ['/home/app/index.ts'] })).toEqual([
    'android: source map does not list the entry module /index.ts',
  ]);
});
