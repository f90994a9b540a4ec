import { useMemo } from 'react';
import { isSearchableQuery, searchContent } from '../../core/search/contentSearch';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useAppSelector } from '../store/hooks';
import { selectRecordResolver, selectSearchIndex, type ContentRecord } from '../store/selectors';

const SEARCH_DEBOUNCE_MS = 250;

export interface ContentSearch {
  /** The query that `records` answer. */
  query: string;
  /** Null while the query is too short. */
  records: ContentRecord[] | null;
}

export function useContentSearch(typedQuery: string): ContentSearch {
  const debouncedQuery = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  // Clearing the field takes effect at once.
  const query = typedQuery === '' ? '' : debouncedQuery.trim();
  const index = useAppSelector((state) => (isSearchableQuery(query) ? selectSearchIndex(state) : null));
  const resolveRecords = useAppSelector(selectRecordResolver);
  return useMemo(
    () => ({ query, records: index && resolveRecords(searchContent(index, query)) }),
    [index, query, resolveRecords],
  );
}
