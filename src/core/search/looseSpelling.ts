import { createSubstringPatterns, type TermPatterns } from './matchScore';
import { isMosqueTerm } from './mosqueWords';
import { removeArabicArticle } from './searchText';

/** English and transliterated particles that one spelling of a name has and another lacks. */
const PARTICLES = new Set(['the', 'of', 'al', 'el', 'ul', 'ad', 'an', 'ar', 'as', 'ash', 'at', 'az']);
/** A shorter loose term starts too many unrelated words, so it must match a whole word. */
const MIN_PREFIX_LENGTH = 4;
const MIN_WORD_LENGTH = 3;

/** Removes from folded text what transliterations disagree on: "hudaybiya" and "hodeibiyyah" become equal. */
export function loosenSpelling(foldedText: string): string {
  return foldedText
    .replace(/[cq]/g, 'k')
    .replace(/th/g, 's')
    .replace(/dh/g, 'z')
    .replace(/[aeiou][aeiouwy]*(?:h\b)?/g, 'a')
    .replace(/([a-z])\1+/g, '$1');
}

/** Returns the patterns that find `terms` in loosened text, or none when a term is too short to tell. */
export function createLoosePatterns(terms: string[]): TermPatterns[] {
  const patterns: TermPatterns[] = [];
  for (const term of terms.filter((candidate) => !PARTICLES.has(candidate))) {
    const looseTerm = loosenSpelling(removeArabicArticle(term));
    if (looseTerm.length < MIN_WORD_LENGTH) return [];
    const { word, wordStart } = createSubstringPatterns(looseTerm);
    const required = looseTerm.length < MIN_PREFIX_LENGTH ? word : wordStart;
    patterns.push({ required, wordStart, word, isMosqueWord: isMosqueTerm(term) });
  }
  return patterns;
}
