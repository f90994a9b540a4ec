import * as fc from 'fast-check';
import { computeShortestRotation, normalizeDegrees } from '../angles';

const degreesArbitrary = fc.integer({ min: -1080, max: 1080 });

test.each([
  [360, 0],
  [-90, 270],
  [725, 5],
])('normalizes %d° to %d°', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

test('normalizes any angle into [0, 360)', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e6, max: 1e6, noNaN: true }), (degrees) => {
      expect(normalizeDegrees(degrees)).toBeGreaterThanOrEqual(0);
      expect(normalizeDegrees(degrees)).toBeLessThan(360);
    }),
    { seed: 1 },
  );
});

test('rotates the short way across 0°', () => {
  expect([computeShortestRotation(350, 10), computeShortestRotation(10, 350)]).toEqual([20, -20]);
});

test('reaches any angle within half a turn', () => {
  fc.assert(
    fc.property(degreesArbitrary, degreesArbitrary, (from, to) => {
      const rotation = computeShortestRotation(from, to);
      expect(Math.abs(rotation)).toBeLessThanOrEqual(180);
      expect(normalizeDegrees(from + rotation)).toBe(normalizeDegrees(to));
    }),
    { seed: 1 },
  );
});
