import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isInMakkahArea } from '../../../core/content/siteRules';
import { sortByDistance } from '../../../core/mosques/mosqueOrder';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectSitesWithEvents } from '../../store/selectors';

const NEARBY_SITE_COUNT = 5;

export function NearbySites(): ReactElement | null {
  const { t, selectText, joinPhrases, formatDistance } = useLocalization();
  const navigation = useAppNavigation();
  const fix = useAppSelector((state) => state.location.throttledFix);
  const sites = useAppSelector(selectSitesWithEvents);
  if (!fix || !isInMakkahArea(fix) || sites.length === 0) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-4 pt-1.5"
    >
      <Text role="heading" variant="label" isStrong color="secondary">
        {t(fix.source === 'cached' ? 'biography.nearCached' : 'biography.nearYou')}
      </Text>
      {sortByDistance(sites, fix)
        .slice(0, NEARBY_SITE_COUNT)
        .map(({ record: site, distanceMeters }) => (
          <Pill
            key={site.id}
            icon="map-marker-alt"
            label={joinPhrases(selectText(site.name_en, site.name_ar), formatDistance(distanceMeters))}
            onPress={() => navigation.navigate('Site', { siteId: site.id })}
          />
        ))}
    </ScrollView>
  );
}
