import { createTestEvent } from '../../../../../dev/fakes/testContent';
import { createTestLocalization } from '../../../../__tests__/support/localization';
import { buildShareText } from '../eventTexts';

const english = createTestLocalization('en');
const arabic = createTestLocalization('ar');

const EVENT = createTestEvent('hira-1', {
  title_en: 'The first revelation',
  title_ar: 'بدء الوحي',
  place_name: 'Hira',
  place_name_ar: 'حراء',
  hijri_text: '13 BH',
  hijri_text_ar: '13 ق.هـ',
  greg_text: '610 CE',
  greg_text_ar: '610 م',
  body_en: 'First paragraph.\n\nSecond paragraph.\n',
  body_ar: 'الفقرة الأولى.',
  caveat_en: 'The day is disputed.',
  caveat_ar: 'اختُلف في اليوم.',
  sources: [
    { collection: 'bukhari', reference: '3', search_phrase: 'غار حراء' },
    { collection: 'tirmidhi', reference: '3632', search_phrase: 'الرؤيا', grade: 'sahih' },
    { collection: 'ibn_hisham', reference: '1/236', search_phrase: 'حراء' },
  ],
});

it('shares the story with its caveat, sources, review status and link', () => {
  expect(buildShareText(EVENT, english)).toBe(`The first revelation
Hira · 13 BH · 610 CE

First paragraph.

Second paragraph.

About this account: The day is disputed.

Sources:
- Sahih al-Bukhari 3
- Jami al-Tirmidhi 3632 · Sound (sahih)
- Ibn Hisham, vol.\u00a01, p.\u00a0236

Written by an AI model from the cited sources. Not yet reviewed by a scholar.

Makkah Heritage Guide
makkahheritage://event/hira-1`);
});

it('omits the caveat and sources of an event that has none', () => {
  expect(buildShareText(createTestEvent('plain'), english)).not.toMatch(/About this account|Sources:|\n{3}/);
});

it('names the reviewer of a reviewed event', () => {
  const text = buildShareText({ ...EVENT, reviewed_by: 'Dr Amina Said' }, english);

  expect(text).toContain('Reviewed by Dr Amina Said.');
  expect(text).not.toContain('Not yet reviewed');
});

it('treats a blank reviewer as no review', () => {
  expect(buildShareText({ ...EVENT, reviewed_by: ' ' }, english)).toContain('Not yet reviewed');
});

it('has no Latin letter, Latin digit or middle dot in Arabic, except in the link', () => {
  const lines = buildShareText(EVENT, arabic).split('\n');

  expect(lines.filter((line) => /[a-z\d·]/i.test(line))).toEqual(['makkahheritage://event/hira-1']);
});
