export const FIRST_TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const createEvent = (id, overrides = {}) => ({
  id,
  title_en: `Event ${id}`,
  title_ar: `حدث ${id}`,
  category: 'life_event',
  era: 'early_call',
  hijri_text: '',
  greg_text: '',
  place_name: 'Makkah',
  lat: 21.42,
  lng: 39.82,
  body_en: `Body ${id}`,
  body_ar: `نص ${id}`,
  sort_order: 1,
  updated_at: FIRST_TIMESTAMP,
  ...overrides,
});

export const createMosque = (id, overrides = {}) => ({
  id,
  name_en: `Mosque ${id}`,
  name_ar: `مسجد ${id}`,
  district: '',
  description: '',
  lat: 21.43,
  lng: 39.83,
  updated_at: FIRST_TIMESTAMP,
  ...overrides,
});

export const createPayload = (overrides = {}) => ({
  version: 2,
  events: [createEvent('first'), createEvent('second')],
  mosques: [createMosque('haram')],
  sites: [],
  journeys: [],
  ...overrides,
});

export const createFeedback = (overrides = {}) => ({
  category: 'correction',
  target_type: 'event',
  target_id: 'first',
  text: 'التاريخ يحتاج إلى مراجعة',
  client_id: 'client-1',
  ...overrides,
});

export const postFeedback = (serverUrl, feedback = createFeedback()) =>
  fetch(`${serverUrl}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(feedback),
  });
