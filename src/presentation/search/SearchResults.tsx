import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TARGET_TYPES } from '../../core/content/contentSchema';
import { fitRegion } from '../../core/geo/mapRegion';
import { CONTENT_CLASS_NAME } from '../components/layout/contentWidth';
import { SegmentedControl } from '../components/SegmentedControl';
import { useLocalization } from '../i18n/LocalizationProvider';
import { ContentMap } from '../map/ContentMap';
import { createEventPin, createMosquePin } from '../map/mapPins';
import type { ViewMode } from '../routes';
import type { ContentRecord } from '../store/selectors';
import { SearchResultList } from './SearchResultList';
import type { ContentSearch } from './useContentSearch';

const SEGMENTS = ['all', ...TARGET_TYPES] as const;

function ResultMap({ records, onShowList }: { records: ContentRecord[]; onShowList(): void }): ReactElement {
  const localization = useLocalization();
  const pins = useMemo(
    () =>
      records.map((record) =>
        record.target_type === 'event'
          ? createEventPin(record.event, localization)
          : createMosquePin(record.mosque, localization),
      ),
    [records, localization],
  );
  const region = useMemo(() => fitRegion(pins), [pins]);
  return <ContentMap pins={pins} region={region} onShowList={onShowList} />;
}

interface SearchResultsProps {
  search: ContentSearch;
  viewMode: ViewMode;
  onShowList(): void;
}

export function SearchResults({ search, viewMode, onShowList }: SearchResultsProps): ReactElement {
  const { t } = useLocalization();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('all');
  const records = useMemo(
    () => search.records?.filter((record) => segment === 'all' || record.target_type === segment) ?? null,
    [search, segment],
  );
  return (
    <>
      <View className={`${CONTENT_CLASS_NAME} px-4 pb-2 pt-1`}>
        <SegmentedControl
          isFullWidth
          label={t('search.segmentLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`search.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {viewMode === 'map' && records?.length ? (
        <ResultMap records={records} onShowList={onShowList} />
      ) : (
        <SearchResultList query={search.query} records={records} />
      )}
    </>
  );
}
