import { useMemo, type ReactElement } from 'react';
import type { EventSummary } from '../../../core/content/contentSchema';
import { getLocationCertainty } from '../../../core/content/siteRules';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { createEventPin } from '../../map/mapPins';
import { MosqueRow } from '../../records/RecordRow';
import { SiteCard } from '../../records/SiteCard';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectMosques } from '../../store/selectors';
import { useEventSite } from './useEvent';

export function EventLocation({ event }: { event: EventSummary }): ReactElement {
  const localization = useLocalization();
  const { t, selectText } = localization;
  const navigation = useAppNavigation();
  const site = useEventSite(event);
  const linkedMosques = useAppSelector(selectMosques).filter((mosque) =>
    mosque.event_ids?.includes(event.id),
  );
  const pin = useMemo(() => createEventPin(event, localization), [event, localization]);
  return (
    <Section title={t('event.where')}>
      <SiteCard
        pin={pin}
        placeName={selectText(event.place_name, event.place_name_ar)}
        certainty={getLocationCertainty(event)}
        site={site}
      />
      <RowGroup>
        {site && (
          <LinkRow
            icon="map-marked-alt"
            tone="gold"
            title={t('sites.whatHappenedHere')}
            subtitle={selectText(site.name_en, site.name_ar)}
            onPress={() => navigation.navigate('Site', { siteId: site.id })}
          />
        )}
        {linkedMosques.map((mosque) => (
          <MosqueRow key={mosque.id} mosque={mosque} />
        ))}
      </RowGroup>
    </Section>
  );
}
