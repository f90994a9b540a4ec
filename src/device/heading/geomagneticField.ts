import { magneticField } from 'magvar';

import { normalizeDegrees } from '../../core/geo/angles';
import type { Coordinates } from '../../core/geo/coordinates';
import type { HeadingSample } from '../../domain/services/headingService';

export interface GeomagneticField {
  declinationDegrees: number;
  microtesla: number;
}

export function computeGeomagneticField(coordinates: Coordinates | null): GeomagneticField | null {
  if (!coordinates) {
    return null;
  }
  const { declination, f: nanotesla } = magneticField(coordinates.lat, coordinates.lng);
  return { declinationDegrees: declination, microtesla: nanotesla / 1000 };
}

/** With no `field` the declination is unknown, so the sample stays magnetic and is marked inaccurate. */
export function convertToTrueHeading(
  magneticSample: HeadingSample,
  field: GeomagneticField | null,
): HeadingSample {
  return {
    degrees: normalizeDegrees(magneticSample.degrees + (field?.declinationDegrees ?? 0)),
    isAccurate: magneticSample.isAccurate && field !== null,
  };
}
