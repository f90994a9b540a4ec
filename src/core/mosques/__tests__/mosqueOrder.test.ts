import * as fc from 'fast-check';
import { KAABA_COORDINATES } from '../../geo/coordinates';
import { sortByDistance, sortMosquesByName } from '../mosqueOrder';

function sortNames(names, language) {
  const field = `name_${language}`;
  const mosques = names.map((name) => ({ name_en: '', name_ar: '', [field]: name }));
  return sortMosquesByName(mosques, language).map((mosque) => mosque[field]);
}

describe('sortMosquesByName', () => {
  it.each([
    ['"al-" and "Masjid"', 'en', ['Masjid Bilal', 'Al-Masjid al-Haram', 'Masjid al-Jinn', 'Al-Khayf Mosque']],
    ['آل, as it does "Al"', 'ar', ['مسجد بلال', 'مسجد آل ثاني', 'مسجد خديجة']],
    ['case and apostrophes', 'en', ['Masjid ‘Abbas', 'Masjid abu Bakr', 'Masjid Bilal']],
    ['مسجد and the article', 'ar', ['مسجد بلال', 'مسجد الجن', 'المسجد الحرام', 'مسجد خديجة']],
    ['hamza forms', 'ar', ['مسجد إبراهيم', 'مسجد أحمد', 'مسجد آمنة']],
  ])('ignores %s', (_, language, expected) => {
    expect(sortNames([...expected].reverse(), language)).toEqual(expected);
  });

  it('keeps "al" when it begins a word', () => {
    expect(sortNames(['Masjid Bilal', 'Masjid Ali'], 'en')).toEqual(['Masjid Ali', 'Masjid Bilal']);
  });

  it('keeps the order of mosques with one name', () => {
    expect(sortNames(['Masjid al-Nur', 'Al-Nur'], 'en')).toEqual(['Masjid al-Nur', 'Al-Nur']);
  });
});

describe('sortByDistance', () => {
  it('gives each record its distance, nearest first', () => {
    const far = { lat: 2, lng: 0 };
    const near = { lat: 1, lng: 0 };
    expect(sortByDistance([far, near], { lat: 0, lng: 0 })).toEqual([
      { record: near, distanceMeters: expect.closeTo(111_195, 0) },
      { record: far, distanceMeters: expect.closeTo(222_390, 0) },
    ]);
  });

  it('returns one ascending distance for each record', () => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(position), (records) => {
        const distances = sortByDistance(records, KAABA_COORDINATES).map((entry) => entry.distanceMeters);
        expect(distances).toHaveLength(records.length);
        expect(distances).toEqual([...distances].sort((first, second) => first - second));
      }),
      { seed: 1 },
    );
  });
});
