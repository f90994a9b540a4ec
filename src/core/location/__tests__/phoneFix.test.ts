import { moveNorth } from '../../geo/__tests__/fixtures';
import { isSignificantChange } from '../phoneFix';
import { CACHED_FIX, LIVE_FIX } from './fixtures';

test.each([
  ['the first fix', null],
  ['a live fix that replaces a cached one', CACHED_FIX],
  ["a change of the phone's zone", { ...LIVE_FIX, tz: 'Asia/Riyadh' }],
  ['a movement of 51 m', moveNorth(LIVE_FIX, 51)],
])('recomputes after %s', (_title, previousFix) => {
  expect(isSignificantChange(previousFix, LIVE_FIX)).toBe(true);
});

test('does not recompute after a movement of 49 m', () => {
  expect(isSignificantChange(moveNorth(LIVE_FIX, 49), LIVE_FIX)).toBe(false);
});
