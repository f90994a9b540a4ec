import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { Platform } from 'react-native';

import { normalizeDegrees } from '../../core/geo/angles';
import type { HeadingOptions, HeadingSample, HeadingService } from '../../domain/services/headingService';
import type { Unsubscribe } from '../../domain/services/subscription';
import { startLocationWatch } from '../location/startLocationWatch';
import { computeGeomagneticField, convertToTrueHeading } from './geomagneticField';
import { watchSensorHeading } from './sensorHeading';

/** Other negative values are valid: Android adds a western declination without normalizing the sum. */
const UNKNOWN_TRUE_HEADING = -1;
/** expo-location reports 0 (none) to 3 (high). */
const MIN_ACCURACY_LEVEL = 2;

function convertPlatformHeading(heading: LocationHeadingObject, options: HeadingOptions): HeadingSample {
  const isAccurate = heading.accuracy >= MIN_ACCURACY_LEVEL;
  const coordinates = options.getCoordinates();
  // Android takes its declination from the last known position, which can predate a flight.
  const prefersOwnDeclination = Platform.OS === 'android' && coordinates !== null;
  if (heading.trueHeading !== UNKNOWN_TRUE_HEADING && !prefersOwnDeclination) {
    return { degrees: normalizeDegrees(heading.trueHeading), isAccurate };
  }
  const field = computeGeomagneticField(coordinates);
  return convertToTrueHeading({ degrees: heading.magHeading, isAccurate }, field);
}

/**
 * Reads the raw sensors whenever expo-location gives no heading: without permission, before its first
 * sample (Android sends none while the phone faces within 2° of north), and after iOS ends its stream.
 */
function watchHeading(options: HeadingOptions, listener: (sample: HeadingSample) => void): Unsubscribe {
  if (!options.hasLocationPermission) {
    return watchSensorHeading(options, listener);
  }

  let isActive = true;
  let unsubscribeSensors: Unsubscribe | null = null;

  function startSensors(): void {
    if (isActive) {
      unsubscribeSensors ??= watchSensorHeading(options, listener);
    }
  }

  function stopSensors(): void {
    unsubscribeSensors?.();
    unsubscribeSensors = null;
  }

  startSensors();
  const unsubscribePlatform = startLocationWatch<LocationHeadingObject>(
    (callback) => watchHeadingAsync(callback, startSensors),
    (heading) => {
      stopSensors();
      listener(convertPlatformHeading(heading, options));
    },
  );

  return () => {
    isActive = false;
    stopSensors();
    unsubscribePlatform();
  };
}

export function createHeadingService(): HeadingService {
  return { watchHeading };
}
