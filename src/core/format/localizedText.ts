import { hasArabicLetter } from '../text/arabicScript';
import type { Language } from '../text/language';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const ARABIC_DECIMAL_SEPARATOR = '٫';

/** Arabic uses a comma, because a middle dot reads as the digit zero. */
export const PHRASE_SEPARATORS: Record<Language, string> = { ar: '، ', en: ' · ' };

export function localizeDigits(text: string, language: Language): string {
  if (language === 'en') return text;
  return text
    .replace(/(\d)\.(?=\d)/g, `$1${ARABIC_DECIMAL_SEPARATOR}`)
    .replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Arabic has no thousands separator here, because it resembles the decimal separator. */
export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  const text = value.toFixed(fractionDigits);
  if (language === 'ar') return localizeDigits(text, language);
  return text.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Arabic falls back to `english`. Latin text is isolated so that it keeps its order in an Arabic sentence. */
export function selectText(language: Language, english: string, arabic: string | undefined): string {
  if (language === 'en') return english;
  const text = arabic?.trim() ? arabic : english;
  if (text === '') return text;
  return hasArabicLetter(text) ? localizeDigits(text, language) : `\u2066${text}\u2069`;
}

export function joinPhrases(phrases: (string | null | undefined | false)[], language: Language): string {
  return phrases.filter(Boolean).join(PHRASE_SEPARATORS[language]);
}

export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}
