import { useMemo, useState, type ReactElement } from 'react';
import { EVENT_CATEGORIES, type EventSummary } from '../../../core/content/contentSchema';
import { fitRegion, MAKKAH_REGION } from '../../../core/geo/mapRegion';
import { FilterChips } from '../../components/FilterChips';
import { FullStateMessage } from '../../components/StateMessage';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ContentMap } from '../../map/ContentMap';
import { createEventPin } from '../../map/mapPins';
import type { ScreenProps } from '../../routes';
import { BrowseScreen } from '../../search/BrowseScreen';
import { useAppSelector } from '../../store/hooks';
import { selectEvents } from '../../store/selectors';
import { EventList } from './EventList';

const FILTERS = ['all', ...EVENT_CATEGORIES] as const;

function EventMap({
  events,
  isFiltered,
  onShowList,
}: {
  events: EventSummary[];
  isFiltered: boolean;
  onShowList(): void;
}): ReactElement {
  const localization = useLocalization();
  const pins = useMemo(
    () => events.map((event) => createEventPin(event, localization)),
    [events, localization],
  );
  // The whole biography reaches from Aksum to Busra, so the unfiltered map opens on the city.
  const region = useMemo(() => (isFiltered ? fitRegion(pins) : MAKKAH_REGION), [isFiltered, pins]);
  return <ContentMap pins={pins} region={region} onShowList={onShowList} />;
}

export function BiographyScreen({ route }: ScreenProps<'Home'>): ReactElement {
  const { t } = useLocalization();
  const allEvents = useAppSelector(selectEvents);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const isFiltered = filter !== 'all';
  const events = useMemo(
    () => allEvents.filter((event) => filter === 'all' || event.category === filter),
    [allEvents, filter],
  );

  const emptyMessage = (
    <FullStateMessage
      icon="filter"
      tone="secondary"
      title={t('biography.emptyTitle')}
      message={t('biography.emptyMessage')}
      actions={[{ label: t('biography.showAll'), onPress: () => setFilter('all') }]}
    />
  );
  return (
    <BrowseScreen
      route={route}
      title={t('tabs.biography')}
      searchLabel={t('biography.searchLabel')}
      filter={
        <FilterChips
          label={t('biography.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`categories.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      list={
        events.length === 0 ? (
          emptyMessage
        ) : (
          <EventList key={filter} events={events} hasShortcuts={!isFiltered} />
        )
      }
      renderMap={(onShowList) => <EventMap events={events} isFiltered={isFiltered} onShowList={onShowList} />}
    />
  );
}
