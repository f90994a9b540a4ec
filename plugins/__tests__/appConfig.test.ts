import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** Evaluates app.config.ts and its plugins as prebuild does, without writing native projects. */
function introspectConfig(environment) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        NODE_ENV: 'production',
        ...environment,
      },
    },
  );
}

test('fails a release build without the API address', () => {
  const { status, stderr } = introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key' });
  expect(status).not.toBe(0);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL is not set');
});

describe('native configuration', () => {
  let ios;
  let manifest;

  beforeAll(() => {
    const { stdout } = introspectConfig({
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
      GOOGLE_MAPS_API_KEY: 'test-key',
    });
    const { modResults } = JSON.parse(stdout)._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  test('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('describes only foreground location to iOS', () => {
    // A build phase of expo-dev-client removes the local network key from release builds.
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });

  test('leaves the layout direction to the app', () => {
    expect(ios.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  test('declares only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('puts the Google Maps key in the Android manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});
