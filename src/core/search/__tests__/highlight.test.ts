import * as fc from 'fast-check';
import { splitByMatches } from '../highlight';

const markMatches = (text, query) =>
  splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

describe('splitByMatches', () => {
  it.each([
    ['keeps the original case', 'Cave of Hira', 'HIRA', 'Cave of [Hira]'],
    ['keeps a diacritic with its letter', 'غار حِرَاء', 'حر', 'غار [حِرَ]اء'],
    ['spans an apostrophe', 'To Ta’if', 'taif', 'To [Ta’if]'],
    ['spans a hyphen', 'Al-Jinn', 'aljinn', '[Al-Jinn]'],
    ['marks every term, in any order', 'Cave of Thawr', 'thawr cave', '[Cave] of [Thawr]'],
    ['marks every occurrence', 'Zam Zam', 'zam', '[Zam] [Zam]'],
    ['merges overlapping matches', 'Arafat', 'ara raf', '[Araf]at'],
    ['marks another word for "mosque"', 'Mosque of the Jinn', 'jinn masjid', '[Mosque] of the [Jinn]'],
    ['marks punctuation literally', 'Arafat (Jabal)', '(j', 'Arafat [(J]abal)'],
    ['marks digits of the other script', 'مسجد ١٢', '12', 'مسجد [١٢]'],
    ['marks nothing for an empty query', 'Mina', ' ', 'Mina'],
  ])('%s', (_, text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  it('returns segments that join to the original text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(10), (text, start) => {
        const segments = splitByMatches(text, text.slice(start, start + 3));
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
