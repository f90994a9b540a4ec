import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  computeMagneticHeading,
  isFieldStrengthPlausible,
  type Vector3,
} from '../../core/qibla/magneticHeading';
import type { HeadingOptions, HeadingSample } from '../../domain/services/headingService';
import type { Unsubscribe } from '../../domain/services/subscription';
import { computeGeomagneticField, convertToTrueHeading } from './geomagneticField';

const UPDATE_INTERVAL_MS = 50;

/** A phone that lies face up reads z = 1 on Android and z = -1 on iOS. */
function convertToUpVector({ x, y, z }: Vector3): Vector3 {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/** Needs no permission. Without a magnetometer, Android emits nothing and iOS emits a zero field. */
export function watchSensorHeading(
  options: HeadingOptions,
  listener: (sample: HeadingSample) => void,
): Unsubscribe {
  let up: Vector3 | null = null;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);

  const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
    up = convertToUpVector(acceleration);
  });
  const magnetometerSubscription = Magnetometer.addListener((measuredField) => {
    const degrees = up && computeMagneticHeading(measuredField, up);
    if (degrees === null) {
      return;
    }
    const field = computeGeomagneticField(options.getCoordinates());
    const isAccurate = field !== null && isFieldStrengthPlausible(measuredField, field.microtesla);
    listener(convertToTrueHeading({ degrees, isAccurate }, field));
  });

  return () => {
    accelerometerSubscription.remove();
    magnetometerSubscription.remove();
  };
}
