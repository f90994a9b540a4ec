import { isMosqueTerm } from './mosqueWords';

/** What one term adds to a record's score. "Name" is a title or a name; "other" is a place name or an alias. */
export const SCORES = {
  nameWord: 6,
  nameWordStart: 5,
  otherWord: 4,
  otherWordStart: 3,
  nameSubstring: 2,
  otherSubstring: 1,
  none: 0,
};

/** A record's words, in the form that `buildSearchText` gives. */
export interface RecordText {
  nameText: string;
  /** `nameText` followed by the words of the place names and aliases. */
  fullText: string;
  /** The score of any word for "mosque". */
  mosqueWordScore: number;
}

export interface TermPatterns {
  /** What a record must contain to match at all. */
  required: string;
  wordStart: string;
  word: string;
  isMosqueWord: boolean;
}

export function createSubstringPatterns(term: string): TermPatterns {
  return { required: term, wordStart: ` ${term}`, word: ` ${term} `, isMosqueWord: isMosqueTerm(term) };
}

/** Returns the sum of the terms' scores, or `SCORES.none` unless all of them match. */
export function scoreRecord(record: RecordText, terms: TermPatterns[]): number {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(record, term);
    if (score === SCORES.none) return SCORES.none;
    totalScore += score;
  }
  return totalScore;
}

function scoreTerm({ nameText, fullText, mosqueWordScore }: RecordText, term: TermPatterns): number {
  if (term.isMosqueWord && mosqueWordScore !== SCORES.none) return mosqueWordScore;
  if (!fullText.includes(term.required)) return SCORES.none;
  if (nameText.includes(term.word)) return SCORES.nameWord;
  if (nameText.includes(term.wordStart)) return SCORES.nameWordStart;
  if (fullText.includes(term.word)) return SCORES.otherWord;
  if (fullText.includes(term.wordStart)) return SCORES.otherWordStart;
  return nameText.includes(term.required) ? SCORES.nameSubstring : SCORES.otherSubstring;
}
