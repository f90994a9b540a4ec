import * as fc from 'fast-check';
import { KAABA_COORDINATES } from '../../geo/coordinates';
import { buildExternalMapUrl } from '../externalMapUrl';

const labelArbitrary = fc.string({ unit: fc.constantFrom(...'aم🕋 &=?#%+()/,\'"') });

test.each([
  ['ios', 'maps://?ll=21.422500,39.826200&q=Jinn%20%28old%29'],
  ['android', 'geo:21.422500,39.826200?q=21.422500,39.826200(Jinn%20%28old%29)'],
])('builds the URL for %s', (platform, expected) => {
  expect(buildExternalMapUrl(platform, KAABA_COORDINATES, 'Jinn (old)')).toBe(expected);
});

test('writes a tiny coordinate without an exponent', () => {
  expect(buildExternalMapUrl('ios', { lat: 1e-7, lng: -0.1278 }, 'a')).toContain('ll=0.000000,-0.127800');
});

test('keeps any label as text in a maps: URL', () => {
  fc.assert(
    fc.property(labelArbitrary, (label) => {
      const { searchParams } = new URL(buildExternalMapUrl('ios', KAABA_COORDINATES, label));
      expect(Object.fromEntries(searchParams)).toEqual({ ll: '21.422500,39.826200', q: label });
    }),
    { seed: 1 },
  );
});

test('keeps any label as text in a geo: URL', () => {
  fc.assert(
    fc.property(labelArbitrary, (label) => {
      const [, encodedLabel] = /^[^(]+\(([^()&#]*)\)$/.exec(
        buildExternalMapUrl('android', KAABA_COORDINATES, label),
      );
      expect(decodeURIComponent(encodedLabel)).toBe(label);
    }),
    { seed: 1 },
  );
});
