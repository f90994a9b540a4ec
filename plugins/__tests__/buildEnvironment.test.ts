import { validateBuildEnvironment } from '../buildEnvironment';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_API_KEY: 'test-key',
};

test('accepts a complete release environment', () => {
  expect(() => validateBuildEnvironment(RELEASE_ENVIRONMENT)).not.toThrow();
});

test.each([{}, { NODE_ENV: 'development' }, { EAS_BUILD_PROFILE: 'development' }])(
  'requires nothing of the development environment %j',
  (environment) => {
    expect(() => validateBuildEnvironment(environment)).not.toThrow();
  },
);

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', ''],
  ['GOOGLE_MAPS_API_KEY', undefined],
  ['GOOGLE_MAPS_API_KEY', ' '],
])('names %s when its value is %j', (name, value) => {
  expect(() => validateBuildEnvironment({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} is not set`,
  );
});

test.each([
  'http://api.example.org',
  'api.example.org',
  'https://',
  'https://:80',
  'https://api.example.org ',
])('rejects the API address "%s"', (apiUrl) => {
  expect(() => validateBuildEnvironment({ ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

test.each(['preview', 'production'])('names both variables for the EAS profile %s', (profile) => {
  expect(() => validateBuildEnvironment({ EAS_BUILD_PROFILE: profile })).toThrow(
    /EXPO_PUBLIC_API_URL.*GOOGLE_MAPS_API_KEY/,
  );
});
