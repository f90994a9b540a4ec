import { useMemo, type ReactElement } from 'react';
import { getLocationCertainty, type SiteWithEvents } from '../../../core/content/siteRules';
import { Badge } from '../../components/Badge';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { RowGroup } from '../../components/rows/RowGroup';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { isAreaCertainty } from '../../map/mapPins';
import type { MapPin } from '../../map/mapTypes';
import { CorrectionButton } from '../../records/CorrectionButton';
import { DetailHeading } from '../../records/DetailHeading';
import { EventTimeline } from '../../records/EventCard';
import { MosqueRow } from '../../records/RecordRow';
import { SiteCard } from '../../records/SiteCard';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectMosquesById, selectSitesWithEvents } from '../../store/selectors';
import { ILLUSTRATION_ICONS } from '../../theme/recordStyles';

function SiteDetail({ site }: { site: SiteWithEvents }): ReactElement {
  const { t, selectText } = useLocalization();
  const mosque = useAppSelector((state) => selectMosquesById(state).get(site.mosque_id ?? ''));
  const name = selectText(site.name_en, site.name_ar);
  const certainty = getLocationCertainty(site);
  const pin = useMemo((): MapPin => {
    const { id, lat, lng, illustration } = site;
    return {
      id,
      lat,
      lng,
      title: name,
      icon: ILLUSTRATION_ICONS[illustration],
      tone: 'gold',
      isApproximate: isAreaCertainty(certainty),
    };
  }, [site, name, certainty]);

  return (
    <DetailScreen title={name} illustration={site.illustration}>
      <DetailHeading title={name} coordinates={site} isApproximate={pin.isApproximate}>
        <Badge icon="book-open" tone="gold" label={t('common.eventCount', { count: site.events.length })} />
      </DetailHeading>
      <SiteCard pin={pin} placeName={name} certainty={certainty} site={site} />
      {mosque && (
        <Section title={t('sites.mosque')}>
          <RowGroup>
            <MosqueRow mosque={mosque} />
          </RowGroup>
        </Section>
      )}
      <Section title={t('sites.whatHappenedHere')}>
        <EventTimeline events={site.events} />
      </Section>
      <CorrectionButton text={`${name}: `} />
    </DetailScreen>
  );
}

export function SiteScreen({ route }: ScreenProps<'Site'>): ReactElement {
  const site = useAppSelector((state) =>
    selectSitesWithEvents(state).find(({ id }) => id === route.params.siteId),
  );
  return site ? <SiteDetail site={site} /> : <MissingRecordScreen kind="site" />;
}
