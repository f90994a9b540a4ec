import { computeTurnInstruction, isHeadingAligned, roundBearing } from '../alignment';

test.each([
  [118.987, 119],
  [359.4, 359],
  [359.8, 0],
])('displays a bearing of %d° as %d°', (bearing, expected) => {
  expect(roundBearing(bearing)).toBe(expected);
});

test('begins alignment within 5°', () => {
  expect([isHeadingAligned(124, 119, false), isHeadingAligned(125, 119, false)]).toEqual([true, false]);
});

test('ends alignment beyond 8°', () => {
  expect([isHeadingAligned(111, 119, true), isHeadingAligned(110, 119, true)]).toEqual([true, false]);
});

test('aligns across north', () => {
  expect(isHeadingAligned(358, 2, false)).toBe(true);
});

test.each([
  [350, 20, 'right', 30],
  [20, 350, 'left', 30],
  [0, 119.6, 'right', 120],
])('turns the short way from %d° to %d°', (heading, bearing, direction, degrees) => {
  expect(computeTurnInstruction(heading, bearing)).toEqual({ direction, degrees });
});
