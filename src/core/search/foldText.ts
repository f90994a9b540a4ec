import { convertToWesternDigits } from '../text/arabicScript';

const IGNORED_CHARACTERS = new RegExp(
  [
    '[\\u0300-\\u036f]', // Latin accents
    '[\\u0610-\\u061a\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]', // Arabic diacritics, the combining hamza included
    '\\u0640', // tatweel
    "['`´‘’ʻʼʾʿ]", // apostrophes
    '[\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]', // invisible formatting characters
  ].join('|'),
  'g',
);

/** Characters that Unicode decomposition leaves as they are, and what each one matches. */
const EQUIVALENTS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ə: 'a',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  '“': '"',
  '”': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
};
const EQUIVALENT_CHARACTERS = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Returns the form of `text` in which search and alphabetical order compare it. */
export function foldText(text: string): string {
  return convertToWesternDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(EQUIVALENT_CHARACTERS, (character) => EQUIVALENTS[character] ?? character);
}

/** Folds `text` and splits it at white space and hyphens. */
export function splitIntoTerms(text: string): string[] {
  return foldText(text).match(/[^\s-]+/g) ?? [];
}
