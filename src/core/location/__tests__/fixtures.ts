export const NOW = new Date('2027-01-10T12:00:00.000Z');

const CAIRO = { lat: 30.0444, lng: 31.2357, tz: 'Africa/Cairo' };

export const MANUAL_CAIRO = {
  ...CAIRO,
  name: 'Cairo',
  name_ar: 'القاهرة',
  country_code: 'EG',
  phone_tz: 'Africa/Cairo',
};
export const LIVE_FIX = { ...CAIRO, accuracy_m: 10, captured_at: NOW.getTime(), source: 'gps' };
export const CACHED_FIX = { ...LIVE_FIX, source: 'cached' };
