import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleProblems, formatMegabytes } from './bundleRules';
import { PLATFORMS, readBundleSummary, type BundleSummary } from './bundleSummary';

const PROJECT_ROOT = path.join(__dirname, '../..');

const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_API_KEY: 'placeholder',
};

function exportBundles(): BundleSummary[] {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'makkah-bundles-'));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'export',
        ...platformArguments,
        '--source-maps',
        '--output-dir',
        exportDirectory,
      ],
      { cwd: PROJECT_ROOT, env: { ...process.env, ...EXPORT_ENVIRONMENT }, stdio: 'inherit' },
    );
    return PLATFORMS.map((platform) => readBundleSummary(exportDirectory, platform));
  } finally {
    rmSync(exportDirectory, { recursive: true, force: true });
  }
}

const summaries = exportBundles();
for (const { platform, bundleBytes, assetBytes } of summaries) {
  console.log(
    `${platform}: Hermes bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`,
  );
}

const problems = summaries.flatMap(findBundleProblems);
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
