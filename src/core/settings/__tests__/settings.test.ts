import * as fc from 'fast-check';
import { parseSettings } from '../settings';

const DEFAULTS = parseSettings({}, 'en');
const CUSTOM_SETTINGS = {
  language: 'ar',
  appearance: 'dark',
  method: 'Karachi',
  asr: 'hanafi',
  clock24: true,
  unit: 'mi',
  manual_location: { name: 'Lahore', lat: 31.558, lng: 74.3507, tz: 'Asia/Karachi' },
  prayer_offsets: { fajr: -30, dhuhr: 1, asr: 2, maghrib: 3, isha: 30 },
  hijri_offset: -1,
  reminder_prayers: ['fajr', 'isha'],
  reminder_lead_minutes: 10,
  reading_size_percent: 130,
  last_read_event_id: 'hira',
  has_seen_location_rationale: true,
  answered_suggestion_countries: ['PK'],
};

test('defaults to Umm al-Qura, standard Asr, kilometres, no city and no reminders', () => {
  expect(DEFAULTS).toMatchObject({
    method: 'UmmAlQura',
    asr: 'standard',
    unit: 'km',
    appearance: 'system',
    manual_location: null,
    reminder_prayers: [],
  });
});

test.each([
  ['ar', 'ar'],
  ['en', 'en'],
  ['ur', 'en'],
  [null, 'en'],
])('on a phone whose language is %s, starts in %s', (phoneLanguageCode, expected) => {
  expect(parseSettings({}, phoneLanguageCode).language).toBe(expected);
});

test("prefers the chosen language to the phone's", () => {
  expect(parseSettings({ language: 'en' }, 'ar').language).toBe('en');
});

test.each(Object.keys(DEFAULTS))('an unknown value of %s falls back without losing the others', (field) => {
  expect(parseSettings({ ...CUSTOM_SETTINGS, [field]: 999 }, 'en')).toEqual({
    ...CUSTOM_SETTINGS,
    [field]: DEFAULTS[field],
  });
});

test('drops a city whose zone the phone does not support', () => {
  const manual_location = { ...CUSTOM_SETTINGS.manual_location, tz: 'Asia/Nowhere' };
  expect(parseSettings({ manual_location }, 'en').manual_location).toBeNull();
});

test('resets only the prayer offset that is out of range', () => {
  const prayer_offsets = { ...CUSTOM_SETTINGS.prayer_offsets, isha: 31 };
  expect(parseSettings({ prayer_offsets }, 'en').prayer_offsets).toEqual({ ...prayer_offsets, isha: 0 });
});

test('keeps the known prayer offsets beside an unknown one', () => {
  const prayer_offsets = { ...CUSTOM_SETTINGS.prayer_offsets, duha: 5 };
  expect(parseSettings({ prayer_offsets }, 'en').prayer_offsets).toEqual(CUSTOM_SETTINGS.prayer_offsets);
});

test('keeps the known reminders beside an unknown one', () => {
  expect(parseSettings({ reminder_prayers: ['fajr', 'duha', 'isha'] }, 'en').reminder_prayers).toEqual([
    'fajr',
    'isha',
  ]);
});

test('turns arbitrary stored values into settings that parse unchanged', () => {
  const storedArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(DEFAULTS)),
    fc.jsonValue({ maxDepth: 2 }),
  );
  fc.assert(
    fc.property(storedArbitrary, (stored) => {
      const settings = parseSettings(stored, 'en');
      expect(parseSettings(settings, 'ar')).toEqual(settings);
    }),
    { seed: 1 },
  );
});
