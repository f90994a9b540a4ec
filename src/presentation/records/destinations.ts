import type { LocationCertainty, Mosque, Site } from '../../core/content/contentSchema';
import { getDirectionsTarget } from '../../core/content/siteRules';
import type { Action } from '../components/Button';
import type { Localization } from '../i18n/formatters';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppNavigation, type Destination } from '../routes';

export function getAccessNote(site: Site | undefined, { selectText }: Localization): string | undefined {
  return site?.access && selectText(site.access.note_en, site.access.note_ar);
}

export function createMosqueDestination(mosque: Mosque, { selectText }: Localization): Destination {
  return { lat: mosque.lat, lng: mosque.lng, name: selectText(mosque.name_en, mosque.name_ar) };
}

export function createSiteDestination(
  site: Site | undefined,
  certainty: LocationCertainty,
  localization: Localization,
): Destination | null {
  const coordinates = site && getDirectionsTarget(site, certainty);
  if (!site || !coordinates) return null;
  const siteName = localization.selectText(site.name_en, site.name_ar);
  const name = site.access ? localization.t('directions.trailhead', { name: siteName }) : siteName;
  return { ...coordinates, name, accessNote: getAccessNote(site, localization) };
}

export function usePointTheWayAction(destination: Destination | null): Action | null {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    destination && {
      icon: 'compass',
      label: t('directions.pointTheWay'),
      onPress: () => navigation.navigate('PointTheWay', destination),
    }
  );
}
