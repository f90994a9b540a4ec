import * as Location from 'expo-location';

import type { LocationAccess, LocationService, Position } from '../../domain/services/locationService';
import type { Unsubscribe } from '../../domain/services/subscription';
import { convertPermission } from './convertPermission';
import { createFreshnessFilter } from './freshnessFilter';
import { startLocationWatch } from './startLocationWatch';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  // Any distance filter withholds the more accurate fixes that follow the first from a stationary phone.
  distanceInterval: 0,
  // By default, Android shows its location accuracy dialog at the start of every watch until it is accepted.
  mayShowUserSettingsDialog: false,
};

async function buildAccess(response: Location.LocationPermissionResponse): Promise<LocationAccess> {
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return {
    permission: convertPermission(response),
    isPrecise: !(response.granted && isApproximate),
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

function watchPosition(listener: (position: Position) => void): Unsubscribe {
  const isFresh = createFreshnessFilter();
  return startLocationWatch<Location.LocationObject>(
    (callback) => Location.watchPositionAsync(WATCH_OPTIONS, callback),
    ({ coords, timestamp }) => {
      // iOS marks invalid coordinates with a negative accuracy.
      if (coords.accuracy === null || coords.accuracy < 0) {
        return;
      }
      if (isFresh({ timestampMs: timestamp, receivedAtMs: Date.now() })) {
        listener({ lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy });
      }
    },
  );
}

export function createLocationService(): LocationService {
  return {
    getAccess: async () => buildAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => buildAccess(await Location.requestForegroundPermissionsAsync()),
    watchPosition,
  };
}
