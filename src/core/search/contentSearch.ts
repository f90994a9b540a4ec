import type { EventSummary, Mosque, Target } from '../content/contentSchema';
import { countCharacters } from '../text/textSchema';
import { createLoosePatterns, loosenSpelling } from './looseSpelling';
import {
  createSubstringPatterns,
  scoreRecord,
  SCORES,
  type RecordText,
  type TermPatterns,
} from './matchScore';
import { MOSQUE_WORDS } from './mosqueWords';
import { parseQuery } from './queryTerms';
import { buildSearchText } from './searchText';

const MIN_QUERY_LENGTH = 2;

export type SearchResult = Target;

interface IndexEntry extends RecordText {
  result: SearchResult;
}

export interface SearchIndex {
  /** In the order that breaks ties: historic mosques, events, then other mosques. */
  entries: IndexEntry[];
  /** The same entries in loose spelling. */
  looseEntries: IndexEntry[];
}

export function isSearchableQuery(query: string): boolean {
  return countCharacters(query) >= MIN_QUERY_LENGTH;
}

export function buildSearchIndex(content: { events: EventSummary[]; mosques: Mosque[] }): SearchIndex {
  const entries = [
    ...content.mosques.filter((mosque) => mosque.is_historic).map(indexMosque),
    ...content.events.map(indexEvent),
    ...content.mosques.filter((mosque) => !mosque.is_historic).map(indexMosque),
  ];
  return { entries, looseEntries: entries.map(loosenEntry) };
}

/** Returns the records that match every term of `query`, best first; failing that, those spelled like it. */
export function searchContent(index: SearchIndex, query: string): SearchResult[] {
  const terms = parseQuery(query);
  if (terms.length === 0 || !isSearchableQuery(query)) return [];
  const results = rankEntries(index.entries, terms.map(createSubstringPatterns));
  return results.length > 0 ? results : rankEntries(index.looseEntries, createLoosePatterns(terms));
}

function rankEntries(entries: IndexEntry[], terms: TermPatterns[]): SearchResult[] {
  // Grouping by score keeps the index's order within a score, and takes linear time.
  const resultsByScore: SearchResult[][] = [];
  for (const entry of entries) {
    const score = scoreRecord(entry, terms);
    if (score !== SCORES.none) (resultsByScore[score] ??= []).push(entry.result);
  }
  return resultsByScore.reverse().flat();
}

function indexMosque(mosque: Mosque): IndexEntry {
  const nameText = buildSearchText([mosque.name_en, mosque.name_ar]);
  return {
    result: { target_type: 'mosque', target_id: mosque.id },
    nameText,
    fullText: mosque.aliases ? nameText + buildSearchText(mosque.aliases) : nameText,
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

function loosenEntry(entry: IndexEntry): IndexEntry {
  return { ...entry, nameText: loosenSpelling(entry.nameText), fullText: loosenSpelling(entry.fullText) };
}
