import { useMemo, useState, type ReactElement } from 'react';
import { getLocationCertainty, isInMakkahArea, type SiteWithEvents } from '../../../core/content/siteRules';
import { KAABA_COORDINATES } from '../../../core/geo/coordinates';
import { sortByDistance } from '../../../core/mosques/mosqueOrder';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { GroupedList } from '../../components/rows/GroupedList';
import { LinkRow } from '../../components/rows/LinkRow';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { DistanceText } from '../../records/DistanceText';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectSitesWithEvents } from '../../store/selectors';
import { ILLUSTRATION_ICONS, CERTAINTY_STYLES } from '../../theme/recordStyles';

function SiteRow({ site, hasDistance }: { site: SiteWithEvents; hasDistance: boolean }): ReactElement {
  const { t, selectText, joinPhrases } = useLocalization();
  const navigation = useAppNavigation();
  const certainty = getLocationCertainty(site);
  return (
    <LinkRow
      icon={ILLUSTRATION_ICONS[site.illustration]}
      tone={CERTAINTY_STYLES[certainty].tone}
      title={selectText(site.name_en, site.name_ar)}
      subtitle={joinPhrases(
        t('common.eventCount', { count: site.events.length }),
        t(`certainty.${certainty}.name`),
      )}
      value={hasDistance ? <DistanceText target={site} /> : undefined}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    />
  );
}

export function SitesScreen(): ReactElement {
  const { t } = useLocalization();
  const sites = useAppSelector(selectSitesWithEvents);
  const fix = useAppSelector((state) => state.location.throttledFix);
  // Chosen once, so that the rows keep their order while the user walks.
  const [origin] = useState(fix && isInMakkahArea(fix) ? fix : KAABA_COORDINATES);
  const sections = useMemo(() => {
    const sortedSites = sortByDistance(sites, origin).map(({ record }) => record);
    return [
      { title: t('sites.inMakkah'), items: sortedSites.filter(isInMakkahArea) },
      { title: t('sites.beyondMakkah'), items: sortedSites.filter((site) => !isInMakkahArea(site)) },
    ];
  }, [sites, origin, t]);
  return (
    <PushedScreen title={t('sites.title')}>
      <GroupedList
        sections={sections}
        getKey={(site) => site.id}
        renderRow={(site) => <SiteRow site={site} hasDistance={fix !== null} />}
      />
    </PushedScreen>
  );
}
