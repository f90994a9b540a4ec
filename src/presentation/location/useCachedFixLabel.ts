import { computeAge } from '../../core/format/duration';
import { MINUTE_MS } from '../../core/time/duration';
import { useNow } from '../hooks/useNow';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';

/** Says that the phone's position is cached, and how old it is. Null for a live fix or none. */
export function useCachedFixLabel(): string | null {
  const { t } = useLocalization();
  const now = useNow(MINUTE_MS);
  const fix = useAppSelector((state) => state.location.throttledFix);
  if (fix?.source !== 'cached') return null;
  const { unit, count } = computeAge(now.getTime() - fix.captured_at);
  return count === 0
    ? t('location.cachedJustNow')
    : t('location.cached', { age: t(`units.${unit}`, { count }) });
}
