import { CACHED_FIX, LIVE_FIX } from '../../core/location/__tests__/fixtures';
import { getLocationStatus } from '../locationStatus';

const GRANTED = { permission: 'granted', isPrecise: true, areServicesEnabled: true };

test.each([
  ['waiting', 'before the access is read', null, null],
  ['not_asked', 'before the prompt', { ...GRANTED, permission: 'undetermined' }, null],
  ['denied', 'after a denial', { ...GRANTED, permission: 'denied' }, null],
  ['blocked', 'after a permanent denial', { ...GRANTED, permission: 'blocked' }, null],
  ['services_off', 'with location services off', { ...GRANTED, areServicesEnabled: false }, CACHED_FIX],
  [
    'services_off',
    'when iOS reports that as a denial',
    { ...GRANTED, permission: 'blocked', areServicesEnabled: false },
    null,
  ],
  ['waiting', 'before the first fix', GRANTED, null],
  ['waiting', 'with only a cached fix', GRANTED, CACHED_FIX],
  ['live', 'with a live fix', GRANTED, LIVE_FIX],
  ['approximate', 'with a live fix and approximate access', { ...GRANTED, isPrecise: false }, LIVE_FIX],
])('is %s %s', (expected, _title, access, fix) => {
  expect(getLocationStatus(access, fix, false)).toBe(expected);
});

test.each([
  ['timed_out', 'with no fix', GRANTED, null],
  ['timed_out', 'when the access cannot be read', null, null],
  ['live', 'once a late fix arrives', GRANTED, LIVE_FIX],
])('after the timeout, is %s %s', (expected, _title, access, fix) => {
  expect(getLocationStatus(access, fix, true)).toBe(expected);
});
