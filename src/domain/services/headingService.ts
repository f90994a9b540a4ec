import type { Coordinates } from '../../core/geo/coordinates';
import type { Unsubscribe } from './subscription';

export interface HeadingSample {
  /** Clockwise from true north, in [0, 360). */
  degrees: number;
  isAccurate: boolean;
}

export interface HeadingOptions {
  hasLocationPermission: boolean;
  /** Returns the position that gives the magnetic declination, or null while none is known. */
  getCoordinates(): Coordinates | null;
}

export interface HeadingService {
  /** Never calls `listener` on a phone without a compass. A stationary phone may stop emitting samples. */
  watchHeading(options: HeadingOptions, listener: (sample: HeadingSample) => void): Unsubscribe;
}
