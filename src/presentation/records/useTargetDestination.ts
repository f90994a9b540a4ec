import type { Target } from '../../core/content/contentSchema';
import { getLocationCertainty } from '../../core/content/siteRules';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { Destination } from '../routes';
import { useAppSelector } from '../store/hooks';
import { selectRecordResolver } from '../store/selectors';
import { createMosqueDestination, createSiteDestination } from './destinations';

/** Returns where directions to `target` lead, or null where none may be offered. */
export function useTargetDestination(target: Target | undefined): Destination | null {
  const localization = useLocalization();
  const resolveRecords = useAppSelector(selectRecordResolver);
  const sites = useAppSelector((state) => state.content.sites);
  const [record] = resolveRecords(target ? [target] : []);
  if (!record) return null;
  if (record.target_type === 'mosque') return createMosqueDestination(record.mosque, localization);
  const site = sites.find(({ id }) => id === record.event.site_id);
  return createSiteDestination(site, getLocationCertainty(record.event), localization);
}
