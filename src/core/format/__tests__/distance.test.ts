import * as fc from 'fast-check';
import { convertDistance } from '../distance';

function formatDistance(meters, distanceUnit) {
  const { value, fractionDigits, unit } = convertDistance(meters, distanceUnit);
  return `${value.toFixed(fractionDigits)} ${unit}`;
}

test.each([
  [0, 'km', '0 m'],
  [999.4, 'km', '999 m'],
  [999.6, 'km', '1.0 km'],
  [1268, 'km', '1.3 km'],
  [100, 'mi', '328 ft'],
  [160, 'mi', '525 ft'],
  [161, 'mi', '0.1 mi'],
  [1_000_000, 'mi', '621.4 mi'],
])('displays %d m with the unit %s as %s', (meters, unit, expected) => {
  expect(formatDistance(meters, unit)).toBe(expected);
});

test('never displays 1000 m, 0.0 km or 0.0 mi', () => {
  fc.assert(
    fc.property(fc.nat(12_000), fc.constantFrom('km', 'mi'), (decimeters, unit) => {
      expect(formatDistance(decimeters / 10, unit)).not.toMatch(/^(\d{4} m|0\.0 \w+)$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
