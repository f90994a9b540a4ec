import { splitIntoTerms } from './foldText';

/** Longer than any title or name, so a longer query is refused without folding it. */
export const MAX_QUERY_LENGTH = 200;

/** Returns the folded terms of `query`, or none when it is longer than `MAX_QUERY_LENGTH`. */
export function parseQuery(query: string): string[] {
  return query.length > MAX_QUERY_LENGTH ? [] : splitIntoTerms(query);
}
