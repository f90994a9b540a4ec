import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/duration';
import { computeAge, padTwoDigits, splitDuration } from '../duration';

test('a countdown reads one second until its time has come', () => {
  expect(splitDuration(1)).toEqual({ hours: 0, minutes: 0, seconds: 1 });
});

test('a countdown stops at zero', () => {
  expect(splitDuration(-5000)).toEqual({ hours: 0, minutes: 0, seconds: 0 });
});

test('splits any duration into its hours, minutes and seconds', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(59), fc.nat(59), (hours, minutes, seconds) => {
      expect(splitDuration(hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000)).toEqual({
        hours,
        minutes,
        seconds,
      });
    }),
    { seed: 1 },
  );
});

test('pads a number to two digits', () => {
  expect([0, 7, 12].map(padTwoDigits)).toEqual(['00', '07', '12']);
});

test.each([
  [-HOUR_MS, 0, 'minutes'],
  [59 * MINUTE_MS, 59, 'minutes'],
  [HOUR_MS, 1, 'hours'],
  [DAY_MS - MINUTE_MS, 23, 'hours'],
  [DAY_MS, 1, 'days'],
  [2.9 * DAY_MS, 2, 'days'],
])('expresses an age of %d ms as %d %s', (milliseconds, count, unit) => {
  expect(computeAge(milliseconds)).toEqual({ count, unit });
});
