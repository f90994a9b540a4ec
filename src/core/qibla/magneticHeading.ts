import { convertToDegrees, convertToRadians, normalizeDegrees } from '../geo/angles';

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

const UPRIGHT_PITCH_SINE = Math.sin(convertToRadians(60));
const MAX_FIELD_DEVIATION_RATIO = 0.15;

function computeLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * Returns the tilt-compensated heading in [0, 360), clockwise from magnetic north.
 * `up` points away from the ground and has any length. Returns null when the vectors are zero or parallel.
 */
export function computeMagneticHeading(magneticField: Vector3, up: Vector3): number | null {
  const upLength = computeLength(up);
  const unitUp = { x: up.x / upLength, y: up.y / upLength, z: up.z / upLength };
  const east = computeCrossProduct(magneticField, unitUp);
  if (!(computeLength(east) > 0)) {
    return null;
  }
  const north = computeCrossProduct(unitUp, east);
  // The top edge of an upright phone points at the sky, so its back (-z) gives the direction instead.
  const radians = unitUp.y > UPRIGHT_PITCH_SINE ? Math.atan2(-east.z, -north.z) : Math.atan2(east.y, north.y);
  return normalizeDegrees(convertToDegrees(radians));
}

/** A `magneticField` (µT) far from the Earth's local strength means interference or a lost calibration. */
export function isFieldStrengthPlausible(magneticField: Vector3, expectedMicrotesla: number): boolean {
  const deviationMicrotesla = Math.abs(computeLength(magneticField) - expectedMicrotesla);
  return deviationMicrotesla <= expectedMicrotesla * MAX_FIELD_DEVIATION_RATIO;
}
