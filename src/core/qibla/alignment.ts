import { computeShortestRotation, normalizeDegrees } from '../geo/angles';

export interface TurnInstruction {
  direction: 'left' | 'right';
  /** A whole number from 0 to 180. */
  degrees: number;
}

const ALIGNMENT_ENTRY_DEGREES = 5;
const ALIGNMENT_EXIT_DEGREES = 8;

/** Returns a whole number from 0 to 359. */
export function roundBearing(bearingDegrees: number): number {
  'worklet';
  return normalizeDegrees(Math.round(bearingDegrees));
}

/** Alignment ends at a wider angle than it begins, so sensor noise does not toggle it. */
export function isHeadingAligned(
  headingDegrees: number,
  bearingDegrees: number,
  wasAligned: boolean,
): boolean {
  'worklet';
  const errorDegrees = Math.abs(computeShortestRotation(headingDegrees, bearingDegrees));
  return errorDegrees <= (wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES);
}

export function computeTurnInstruction(headingDegrees: number, bearingDegrees: number): TurnInstruction {
  'worklet';
  const rotationDegrees = computeShortestRotation(headingDegrees, bearingDegrees);
  return {
    direction: rotationDegrees < 0 ? 'left' : 'right',
    degrees: Math.round(Math.abs(rotationDegrees)),
  };
}
