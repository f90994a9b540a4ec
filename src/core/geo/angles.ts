// The 'worklet' directive lets Reanimated call a function on the UI thread.

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDegrees` to `toDegrees` in [-180, 180); positive is clockwise. */
export function computeShortestRotation(fromDegrees: number, toDegrees: number): number {
  'worklet';
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}
