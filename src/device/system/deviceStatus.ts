import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ObservableValue } from '../../domain/services/observableValue';

export function createForegroundStatus(): ObservableValue<boolean> {
  return {
    // iOS is `inactive`, but still visible, behind a permission prompt or Control Centre.
    getValue: () => AppState.currentState !== 'background',
    subscribe(onChange) {
      const subscription = AppState.addEventListener('change', onChange);
      return () => subscription.remove();
    },
  };
}

export function createOnlineStatus(): ObservableValue<boolean> {
  // NetInfo's reachability check polls a Google address, which the app has no reason to contact.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;
  NetInfo.addEventListener((state) => {
    isOnline = state.isConnected !== false;
  });
  return {
    getValue: () => isOnline,
    // Listeners run in the order added, so `isOnline` is current when `onChange` runs.
    subscribe: (onChange) => NetInfo.addEventListener(() => onChange()),
  };
}
