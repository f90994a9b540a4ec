import * as fc from 'fast-check';

const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -900_000, max: 900_000 }).map((units) => units / 10_000),
  lng: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((units) => units / 10_000),
});

export function moveNorth(point, meters) {
  return { ...point, lat: point.lat + meters / METERS_PER_DEGREE };
}
