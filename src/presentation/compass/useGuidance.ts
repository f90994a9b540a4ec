import type { Coordinates } from '../../core/geo/coordinates';
import { computeGuidance, type Guidance } from '../../core/qibla/guidance';
import { MINUTE_MS } from '../../core/time/duration';
import { useNow } from '../hooks/useNow';
import { useAppSelector } from '../store/hooks';

export function useGuidance(target: Coordinates, manualCity: Coordinates | null): Guidance {
  const now = useNow(MINUTE_MS);
  const fix = useAppSelector((state) => state.location.latestFix);
  const liveFix = fix?.source === 'gps' ? fix : null;
  const cachedFix = fix?.source === 'cached' ? { ...fix, ageMs: now.getTime() - fix.captured_at } : null;
  return computeGuidance({ liveFix, cachedFix, manualCity }, target);
}
