import type { HeadingService } from '../../src/domain/services/headingService';
import type { LocationAccess, LocationService } from '../../src/domain/services/locationService';
import type { Unsubscribe } from '../../src/domain/services/subscription';
import type { DeviceSimulator, DeviceState } from './deviceSimulator';

/** A phone repeats its position while it has a signal. */
const POSITION_INTERVAL_MS = 2000;

/** Emits the field's value now and on each change, unless it is null. */
export function watchField<Key extends keyof DeviceState>(
  simulator: DeviceSimulator,
  key: Key,
  listener: (value: NonNullable<DeviceState[Key]>) => void,
): Unsubscribe {
  let previousValue: DeviceState[Key] | undefined;
  function emitChange(): void {
    const value = simulator.getState()[key];
    if (value === previousValue) return;
    previousValue = value;
    if (value !== null) listener(value as NonNullable<DeviceState[Key]>);
  }
  // Subscribes first, because `listener` may change the field.
  const unsubscribe = simulator.subscribe(emitChange);
  emitChange();
  return unsubscribe;
}

export function createFakeLocationService(simulator: DeviceSimulator): LocationService {
  async function getAccess(): Promise<LocationAccess> {
    const { locationPermission, isLocationPrecise, areLocationServicesEnabled } = simulator.getState();
    return {
      permission: locationPermission,
      isPrecise: isLocationPrecise,
      areServicesEnabled: areLocationServicesEnabled,
    };
  }
  return {
    getAccess,
    requestAccess() {
      const { locationPermission, locationAnswer } = simulator.getState();
      if (locationPermission !== 'blocked') simulator.updateState({ locationPermission: locationAnswer });
      return getAccess();
    },
    watchPosition(listener) {
      const unsubscribe = watchField(simulator, 'position', listener);
      const timer = setInterval(() => {
        const { position } = simulator.getState();
        if (position) listener(position);
      }, POSITION_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  };
}

export function createFakeHeadingService(simulator: DeviceSimulator): HeadingService {
  return { watchHeading: (_options, listener) => watchField(simulator, 'heading', listener) };
}
