import { useMemo, type ReactElement } from 'react';
import type { Target } from '../../core/content/contentSchema';
import { GroupedList } from '../components/rows/GroupedList';
import { FullStateMessage } from '../components/StateMessage';
import { useLocalization } from '../i18n/LocalizationProvider';
import { RecordRow } from '../records/RecordRow';
import { getTargetKey } from '../store/selectors';
import type { ContentSearch } from './useContentSearch';

interface SearchResultListProps extends ContentSearch {
  onSelect?(target: Target): void;
}

export function SearchResultList({ query, records, onSelect }: SearchResultListProps): ReactElement {
  const { t } = useLocalization();
  const sections = useMemo(
    () => [{ title: t('search.resultCount', { count: records?.length ?? 0 }), items: records ?? [] }],
    [records, t],
  );
  if (!records)
    return (
      <FullStateMessage icon="keyboard" title={t('search.shortTitle')} message={t('search.shortMessage')} />
    );
  if (records.length === 0) {
    return (
      <FullStateMessage
        icon="search"
        tone="secondary"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <GroupedList
      // New results start at the top.
      key={query}
      sections={sections}
      getKey={getTargetKey}
      renderRow={(record) => <RecordRow record={record} query={query} onSelect={onSelect} />}
    />
  );
}
