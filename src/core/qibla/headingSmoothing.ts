import { convertToDegrees, convertToRadians, normalizeDegrees } from '../geo/angles';

/** A heading as a vector, which has no discontinuity at 0°. */
export interface HeadingVector {
  sine: number;
  cosine: number;
}

const TIME_CONSTANT_MS = 120;
/** The chord of about 0.1° on the unit circle. */
const SETTLED_DISTANCE = 0.002;

export function createHeadingVector(degrees: number): HeadingVector {
  'worklet';
  const radians = convertToRadians(degrees);
  return { sine: Math.sin(radians), cosine: Math.cos(radians) };
}

/** Returns a value in [0, 360). */
export function getHeadingDegrees(vector: HeadingVector): number {
  'worklet';
  return normalizeDegrees(convertToDegrees(Math.atan2(vector.sine, vector.cosine)));
}

/**
 * Moves `vector` toward the latest sample by exponential decay over `elapsedMs`.
 * Call it on each frame, not on each sample: a stationary phone stops emitting before the vector settles.
 */
export function advanceHeadingVector(
  vector: HeadingVector,
  sampleDegrees: number,
  elapsedMs: number,
): HeadingVector {
  'worklet';
  const target = createHeadingVector(sampleDegrees);
  const decay = Math.exp(-elapsedMs / TIME_CONSTANT_MS);
  const sineError = (vector.sine - target.sine) * decay;
  const cosineError = (vector.cosine - target.cosine) * decay;
  return Math.hypot(sineError, cosineError) < SETTLED_DISTANCE
    ? target
    : { sine: target.sine + sineError, cosine: target.cosine + cosineError };
}
