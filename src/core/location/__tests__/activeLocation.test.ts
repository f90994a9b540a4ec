import { resolveActiveLocation } from '../activeLocation';
import { CACHED_FIX, LIVE_FIX, MANUAL_CAIRO } from './fixtures';

const NEAREST_CITY = { name_en: 'Giza', name_ar: 'الجيزة', country_code: 'EG', tz: 'Africa/Cairo' };

function resolveLocation(manualLocation, fix, distanceMeters = 5000) {
  return resolveActiveLocation(manualLocation, fix, () => ({ city: NEAREST_CITY, distanceMeters }));
}

test('has no location without a city or a fix', () => {
  expect(resolveLocation(null, null)).toBeNull();
});

test("uses a manual city and the list's zone even when a live fix arrives", () => {
  expect(resolveLocation(MANUAL_CAIRO, { ...LIVE_FIX, lat: 21.4, lng: 39.8, tz: 'Asia/Riyadh' })).toEqual({
    lat: MANUAL_CAIRO.lat,
    lng: MANUAL_CAIRO.lng,
    tz: 'Africa/Cairo',
    source: 'manual',
    city: { name_en: 'Cairo', name_ar: 'القاهرة', country_code: 'EG', tz: 'Africa/Cairo' },
    isNamedByCity: true,
  });
});

test.each([LIVE_FIX, CACHED_FIX])("a $source fix keeps its own zone, not the nearest city's", (fix) => {
  const { lat, lng, source } = fix;
  expect(resolveLocation(null, { ...fix, tz: 'Europe/London' })).toMatchObject({
    lat,
    lng,
    source,
    tz: 'Europe/London',
  });
});

test('names a fix by the nearest city within 50 km', () => {
  expect(resolveLocation(null, LIVE_FIX, 50_000)).toMatchObject({ city: NEAREST_CITY, isNamedByCity: true });
});

test('does not name a fix beyond 50 km from any city', () => {
  expect(resolveLocation(null, LIVE_FIX, 50_001).isNamedByCity).toBe(false);
});
