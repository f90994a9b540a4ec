import * as fc from 'fast-check';
import { KAABA_COORDINATES } from '../coordinates';
import { canSplitCluster, centerRegion, fitRegion, MAKKAH_REGION, MAP_SPANS } from '../mapRegion';
import { coordinatesArbitrary, moveNorth } from './fixtures';

const ROUNDING_TOLERANCE = 1e-9;

function isInRegion(point, region) {
  return (
    Math.abs(point.lat - region.lat) <= region.latDelta / 2 + ROUNDING_TOLERANCE &&
    Math.abs(point.lng - region.lng) <= region.lngDelta / 2 + ROUNDING_TOLERANCE
  );
}

test('shows Makkah when there is nothing to fit', () => {
  expect(fitRegion([])).toEqual(MAKKAH_REGION);
});

test.each([1, 3])('shows a neighbourhood around %d result(s) at one coordinate', (count) => {
  expect(fitRegion(Array(count).fill(KAABA_COORDINATES))).toEqual({
    ...KAABA_COORDINATES,
    latDelta: MAP_SPANS.neighbourhood,
    lngDelta: MAP_SPANS.neighbourhood,
  });
});

test('zooms no closer than minSpan', () => {
  expect(fitRegion([KAABA_COORDINATES], MAP_SPANS.city).latDelta).toBe(MAP_SPANS.city);
});

test('fits any set of points', () => {
  fc.assert(
    fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), (points) => {
      const region = fitRegion(points);
      expect(points.filter((point) => !isInRegion(point, region))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('spans at most the whole globe', () => {
  const region = fitRegion([
    { lat: -89, lng: -179 },
    { lat: 89, lng: 179 },
  ]);
  expect([region.latDelta, region.lngDelta]).toEqual([180, 360]);
});

test('centres on one point while showing another', () => {
  const uhud = { lat: 24.5036, lng: 39.6125 };
  const region = centerRegion(KAABA_COORDINATES, [uhud]);
  expect(region.lat).toBeCloseTo(KAABA_COORDINATES.lat, 6);
  expect(region.lng).toBeCloseTo(KAABA_COORDINATES.lng, 6);
  expect(isInRegion(uhud, region)).toBe(true);
});

test.each([
  [0, false],
  [59, false],
  [61, true],
])('zooming splits a cluster %d m wide: %s', (meters, expected) => {
  expect(canSplitCluster([KAABA_COORDINATES, moveNorth(KAABA_COORDINATES, meters)])).toBe(expected);
});
