import type { BundleSummary } from './bundleSummary';

const MEGABYTE = 1_000_000;
const MAX_ANDROID_BUNDLE_BYTES = 10 * MEGABYTE;
const MAX_ANDROID_ASSET_BYTES = 3 * MEGABYTE;
const ENTRY_MODULE_PATH = '/index.ts';
const PREVIEW_MODULE_PATTERN = /^\/dev\/|\/node_modules\/(sql\.js|react-native-web)\//;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

export function findBundleProblems(summary: BundleSummary): string[] {
  const { platform, bundleBytes, assetBytes, modulePaths } = summary;
  const problems = modulePaths
    .filter((modulePath) => PREVIEW_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `bundle contains the preview module ${modulePath}`);
  // With another path format, PREVIEW_MODULE_PATTERN would match nothing and the check would pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    problems.push(`source map does not list the entry module ${ENTRY_MODULE_PATH}`);
  }
  if (platform === 'android' && bundleBytes > MAX_ANDROID_BUNDLE_BYTES) {
    problems.push(`bundle has ${bundleBytes} bytes, maximum ${MAX_ANDROID_BUNDLE_BYTES}`);
  }
  if (platform === 'android' && assetBytes > MAX_ANDROID_ASSET_BYTES) {
    problems.push(`assets have ${assetBytes} bytes, maximum ${MAX_ANDROID_ASSET_BYTES}`);
  }
  return problems.map((problem) => `${platform}: ${problem}`);
}
