import { useMemo, type ReactElement } from 'react';
import type { EventSummary } from '../../../core/content/contentSchema';
import { fitRegion } from '../../../core/geo/mapRegion';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ContentMap } from '../../map/ContentMap';
import { createEventPin } from '../../map/mapPins';
import { openTabList, useAppNavigation, type ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { getTargetKey, selectEvents } from '../../store/selectors';
import { useEventSummary } from './useEvent';

function EventMap({ event }: { event: EventSummary }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const events = useAppSelector(selectEvents);
  const pins = useMemo(
    () => events.map((summary) => createEventPin(summary, localization)),
    [events, localization],
  );
  const region = useMemo(() => fitRegion([event]), [event]);
  return (
    <PushedScreen title={localization.t('biography.mapTitle')}>
      <ContentMap
        pins={pins}
        region={region}
        selectedPinId={getTargetKey({ target_type: 'event', target_id: event.id })}
        onShowList={() => openTabList(navigation, 'biography')}
      />
    </PushedScreen>
  );
}

/** The whole biography's map, centred on one event. It is pushed, so that going back returns to the story. */
export function EventMapScreen({ route }: ScreenProps<'EventMap'>): ReactElement {
  const event = useEventSummary(route.params.eventId);
  return event ? <EventMap event={event} /> : <MissingRecordScreen kind="event" />;
}
