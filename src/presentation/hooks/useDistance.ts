import type { Coordinates } from '../../core/geo/coordinates';
import { computeDistanceMeters } from '../../core/geo/greatCircle';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';

/** Returns the formatted distance from the phone's own fix, never from a manual city; null without a fix. */
export function useDistance(target: Coordinates | null): string | null {
  const { formatDistance } = useLocalization();
  const fix = useAppSelector((state) => state.location.throttledFix);
  return fix && target && formatDistance(computeDistanceMeters(fix, target));
}
