import type { LocationSubscription } from 'expo-location';

import type { Unsubscribe } from '../../domain/services/subscription';

/**
 * Makes one of expo-location's asynchronous watches cancellable at once, even while it is starting.
 * A watch that fails to start emits nothing.
 */
export function startLocationWatch<Value>(
  subscribe: (callback: (value: Value) => void) => Promise<LocationSubscription>,
  listener: (value: Value) => void,
): Unsubscribe {
  let isActive = true;
  const pendingSubscription = subscribe((value) => {
    if (isActive) {
      listener(value);
    }
  }).catch(() => null);

  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
