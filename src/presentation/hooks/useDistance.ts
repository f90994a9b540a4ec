import type { Coordinates } from '../../core/geo/coordinates';
import { computeDistanceMeters } from '../../core/geo/greatCircle';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';

/** Returns the formatted distance from the phone's own fix, never from a manual city; null without a fix. */
export function useDistance(target: Coordinates | null, isApproximate = false): string | null {
  const { t, formatDistance } = useLocalization();
  const fix = useAppSelector((state) => state.location.throttledFix);
  if (!fix || !target) return null;
  const distance = formatDistance(computeDistanceMeters(fix, target));
  return isApproximate ? t('units.approximately', { distance }) : distance;
}
