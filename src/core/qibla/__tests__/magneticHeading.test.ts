import * as fc from 'fast-check';

import { computeShortestRotation, convertToRadians } from '../../geo/angles';
import { computeMagneticHeading, isFieldStrengthPlausible } from '../magneticHeading';

// World axes: x east, y magnetic north, z up.
const EARTH_FIELD = { x: 0, y: 20, z: -45 };
const UP = { x: 0, y: 0, z: 1 };

function rotate(vector, firstAxis, secondAxis, degrees) {
  const [sine, cosine] = [Math.sin(convertToRadians(degrees)), Math.cos(convertToRadians(degrees))];
  return {
    ...vector,
    [firstAxis]: vector[firstAxis] * cosine - vector[secondAxis] * sine,
    [secondAxis]: vector[firstAxis] * sine + vector[secondAxis] * cosine,
  };
}

function convertToDeviceAxes(vector, { heading, pitch, roll }) {
  return rotate(rotate(rotate(vector, 'x', 'y', heading), 'z', 'y', pitch), 'x', 'z', roll);
}

function measureHeadingError(attitude) {
  const degrees = computeMagneticHeading(
    convertToDeviceAxes(EARTH_FIELD, attitude),
    convertToDeviceAxes(UP, attitude),
  );
  return computeShortestRotation(attitude.heading, degrees ?? NaN);
}

test('reads east when north is to the left of a flat phone', () => {
  expect(computeMagneticHeading({ x: -20, y: 0, z: -45 }, UP)).toBeCloseTo(90);
});

test('is unaffected by pitch and roll', () => {
  const tiltArbitrary = fc.integer({ min: -55, max: 55 });
  fc.assert(
    fc.property(
      fc.record({ heading: fc.integer({ min: 0, max: 359 }), pitch: tiltArbitrary, roll: tiltArbitrary }),
      (attitude) => {
        expect(measureHeadingError(attitude)).toBeCloseTo(0);
      },
    ),
    { seed: 1 },
  );
});

test.each([65, 90, 110])('follows the back of a phone raised to %i°', (pitch) => {
  expect(measureHeadingError({ heading: 119, pitch, roll: 0 })).toBeCloseTo(0);
});

test.each([
  ['a zero field', { x: 0, y: 0, z: 0 }, UP],
  ['a vertical field', { x: 0, y: 0, z: -60 }, UP],
  ['free fall', EARTH_FIELD, { x: 0, y: 0, z: 0 }],
])('gives no heading for %s', (_, field, up) => {
  expect(computeMagneticHeading(field, up)).toBeNull();
});

test.each([
  [33, false],
  [35, true],
  [45, true],
  [47, false],
])('accepts a field within 15%% of 40 µT (%i µT: %s)', (microtesla, expected) => {
  expect(isFieldStrengthPlausible({ x: 0, y: microtesla, z: 0 }, 40)).toBe(expected);
});
