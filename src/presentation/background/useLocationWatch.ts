import { useEffect } from 'react';
import { useIsForeground } from '../hooks/useDeviceState';
import { useDependencies } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setHasTimedOut } from '../store/locationSlice';
import { expireLiveFix, recordPosition, refreshAccess } from '../store/thunks/locationThunks';

const FIX_TIMEOUT_MS = 10_000;
const SIGNAL_LOSS_TIMEOUT_MS = 60_000;
const ACCESS_POLL_INTERVAL_MS = 5_000;

/** The app's one source of positions. It never prompts, and runs only in the foreground. */
export function useLocationWatch(): void {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const isForeground = useIsForeground();
  const access = useAppSelector((state) => state.location.access);
  const retryCount = useAppSelector((state) => state.location.retryCount);
  const isGranted = access?.permission === 'granted';

  useEffect(() => {
    if (!isForeground) return;
    void dispatch(refreshAccess());
    if (!isGranted) return;
    // Android's quick settings switch location services without leaving the app, and no event reports it.
    const timer = setInterval(() => void dispatch(refreshAccess()), ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isGranted, retryCount]);

  useEffect(() => {
    if (!isForeground || access?.permission !== 'granted' || !access.areServicesEnabled) return;
    dispatch(setHasTimedOut(false));
    const timer = setTimeout(() => dispatch(setHasTimedOut(true)), FIX_TIMEOUT_MS);
    let signalLossTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = location.watchPosition((position) => {
      clearTimeout(signalLossTimer);
      // Approximate positions arrive only a few times an hour.
      if (access.isPrecise)
        signalLossTimer = setTimeout(() => void dispatch(expireLiveFix()), SIGNAL_LOSS_TIMEOUT_MS);
      void dispatch(recordPosition(position));
    });
    return () => {
      clearTimeout(timer);
      clearTimeout(signalLossTimer);
      unsubscribe();
      void dispatch(expireLiveFix());
    };
  }, [dispatch, location, isForeground, access, retryCount]);
}
