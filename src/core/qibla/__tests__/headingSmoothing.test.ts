import * as fc from 'fast-check';

import { computeShortestRotation } from '../../geo/angles';
import { advanceHeadingVector, createHeadingVector, getHeadingDegrees } from '../headingSmoothing';

function smoothHeading({ from, to, durationMs, frameCount }) {
  let vector = createHeadingVector(from);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    vector = advanceHeadingVector(vector, to, durationMs / frameCount);
  }
  return getHeadingDegrees(vector);
}

test('takes the short way across north', () => {
  const degrees = smoothHeading({ from: 350, to: 10, durationMs: 80, frameCount: 5 });
  expect(Math.abs(computeShortestRotation(0, degrees))).toBeLessThan(2);
});

test('moves only part of the way to an outlier in one frame', () => {
  expect(smoothHeading({ from: 100, to: 120, durationMs: 16, frameCount: 1 })).toBeLessThan(104);
});

test('gives the same heading at any frame rate', () => {
  const turn = { from: 10, to: 100, durationMs: 200 };
  expect(smoothHeading({ ...turn, frameCount: 24 })).toBeCloseTo(smoothHeading({ ...turn, frameCount: 1 }));
});

test('settles on the last sample within a second, even from the opposite heading', () => {
  const degreesArbitrary = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(degreesArbitrary, degreesArbitrary, (from, to) => {
      const degrees = smoothHeading({ from, to, durationMs: 1000, frameCount: 60 });
      expect(computeShortestRotation(to, degrees)).toBeCloseTo(0, 6);
    }),
    { seed: 1, examples: [[0, 180]] },
  );
});
