import * as fc from 'fast-check';
import table from '../../../../generated/cities.json';
import { computeDistanceMeters } from '../../geo/greatCircle';
import { readCity } from '../cityTable';
import { findNearestCity } from '../nearestCity';

describe('findNearestCity', () => {
  it.each([
    ['the Haram', 'Makkah', 21.4225, 39.8262],
    ['Mina', 'Makkah', 21.4133, 39.8933],
    ['Arafat', 'Makkah', 21.3548, 39.9841],
    ['the Qiblatayn Mosque', 'Madinah', 24.484, 39.579],
    ['Westminster', 'London', 51.4995, -0.1248],
    ['Camden', 'London', 51.539, -0.1426],
    ['Tahrir Square', 'Cairo', 30.0444, 31.2357],
    ['Nasr City', 'Cairo', 30.056, 31.33],
    ['central Giza, a provincial capital,', 'Giza', 30.0094, 31.2086],
    ['central Brazzaville, across a border from Kinshasa,', 'Brazzaville', -4.2661, 15.2832],
  ])('names a position at %s "%s"', (_, expected, lat, lng) => {
    expect(findNearestCity(table, { lat, lng }).city.name_en).toBe(expected);
  });

  it('measures the distance to the returned city', () => {
    const camden = { lat: 51.539, lng: -0.1426 };
    const { city, distanceMeters } = findNearestCity(table, camden);
    expect(distanceMeters).toBe(computeDistanceMeters(camden, city));
  });

  it('agrees with a comparison of every city, anywhere on Earth', () => {
    const cities = table.ids.map((_, row) => readCity(table, row));
    const position = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(position, (origin) => {
        const distances = cities.map((city) => computeDistanceMeters(origin, city));
        const row = distances.indexOf(Math.min(...distances));
        expect(findNearestCity(table, origin).city).toEqual(cities[table.parent_rows[row] ?? row]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
