import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useDependencies } from '../services';

export function useIsOnline(): boolean {
  const { isOnline } = useDependencies();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useIsForeground(): boolean {
  const { isForeground } = useDependencies();
  return useSyncExternalStore(isForeground.subscribe, isForeground.getValue);
}

/** Sensors and timers run only while this is true. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

export function useIsRightToLeft(): boolean {
  return useDependencies().layoutDirection.isRightToLeft;
}
