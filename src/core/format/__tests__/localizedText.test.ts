import * as fc from 'fast-check';
import { formatNumber, joinPhrases, localizeDigits, selectText, splitParagraphs } from '../localizedText';

test.each([
  ['ar', '١٫٣ كم في ٦١٠.'],
  ['en', '1.3 كم في 610.'],
])('writes digits and the decimal separator for %s, and keeps a full stop', (language, expected) => {
  expect(localizeDigits('1.3 كم في 610.', language)).toBe(expected);
});

test('formats an Arabic number without a thousands separator', () => {
  expect(formatNumber(4794.56, 'ar', 1)).toBe('٤٧٩٤٫٦');
});

test('formats a number without fraction digits by default', () => {
  expect(formatNumber(4794.56, 'en')).toBe('4,795');
});

test('formats an English number as the en-US locale does', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(6), (value, fractionDigits) => {
      const expected = value.toLocaleString('en-US', { minimumFractionDigits: fractionDigits });
      expect(formatNumber(value, 'en', fractionDigits)).toBe(expected);
    }),
    { seed: 1 },
  );
});

test('selects the base field in English', () => {
  expect(selectText('en', '8 AH', '8 هـ')).toBe('8 AH');
});

test('selects the Arabic field with Arabic-Indic digits', () => {
  expect(selectText('ar', '8 AH', '8 هـ')).toBe('٨ هـ');
});

test.each([undefined, '', ' '])(
  'falls back to the isolated base field when the Arabic one is %j',
  (arabic) => {
    expect(selectText('ar', '8 AH', arabic)).toBe('\u20668 AH\u2069');
  },
);

test('leaves an empty text empty in Arabic', () => {
  expect(selectText('ar', '', undefined)).toBe('');
});

test.each([
  ['en', 'a · b'],
  ['ar', 'a، b'],
])('joins the phrases that are present, in %s', (language, expected) => {
  expect(joinPhrases(['a', null, '', false, undefined, 'b'], language)).toBe(expected);
});

test('splits paragraphs at blank lines only', () => {
  expect(splitParagraphs('\n\nOne\nline.\r\n \r\nTwo.\n\n\n')).toEqual(['One\nline.', 'Two.']);
});
