// What the first release stored must open whole in every later one. Never edit the stored values or remove an
// expected field: add a migration instead, and freeze each new format in files of its own beside these.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestDevice, FEEDBACK_INPUT } from '../testDevice';

const STORED_SETTINGS = `{
  "language": "ar", "appearance": "dark", "method": "Egyptian", "asr": "hanafi", "clock24": true, "unit": "mi",
  "manual_location": {
    "name": "Cairo", "name_ar": "القاهرة", "country_code": "EG",
    "lat": 30.0626, "lng": 31.2497, "tz": "Africa/Cairo", "phone_tz": "Europe/London"
  },
  "prayer_offsets": { "fajr": -2, "dhuhr": 1, "asr": 3, "maghrib": 4, "isha": 5 },
  "hijri_offset": -1, "reminder_prayers": ["fajr", "maghrib"], "reminder_lead_minutes": 15,
  "reading_size_percent": 120, "last_read_event_id": "hira", "has_seen_location_rationale": true,
  "answered_suggestion_countries": ["EG"]
}`;

const STORED_FIX = `{
  "lat": 21.4301, "lng": 39.8303, "accuracy_m": 12.5, "tz": "Asia/Riyadh", "captured_at": 1799308800000,
  "confirmation": { "confirmed_at": 1799481600000, "phone_tz": "Africa/Cairo" }
}`;

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await device.connection.executeScript(readFileSync(join(__dirname, 'version1.sql'), 'utf8'));
  await device.keyValueStorage.setItem('settings', STORED_SETTINGS);
  await device.keyValueStorage.setItem('last_fix', STORED_FIX);
});

test('opens the favourites', async () => {
  expect(await device.favourites.listFavourites()).toMatchObject([
    { target_type: 'mosque', target_id: 'jinn' },
    { target_type: 'event', target_id: 'hira' },
  ]);
});

test('opens the notes, an orphaned one included', async () => {
  expect(await device.notes.listNotes()).toMatchObject([
    {
      event_id: 'hira',
      event_title_en: 'The first revelation',
      event_title_ar: 'بدء الوحي',
      text: 'زيارة عند الفجر 🕋',
      created_at: '2027-01-06T08:00:00.000Z',
      updated_at: '2027-01-07T08:00:00.000Z',
    },
    { event_id: 'removed', event_title_en: 'A removed event', text: "An orphan's text" },
  ]);
});

test('opens the feedback drafts with their schedule', async () => {
  expect(await device.feedback.listDrafts()).toMatchObject([
    {
      client_id: 'c81d4e2a90b7463f8e5a1d07b3c9f264',
      category: 'correction',
      target_type: 'mosque',
      target_id: 'jinn',
      text: 'The pin is too far north.',
      state: 'queued',
      attempts: 2,
      next_attempt_at: '2027-01-08T08:03:00.000Z',
      created_at: '2027-01-08T08:00:00.000Z',
    },
    { category: 'suggestion', target_type: null, text: 'Please add Urdu.', state: 'sent' },
  ]);
});

test('opens the settings', async () => {
  expect(await device.settings.getSettings()).toMatchObject(JSON.parse(STORED_SETTINGS));
});

test('opens the cached fix', async () => {
  expect(await device.fix.getFix()).toMatchObject(JSON.parse(STORED_FIX));
});

test('opens the downloaded content', async () => {
  expect(await device.content.getSnapshot()).toMatchObject({
    version: { version: 2, bundle_hash: null },
    events: [{ id: 'hira', title_en: 'The first revelation', lat: 21.4576 }],
    mosques: [{ id: 'jinn', name_ar: 'مسجد الجن' }],
    sites: [{ id: 'hira', illustration: 'mountain' }],
    journeys: [{ id: 'call', event_ids: ['hira'] }],
  });
  expect(await device.content.findEvent('hira')).toMatchObject({
    title_ar: 'بدء الوحي',
    body_en: 'The body.',
  });
});

test('accepts a new draft beside the stored ones', async () => {
  await device.feedback.addDraft(FEEDBACK_INPUT);
  expect(await device.feedback.listDrafts()).toMatchObject([FEEDBACK_INPUT, { id: 2 }, { id: 1 }]);
});

test('migrates to the same schema as a fresh install', async () => {
  async function readSchema({ content, connection }) {
    await content.getVersion();
    const rows = await connection.runQuery(
      'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    );
    return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
  }
  expect(await readSchema(device)).toEqual(await readSchema(await createTestDevice()));
});
