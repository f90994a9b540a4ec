import { splitIntoTerms } from './foldText';

/** Longer than any title or name, so a longer query is refused without folding it. */
export const MAX_QUERY_LENGTH = 200;

const ARTICLES = new Set(['al', 'el', 'the']);

/**
 * Returns the folded terms of `query`, or none when it is longer than `MAX_QUERY_LENGTH`. An article before
 * another word is dropped, since a name may be written without it; a last one may be the start of "Ali".
 */
export function parseQuery(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  return splitIntoTerms(query).filter(
    (term, index, terms) => !ARTICLES.has(term) || index === terms.length - 1,
  );
}
