import * as fc from 'fast-check';
import { KAABA_COORDINATES } from '../coordinates';
import { computeBearingDegrees, computeDistanceMeters, getCompassPoint } from '../greatCircle';
import { coordinatesArbitrary } from './fixtures';

const EARTH_RADIUS_M = 6_371_000;

describe('distance', () => {
  test('is 1,268 m from the Kaaba to latitude 21.4339', () => {
    expect(computeDistanceMeters(KAABA_COORDINATES, { lat: 21.4339, lng: 39.8262 })).toBeCloseTo(1268, 0);
  });

  test('takes the short way across the antimeridian', () => {
    const distanceMeters = computeDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
    expect(distanceMeters).toBeCloseTo((EARTH_RADIUS_M * Math.PI) / 180, 3);
  });

  test('is half the circumference from any point to its antipode', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (point) => {
        const antipode = { lat: -point.lat, lng: point.lng + 180 };
        expect(computeDistanceMeters(point, antipode)).toBeCloseTo(EARTH_RADIUS_M * Math.PI, 0);
      }),
      { seed: 1 },
    );
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
        expect(computeDistanceMeters(from, to)).toBeCloseTo(computeDistanceMeters(to, from), 3);
      }),
      { seed: 1 },
    );
  });

  test('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, coordinatesArbitrary, (from, via, to) => {
        const detourMeters = computeDistanceMeters(from, via) + computeDistanceMeters(via, to);
        expect(computeDistanceMeters(from, to)).toBeLessThanOrEqual(detourMeters + 1);
      }),
      { seed: 1 },
    );
  });
});

describe('bearing', () => {
  test.each([
    ['London', 119, { lat: 51.5074, lng: -0.1278 }],
    ['New York', 58, { lat: 40.7128, lng: -74.006 }],
    ['Jakarta', 295, { lat: -6.2088, lng: 106.8456 }],
    ['due south', 0, { lat: 0, lng: 39.8262 }],
  ])('from %s to the Kaaba is %d°', (_name, expected, origin) => {
    expect(Math.round(computeBearingDegrees(origin, KAABA_COORDINATES))).toBe(expected);
  });

  test('is in [0, 360) between any two points', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
        expect(computeBearingDegrees(from, to)).toBeGreaterThanOrEqual(0);
        expect(computeBearingDegrees(from, to)).toBeLessThan(360);
      }),
      { seed: 1 },
    );
  });

  test.each([
    [22, 'north'],
    [23, 'north_east'],
    [119, 'south_east'],
    [-90, 'west'],
    [337, 'north_west'],
    [338, 'north'],
  ])('of %d° is named %s', (bearing, expected) => {
    expect(getCompassPoint(bearing)).toBe(expected);
  });
});
