import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Mosque } from '../../../core/content/contentSchema';
import { Badge } from '../../components/Badge';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { createMosquePin } from '../../map/mapPins';
import { MapPreview } from '../../map/MapPreview';
import { CorrectionButton } from '../../records/CorrectionButton';
import { createMosqueDestination } from '../../records/destinations';
import { DetailHeading } from '../../records/DetailHeading';
import { DirectionButtons } from '../../records/DirectionButtons';
import { EventTimeline } from '../../records/EventCard';
import { FavouriteButton } from '../../records/FavouriteButton';
import { ReadingText } from '../../records/ReadingText';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectEvents, selectMosquesById } from '../../store/selectors';
import { getMosqueStyle } from '../../theme/recordStyles';

function MosqueDetail({ mosque }: { mosque: Mosque }): ReactElement {
  const localization = useLocalization();
  const { t, language, selectText } = localization;
  const events = useAppSelector(selectEvents).filter((event) => mosque.event_ids?.includes(event.id));
  const isAroundKaaba = useAppSelector((state) =>
    state.content.sites.some((site) => site.mosque_id === mosque.id && site.illustration === 'kaaba'),
  );
  const pin = useMemo(() => createMosquePin(mosque, localization), [mosque, localization]);
  const target = { target_type: 'mosque', target_id: mosque.id } as const;
  const destination = createMosqueDestination(mosque, localization);
  const { name } = destination;

  return (
    <DetailScreen
      title={name}
      illustration={isAroundKaaba ? 'kaaba' : 'mosque'}
      actions={<FavouriteButton {...target} title={name} isOverBar />}
    >
      <DetailHeading
        title={name}
        // Signs and passers-by use the Arabic name.
        subtitle={language === 'en' ? mosque.name_ar : undefined}
        placeName={selectText(mosque.district, mosque.district_ar)}
        coordinates={mosque}
      >
        <Badge
          {...getMosqueStyle(mosque)}
          label={t(mosque.is_historic ? 'mosques.historicMosque' : 'mosques.mosque')}
        />
      </DetailHeading>
      <DirectionButtons destination={destination} />
      <ReadingText text={selectText(mosque.description, mosque.description_ar)} />
      <View className="overflow-hidden rounded-2xl border border-border">
        <MapPreview pin={pin} destination={destination} />
      </View>
      {events.length > 0 && (
        <Section title={t('mosques.relatedEvents')}>
          <EventTimeline events={events} />
        </Section>
      )}
      <CorrectionButton target={target} />
    </DetailScreen>
  );
}

export function MosqueDetailScreen({ route }: ScreenProps<'MosqueDetail'>): ReactElement {
  const mosque = useAppSelector((state) => selectMosquesById(state).get(route.params.mosqueId));
  return mosque ? <MosqueDetail key={mosque.id} mosque={mosque} /> : <MissingRecordScreen kind="mosque" />;
}
