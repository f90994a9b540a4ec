import * as fc from 'fast-check';
import { buildDeepLink, parseDeepLink } from '../deepLink';

test('builds a link with an encoded id', () => {
  expect(buildDeepLink({ target_type: 'mosque', target_id: 'way/12' })).toBe(
    'makkahheritage://mosque/way%2F12',
  );
});

test('parses any link that it built', () => {
  const targetArbitrary = fc.record({
    target_type: fc.constantFrom('event', 'mosque'),
    target_id: fc.oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'binary', minLength: 1 })),
  });
  fc.assert(
    fc.property(targetArbitrary, (target) => {
      expect(parseDeepLink(buildDeepLink(target))).toEqual(target);
    }),
    { seed: 1 },
  );
});

test.each([
  'makkahheritage:///event/hira',
  'MakkahHeritage://EVENT/hira',
  'makkahheritage://event/hira/',
  'makkahheritage://event/hira?source=share#top',
])('parses %s', (url) => {
  expect(parseDeepLink(url)).toEqual({ target_type: 'event', target_id: 'hira' });
});

test('keeps a malformed escape as the id, so that the link opens the not-found state', () => {
  expect(parseDeepLink('makkahheritage://event/%E0%A4%A')).toEqual({
    target_type: 'event',
    target_id: '%E0%A4%A',
  });
});

test.each(['', 'makkahheritage://', 'makkahheritage://settings/1', 'other://event/hira'])(
  'ignores %j',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
