import * as fc from 'fast-check';
import { foldText, splitIntoTerms } from '../foldText';

describe('foldText', () => {
  it.each([
    ['Arabic diacritics', 'حِرَاء', 'حراء'],
    ['tatweel', 'حـراء', 'حراء'],
    ['alef variants', 'أإآٱ', 'اااا'],
    ['a hamza on waw or ya', 'مؤتة الطائف', 'موته الطايف'],
    ['ta marbuta', 'الكعبة', 'الكعبه'],
    ['alef maqsura', 'منى', 'مني'],
    ['Persian and Urdu letters', 'مکہ علی', 'مكه علي'],
    ['Arabic-Indic and Persian digits', '٠٦٩ ۰۶۹', '069 069'],
    ['case and Latin accents', 'SÃO İzmir Łódź', 'sao izmir lodz'],
    ['apostrophes', "Ta’if Ta'if Sa‘d", 'taif taif sad'],
    ['direction marks', '\u200fمكة\u200e', 'مكه'],
    ['curly double quotes', '“a”', '"a"'],
  ])('folds %s', (_, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('leaves folded Latin and Arabic text unchanged', () => {
    const text = fc.stringMatching(/^[ -~\u00c0-\u017f\u0621-\u0669]*$/);
    fc.assert(
      fc.property(text, (value) => {
        expect(foldText(foldText(value))).toBe(foldText(value));
      }),
      { seed: 1 },
    );
  });
});

describe('splitIntoTerms', () => {
  it('splits at white space and hyphens', () => {
    expect(splitIntoTerms(' Masjid\tal-Jinn ')).toEqual(['masjid', 'al', 'jinn']);
  });

  it('returns no terms for text made of ignored characters', () => {
    expect(splitIntoTerms("'- ـ")).toEqual([]);
  });
});
