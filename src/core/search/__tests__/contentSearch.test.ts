import * as fc from 'fast-check';
import { buildSearchIndex, isSearchableQuery, searchContent } from '../contentSearch';
import { MAX_QUERY_LENGTH } from '../queryTerms';

const createEvent = (id, fields) => ({
  id,
  title_en: 'Event',
  title_ar: 'حدث',
  place_name: 'Site',
  ...fields,
});
const createMosque = (id, fields) => ({ id, name_en: 'Name', name_ar: 'اسم', ...fields });

function findIds(query, { events = [], mosques = [] }) {
  return searchContent(buildSearchIndex({ events, mosques }), query).map((result) => result.target_id);
}

describe('matching', () => {
  const content = {
    events: [
      createEvent('hira', { place_name: 'Cave of Hira', place_name_ar: 'غار حراء' }),
      createEvent('kaaba', { title_ar: 'بناء الكعبة' }),
      createEvent('mina', { place_name_ar: 'منى' }),
      createEvent('uhud', { title_ar: 'غزوة أُحُد' }),
      createEvent('taif', { title_en: 'The journey to Ta’if' }),
      createEvent('treaty', { aliases: ['Hudaibiyah'] }),
    ],
    mosques: [
      createMosque('jinn', { name_en: 'Mosque of the Jinn', name_ar: 'مسجد الجن' }),
      createMosque('khayf', { name_en: 'Masjid al-Khayf' }),
      createMosque('abdullah', { name_ar: 'مسجد عبد الله' }),
      createMosque('numbered', { name_en: 'Masjid 12', name_ar: 'مسجد ٣٤' }),
      createMosque('symbols', { name_en: '100% a_b (old) "new"' }),
    ],
  };

  it.each([
    ['حِرَاء', 'hira'],
    ['حـراء', 'hira'],
    ['HIRA', 'hira'],
    ['الكعبه', 'kaaba'],
    ['مني', 'mina'],
    ['احد', 'uhud'],
    ['taif', 'taif'],
    ["Ta'if", 'taif'],
    ['hudaibiyah', 'treaty'],
    ['jinn masjid', 'jinn'],
    ['مسجد الجن', 'jinn'],
    ['al-taif', 'taif'],
    ['hay', 'khayf'],
    ['al khayf', 'khayf'],
    ['alkhayf', 'khayf'],
    ['عبدالله', 'abdullah'],
    ['١٢', 'numbered'],
    ['34', 'numbered'],
  ])('finds only its record for %s', (query, expectedId) => {
    expect(findIds(query, content)).toEqual([expectedId]);
  });

  it.each(['0%', 'a_', '(o', '"new"'])('matches the punctuation in %s literally', (query) => {
    expect(findIds(query, content)).toEqual(['symbols']);
  });

  it.each(['%%', '__', '((', '.*', '""', "''", 'h_ra'])('finds nothing for %s', (query) => {
    expect(findIds(query, content)).toEqual([]);
  });

  it('requires every word of the query', () => {
    expect(findIds('jinn khayf', content)).toEqual([]);
  });

  it('treats a last "al" as the start of a name', () => {
    const mosques = ['Imam Ali', 'Imam Ahmad'].map((name_en) => createMosque(name_en, { name_en }));
    expect(findIds('imam al', { mosques })).toEqual(['Imam Ali']);
  });

  it('finds nothing for one character', () => {
    expect(findIds(' h ', content)).toEqual([]);
  });

  it('refuses a query past the length limit', () => {
    expect(findIds('hira'.padEnd(MAX_QUERY_LENGTH + 1), content)).toEqual([]);
  });

  it('gives the type of each result', () => {
    const index = buildSearchIndex({
      events: [createEvent('night', { title_en: 'Jinn' })],
      mosques: [createMosque('jinn', { name_en: 'Jinn' })],
    });
    expect(searchContent(index, 'ji')).toEqual([
      { target_type: 'event', target_id: 'night' },
      { target_type: 'mosque', target_id: 'jinn' },
    ]);
  });

  it('finds any record by its own name', () => {
    const name = fc.stringMatching(/^[a-z\u0627-\u063a]{2}[ -~\u0621-\u0652]{0,30}$/);
    fc.assert(
      fc.property(name, (name_en) => {
        expect(findIds(name_en, { mosques: [createMosque('mosque', { name_en })] })).toEqual(['mosque']);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('words for "mosque"', () => {
  const mosques = [createMosque('nur', { name_en: 'Al-Nur' })];

  it.each(['masjid', 'mosque', 'jami', 'masj', 'مسجد', 'جامع'])('matches any mosque with %s', (word) => {
    expect(findIds(`nur ${word}`, { mosques })).toEqual(['nur']);
  });

  it('does not match a mosque with a fragment of such a word', () => {
    expect(findIds('ji', { mosques })).toEqual([]);
  });

  it('matches only the events that mention a mosque', () => {
    const events = [createEvent('quba', { place_name: 'Quba Mosque' }), createEvent('other')];
    expect(findIds('masjid', { events })).toEqual(['quba']);
  });
});

describe('ranking', () => {
  it('ranks a whole word, then the start of a word, then the inside of one', () => {
    const mosques = ['Anur', 'Nura', 'Al-Nur'].map((name_en) => createMosque(name_en, { name_en }));
    expect(findIds('nur', { mosques })).toEqual(['Al-Nur', 'Nura', 'Anur']);
  });

  it('ranks an Arabic word after its article as a whole word', () => {
    const mosques = ['نورة', 'النور'].map((name_ar) => createMosque(name_ar, { name_ar }));
    expect(findIds('نور', { mosques })).toEqual(['النور', 'نورة']);
  });

  it.each(['badr', 'bad', 'adr'])('ranks a title above a place name for %s', (query) => {
    const events = [createEvent('place', { place_name: 'Badr' }), createEvent('title', { title_en: 'Badr' })];
    expect(findIds(query, { events })).toEqual(['title', 'place']);
  });

  it('ranks a name above an alias', () => {
    const mosques = [
      createMosque('alias', { aliases: ['Aisha'] }),
      createMosque('name', { name_en: 'Aisha' }),
    ];
    expect(findIds('aisha', { mosques })).toEqual(['name', 'alias']);
  });

  it('breaks a tie for a historic mosque, then an event', () => {
    const events = [createEvent('event', { title_en: 'Quba' })];
    const mosques = [
      createMosque('modern', { name_en: 'Quba' }),
      createMosque('historic', { name_en: 'Quba', is_historic: true }),
    ];
    expect(findIds('quba', { events, mosques })).toEqual(['historic', 'event', 'modern']);
  });
});

describe('loose spelling', () => {
  it.each([
    ['hodeibiyyah', 'Al-Hudaybiya'],
    ['omar mosque', 'Masjid Umar'],
    ['mohamed', 'Masjid Muhammad'],
    ['osman', 'Masjid Uthman'],
    ['abubakr', 'Masjid Abu Bakr'],
    ['abdulaziz', 'Masjid Abd al-Aziz'],
    ['an-noor', 'Masjid al-Nur'],
    ['khadeej', 'Masjid Khadija'],
    ['القباء', 'مسجد قباء'],
  ])('finds with %s the name %s', (query, name_en) => {
    expect(findIds(query, { mosques: [createMosque('mosque', { name_en })] })).toEqual(['mosque']);
  });

  it('is not used when the query matches as typed', () => {
    const mosques = ['Umar', 'Amir'].map((name_en) => createMosque(name_en, { name_en }));
    expect(findIds('umar', { mosques })).toEqual(['Umar']);
  });

  it.each(['zzzz', 'zomm', 'the of'])('finds nothing for %s, which is too vague', (query) => {
    expect(findIds(query, { mosques: [createMosque('zamzam', { name_en: 'Zamzam' })] })).toEqual([]);
  });
});

describe('isSearchableQuery', () => {
  it.each([
    ['', false],
    [' a ', false],
    ['🕋', false],
    ['ab', true],
    ['جن', true],
  ])('answers for "%s" with %s', (query, expected) => {
    expect(isSearchableQuery(query)).toBe(expected);
  });
});
