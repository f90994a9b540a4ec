import type { Coordinates } from '../../core/geo/coordinates';
import { computeGuidance, type Guidance } from '../../core/qibla/guidance';
import { MINUTE_MS } from '../../core/time/duration';
import { useIsScreenActive } from '../hooks/useDeviceState';
import { useNow } from '../hooks/useNow';
import { useAppSelector } from '../store/hooks';

export function useGuidance(target: Coordinates, manualCity: Coordinates | null): Guidance {
  const now = useNow(MINUTE_MS);
  const isActive = useIsScreenActive();
  // A hidden compass must not render at each position.
  const fix = useAppSelector(({ location }) => (isActive ? location.latestFix : location.throttledFix));
  const liveFix = fix?.source === 'gps' ? fix : null;
  const cachedFix = fix?.source === 'cached' ? { ...fix, ageMs: now.getTime() - fix.captured_at } : null;
  return computeGuidance({ liveFix, cachedFix, manualCity }, target);
}
