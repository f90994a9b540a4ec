import type { EventSummary, Mosque, Target } from '../content/contentSchema';
import { countCharacters } from '../text/textSchema';
import { isMosqueTerm, MOSQUE_WORDS } from './mosqueWords';
import { parseQuery } from './queryTerms';
import { buildSearchText } from './searchText';

const MIN_QUERY_LENGTH = 2;

/** What one term adds to a record's score. "Name" is a title or a name; "other" is a place name or an alias. */
const SCORES = {
  nameWord: 6,
  nameWordStart: 5,
  otherWord: 4,
  otherWordStart: 3,
  nameSubstring: 2,
  otherSubstring: 1,
  none: 0,
};

export type SearchResult = Target;

interface IndexEntry {
  result: SearchResult;
  nameText: string;
  /** `nameText` followed by the words of the place names and aliases. */
  fullText: string;
  /** The score of any word for "mosque". */
  mosqueWordScore: number;
}

export interface SearchIndex {
  /** In the order that breaks ties: historic mosques, events, then other mosques. */
  entries: IndexEntry[];
}

interface Term {
  substring: string;
  wordStart: string;
  word: string;
  isMosqueWord: boolean;
}

export function isSearchableQuery(query: string): boolean {
  return countCharacters(query) >= MIN_QUERY_LENGTH;
}

export function buildSearchIndex(content: { events: EventSummary[]; mosques: Mosque[] }): SearchIndex {
  return {
    entries: [
      ...content.mosques.filter((mosque) => mosque.is_historic).map(indexMosque),
      ...content.events.map(indexEvent),
      ...content.mosques.filter((mosque) => !mosque.is_historic).map(indexMosque),
    ],
  };
}

/** Returns the records that match every term of `query`, best first. */
export function searchContent(index: SearchIndex, query: string): SearchResult[] {
  const terms = parseQuery(query).map(createTerm);
  if (terms.length === 0 || !isSearchableQuery(query)) return [];

  // Grouping by score keeps the index's order within a score, and takes linear time.
  const resultsByScore: SearchResult[][] = [];
  for (const entry of index.entries) {
    const score = scoreEntry(entry, terms);
    if (score !== SCORES.none) (resultsByScore[score] ??= []).push(entry.result);
  }
  return resultsByScore.reverse().flat();
}

function indexMosque(mosque: Mosque): IndexEntry {
  const nameText = buildSearchText([mosque.name_en, mosque.name_ar]);
  return {
    result: { target_type: 'mosque', target_id: mosque.id },
    nameText,
    fullText: nameText + buildSearchText(mosque.aliases ?? []),
    mosqueWordScore: SCORES.nameWord,
  };
}

function indexEvent(event: EventSummary): IndexEntry {
  const nameText = buildSearchText([event.title_en, event.title_ar]);
  const fullText =
    nameText + buildSearchText([event.place_name, event.place_name_ar, ...(event.aliases ?? [])]);
  const mentionsMosque = MOSQUE_WORDS.some((word) => fullText.includes(` ${word} `));
  return {
    result: { target_type: 'event', target_id: event.id },
    nameText,
    fullText,
    mosqueWordScore: mentionsMosque ? SCORES.otherWord : SCORES.none,
  };
}

function createTerm(text: string): Term {
  return { substring: text, wordStart: ` ${text}`, word: ` ${text} `, isMosqueWord: isMosqueTerm(text) };
}

function scoreEntry(entry: IndexEntry, terms: Term[]): number {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(entry, term);
    if (score === SCORES.none) return SCORES.none;
    totalScore += score;
  }
  return totalScore;
}

function scoreTerm({ nameText, fullText, mosqueWordScore }: IndexEntry, term: Term): number {
  if (term.isMosqueWord && mosqueWordScore !== SCORES.none) return mosqueWordScore;
  if (!fullText.includes(term.substring)) return SCORES.none;
  if (nameText.includes(term.word)) return SCORES.nameWord;
  if (nameText.includes(term.wordStart)) return SCORES.nameWordStart;
  if (fullText.includes(term.word)) return SCORES.otherWord;
  if (fullText.includes(term.wordStart)) return SCORES.otherWordStart;
  return nameText.includes(term.substring) ? SCORES.nameSubstring : SCORES.otherSubstring;
}
