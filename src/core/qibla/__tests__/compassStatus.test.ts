import { getCompassStatus } from '../compassStatus';

const NO_SAMPLE = { startedAtMs: 0, hasSample: false, hasAccurateSample: false, lowAccuracySinceMs: null };
const ACCURATE = { ...NO_SAMPLE, hasSample: true, hasAccurateSample: true };

test('waits three seconds for the first sample', () => {
  expect(getCompassStatus(NO_SAMPLE, 2999)).toBe('starting');
});

test('reports no compass after three seconds without a first sample', () => {
  expect(getCompassStatus(NO_SAMPLE, 3000)).toBe('unavailable');
});

test('treats silence after the first sample as a stationary phone', () => {
  expect(getCompassStatus(ACCURATE, 600_000)).toBe('accurate');
});

test.each([
  [1000, 'accurate'],
  [1001, 'calibrating'],
])('after %d ms of low accuracy the status is %s', (nowMs, expected) => {
  expect(getCompassStatus({ ...ACCURATE, lowAccuracySinceMs: 0 }, nowMs)).toBe(expected);
});

test('does not report accuracy before any sample was accurate', () => {
  expect(getCompassStatus({ ...NO_SAMPLE, hasSample: true, lowAccuracySinceMs: 0 }, 500)).toBe('starting');
});
