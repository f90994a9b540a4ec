import { MAX_QUERY_LENGTH } from '../search/queryTerms';
import { readCell, readCity, type City, type CityTable } from './cityTable';
import { KEY_SEPARATOR, PREFIX_LENGTH, splitCityWords } from './nameKeys';

/** Kinds of match, best first. Within a rank, the larger city comes first. */
const RANKS = { name: 0, alternateName: 1, nameWordStarts: 2, alternateWordStarts: 3 };

/** Returns at most `limit` cities with a word starting with each word of `query`, best first. */
export function searchCities(table: CityTable, query: string, limit: number): City[] {
  const terms = query.length > MAX_QUERY_LENGTH ? [] : splitCityWords(query);
  if (terms.length === 0) return [];

  const rowsByRank: number[][] = [];
  for (const row of listCandidateRows(table, terms)) {
    const nameKeys = table.name_keys[row] ?? readCell(table.names_en, row).toLowerCase();
    const rank = rankMatch(nameKeys, table.alternate_keys[row] ?? '', terms);
    if (rank !== undefined) (rowsByRank[rank] ??= []).push(row);
  }
  return rowsByRank
    .flat()
    .slice(0, limit)
    .map((row) => readCity(table, row));
}

/** Returns the cities to offer before the user has typed anything. */
export function getSuggestedCities(table: CityTable): City[] {
  return table.suggested_rows.map((row) => readCity(table, row));
}

function listCandidateRows(table: CityTable, terms: string[]): Iterable<number> {
  const rowLists = terms
    .filter((term) => term.length >= PREFIX_LENGTH)
    .map((term) => table.rows_by_prefix[term.slice(0, PREFIX_LENGTH)] ?? []);
  return rowLists.sort((first, second) => first.length - second.length)[0] ?? table.ids.keys();
}

function rankMatch(nameKeys: string, alternateKeys: string, terms: string[]): number | undefined {
  if (!terms.every((term) => nameKeys.includes(term) || alternateKeys.includes(term))) return undefined;
  const names = nameKeys.split(KEY_SEPARATOR);
  const alternates = alternateKeys.split(KEY_SEPARATOR);
  const phrase = terms.join(' ');
  if (names.includes(phrase)) return RANKS.name;
  if (alternates.includes(phrase)) return RANKS.alternateName;
  const nameText = ` ${names.join(' ')} `;
  if (terms.every((term) => nameText.includes(` ${term}`))) return RANKS.nameWordStarts;
  const fullText = nameText + alternates.join(' ');
  return terms.every((term) => fullText.includes(` ${term}`)) ? RANKS.alternateWordStarts : undefined;
}
