import { useLayoutEffect, useState } from 'react';
import { useDependencies } from '../services';
import { useIsScreenActive } from './useDeviceState';

/** Returns the clock's time, refreshed at each multiple of `intervalMs` and whenever the screen becomes active. */
export function useNow(intervalMs: number): Date {
  const { clock } = useDependencies();
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(() => clock.getNow());

  // A layout effect, so that a screen that becomes active is never painted with an old time.
  useLayoutEffect(() => {
    if (!isActive) return;
    let timer: ReturnType<typeof setTimeout>;
    function refreshTime(): void {
      const time = clock.getNow();
      setNow(time);
      timer = setTimeout(refreshTime, intervalMs - (time.getTime() % intervalMs));
    }
    refreshTime();
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isActive]);

  return now;
}
