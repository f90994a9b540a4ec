import * as fc from 'fast-check';
import { MINUTE_MS } from '../../time/duration';
import { computeDeliveryStatus, computeSendDelayMs, UNTRIED_STATUS } from '../feedbackDraft';

const NOW = new Date('2027-01-10T12:00:00.000Z');

test('marks an accepted draft as sent, also on the fifth attempt', () => {
  expect(computeDeliveryStatus(4, 'accepted', NOW)).toEqual({
    state: 'sent',
    attempts: 5,
    next_attempt_at: null,
  });
});

test('marks a rejected draft as failed at once', () => {
  expect(computeDeliveryStatus(0, 'rejected', NOW)).toEqual({
    state: 'failed',
    attempts: 1,
    next_attempt_at: null,
  });
});

test.each([
  [1, '2027-01-10T12:01:00.000Z'],
  [2, '2027-01-10T12:02:00.000Z'],
  [3, '2027-01-10T12:04:00.000Z'],
  [4, '2027-01-10T12:08:00.000Z'],
])('after failure %d at noon, queues the draft until %s', (attempts, next_attempt_at) => {
  expect(computeDeliveryStatus(attempts - 1, 'unavailable', NOW)).toEqual({
    state: 'queued',
    attempts,
    next_attempt_at,
  });
});

test('marks a draft as failed at the fifth failure', () => {
  expect(computeDeliveryStatus(4, 'unavailable', NOW)).toEqual({
    state: 'failed',
    attempts: 5,
    next_attempt_at: null,
  });
});

test('an untried draft is due at once', () => {
  expect(computeSendDelayMs(UNTRIED_STATUS, NOW)).toBe(0);
});

test.each(['sending', 'sent', 'failed'])('a draft in state %s is never due', (state) => {
  expect(computeSendDelayMs({ ...UNTRIED_STATUS, state }, NOW)).toBe(Infinity);
});

test.each([
  ['waits the rest of its backoff', 20_000, 40_000],
  ['is due when its backoff ends', MINUTE_MS, 0],
  ['is due long after its backoff', 90 * MINUTE_MS, 0],
  ['is due when the clock was set back', -90 * MINUTE_MS, 0],
])('a draft that failed once %s', (_title, elapsedMs, expectedDelayMs) => {
  const status = computeDeliveryStatus(0, 'unavailable', NOW);
  expect(computeSendDelayMs(status, new Date(NOW.getTime() + elapsedMs))).toBe(expectedDelayMs);
});

test('a queued draft waits between 0 and 8 minutes, whatever the clock reads', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.integer({ min: -1e7, max: 1e7 }), (previousAttempts, elapsedMs) => {
      const status = computeDeliveryStatus(previousAttempts, 'unavailable', NOW);
      const delayMs = computeSendDelayMs(status, new Date(NOW.getTime() + elapsedMs));
      expect(delayMs).toBeGreaterThanOrEqual(0);
      expect(delayMs).toBeLessThanOrEqual(8 * MINUTE_MS);
    }),
    { seed: 1 },
  );
});
