import { splitIntoTerms } from '../search/foldText';

export const KEY_SEPARATOR = '|';
export const PREFIX_LENGTH = 2;

/** Splits a city name or a query into folded words. "St. John's, Canada" gives "st", "johns" and "canada". */
export function splitCityWords(text: string): string[] {
  return splitIntoTerms(text.replace(/[.,،|]/g, ' '));
}

/**
 * Returns the distinct keys by which `names` are found: each name folded, with its hyphens as spaces, with
 * its hyphens removed, and without a leading Arabic article.
 */
export function listNameKeys(names: string[]): string[] {
  const keys = names
    .flatMap((name) => (name.includes('-') ? [name, name.replace(/-/g, '')] : [name]))
    .map((name) => splitCityWords(name).join(' '))
    .flatMap((key) => [key, key.replace(/^ال(?=...)/, '')]);
  return [...new Set(keys)];
}
