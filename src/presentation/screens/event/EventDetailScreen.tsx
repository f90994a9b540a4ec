import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '../../../core/content/contentSchema';
import { getLocationCertainty, isLocated } from '../../../core/content/siteRules';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CorrectionButton } from '../../records/CorrectionButton';
import { DetailHeading } from '../../records/DetailHeading';
import { FavouriteButton } from '../../records/FavouriteButton';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNote } from '../../store/selectors';
import { shareText } from '../../store/thunks/linkThunks';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { CATEGORY_STYLES } from '../../theme/recordStyles';
import { AdjacentEvents } from './AdjacentEvents';
import { EventLocation } from './EventLocation';
import { EventSources } from './EventSources';
import { EventStory } from './EventStory';
import { buildShareText, formatEventDates } from './eventTexts';
import { NoteSection } from './NoteSection';
import { TextSizeButton } from './TextSizeButton';
import { useEventSummary, useFullEvent } from './useEvent';

function EventDetail({ event }: { event: EventSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, selectText } = localization;
  const navigation = useAppNavigation();
  const eventId = event.id;
  const { data: fullEvent, isError, isPending, refetch } = useFullEvent(eventId);
  const note = useAppSelector((state) => selectNote(state, eventId));
  const illustration = useAppSelector(
    (state) => state.content.sites.find((site) => site.id === event.site_id)?.illustration,
  );
  useFocusEffect(
    useCallback(() => void dispatch(updateSettings({ last_read_event_id: eventId })), [dispatch, eventId]),
  );

  const title = selectText(event.title_en, event.title_ar);
  const target = { target_type: 'event', target_id: eventId } as const;
  const openNoteEditor = (): void => navigation.navigate('NoteEditor', { eventId });
  const actions = (
    <>
      <TextSizeButton />
      <IconButton
        icon="share-alt"
        color="onBar"
        surface="illustration"
        label={t('event.share')}
        isDisabled={isError}
        onPress={() => fullEvent && dispatch(shareText(buildShareText(fullEvent, localization)))}
      />
      <FavouriteButton {...target} title={title} isOverBar />
    </>
  );

  return (
    <DetailScreen title={title} illustration={illustration ?? 'valley'} actions={actions}>
      <DetailHeading
        title={title}
        subtitle={formatEventDates(event, localization)}
        placeName={selectText(event.place_name, event.place_name_ar)}
        coordinates={isLocated(event) ? event : null}
        isApproximate={getLocationCertainty(event) === 'approximate'}
      >
        <Badge {...CATEGORY_STYLES[event.category]} label={t(`categories.${event.category}`)} />
        <Badge label={t(`eras.${event.era}.name`)} />
      </DetailHeading>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isFlexible
          icon="map"
          label={t('event.showOnMap')}
          onPress={() => navigation.navigate('EventMap', { eventId })}
        />
        <Button
          isFlexible
          variant="tinted"
          icon="pen"
          label={t(note ? 'notes.edit' : 'notes.add')}
          onPress={openNoteEditor}
        />
      </View>
      {isPending && <Spinner />}
      {isError && (
        <Notice
          tone="red"
          message={t('event.loadFailed')}
          actions={[{ label: t('common.retry'), onPress: refetch }]}
        />
      )}
      {fullEvent && (
        <>
          <EventStory event={fullEvent} />
          <EventLocation event={event} />
          <EventSources event={fullEvent} />
          {note && <NoteSection text={note.text} onEdit={openNoteEditor} />}
          <AdjacentEvents event={event} />
          <CorrectionButton target={target} />
        </>
      )}
    </DetailScreen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const event = useEventSummary(route.params.eventId);
  return event ? <EventDetail key={event.id} event={event} /> : <MissingRecordScreen kind="event" />;
}
