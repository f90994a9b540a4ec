import { convertToDegrees } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';
import { computeBearingDegrees, computeDistanceMeters } from '../geo/greatCircle';
import { HOUR_MS } from '../time/duration';

interface Fix extends Coordinates {
  accuracy_m: number;
}

export interface PositionCandidates {
  liveFix: Fix | null;
  cachedFix: (Fix & { ageMs: number }) | null;
  /** Pass null for a target other than the Kaaba: a distance to a site never comes from a city centre. */
  manualCity: Coordinates | null;
}

export type PositionSource = 'gps' | 'cached' | 'manual';

export interface DirectionGuidance {
  kind: 'direction';
  source: PositionSource;
  bearingDegrees: number;
  distanceMeters: number;
  /** Half the angle of the wedge in which the true bearing lies. */
  uncertaintyDegrees: number;
  canConfirmAlignment: boolean;
}

export type Guidance =
  | { kind: 'no_position' }
  | { kind: 'needs_live_fix' }
  | { kind: 'at_target' }
  | { kind: 'too_close'; distanceMeters: number; accuracyMeters: number }
  | DirectionGuidance;

interface Origin extends Fix {
  source: PositionSource;
}

const NEAR_RADIUS_M = 25_000;
const ARRIVAL_RADIUS_M = 50;
const MAX_ARRIVAL_ACCURACY_M = 50;
const MIN_CACHED_FIX_DISTANCE_M = 1_000;
const MAX_CACHED_FIX_AGE_MS = HOUR_MS;
const MAX_CONFIRMABLE_UNCERTAINTY_DEGREES = 10;
const MAX_NEEDLE_UNCERTAINTY_DEGREES = 45;

function isNearTarget(position: Coordinates | null, target: Coordinates): boolean {
  return position !== null && computeDistanceMeters(position, target) <= NEAR_RADIUS_M;
}

function selectOrigin(
  { liveFix, cachedFix, manualCity }: PositionCandidates,
  target: Coordinates,
): Origin | null {
  const recentFix = liveFix ?? (cachedFix && cachedFix.ageMs < MAX_CACHED_FIX_AGE_MS ? cachedFix : null);
  if (manualCity && !isNearTarget(manualCity, target) && !isNearTarget(recentFix, target)) {
    return { ...manualCity, accuracy_m: 0, source: 'manual' };
  }
  if (liveFix) {
    return { ...liveFix, source: 'gps' };
  }
  if (!cachedFix) {
    return null;
  }
  const isUserNearTarget = isNearTarget(manualCity, target) || isNearTarget(cachedFix, target);
  const isUsableNearTarget =
    recentFix !== null && computeDistanceMeters(cachedFix, target) > MIN_CACHED_FIX_DISTANCE_M;
  return !isUserNearTarget || isUsableNearTarget ? { ...cachedFix, source: 'cached' } : null;
}

function computeUncertaintyDegrees(accuracyMeters: number, distanceMeters: number): number {
  return accuracyMeters >= distanceMeters ? 90 : convertToDegrees(Math.asin(accuracyMeters / distanceMeters));
}

/** Selects the position to measure from and returns what the compass may show for `target`. */
export function computeGuidance(candidates: PositionCandidates, target: Coordinates): Guidance {
  const origin = selectOrigin(candidates, target);
  if (!origin) {
    return { kind: candidates.manualCity || candidates.cachedFix ? 'needs_live_fix' : 'no_position' };
  }

  // Only a live fix can be this close: selectOrigin rejects the others.
  const distanceMeters = computeDistanceMeters(origin, target);
  if (distanceMeters <= ARRIVAL_RADIUS_M && origin.accuracy_m <= MAX_ARRIVAL_ACCURACY_M) {
    return { kind: 'at_target' };
  }

  const uncertaintyDegrees = computeUncertaintyDegrees(origin.accuracy_m, distanceMeters);
  if (uncertaintyDegrees > MAX_NEEDLE_UNCERTAINTY_DEGREES) {
    return { kind: 'too_close', distanceMeters, accuracyMeters: origin.accuracy_m };
  }
  return {
    kind: 'direction',
    source: origin.source,
    bearingDegrees: computeBearingDegrees(origin, target),
    distanceMeters,
    uncertaintyDegrees,
    canConfirmAlignment: uncertaintyDegrees <= MAX_CONFIRMABLE_UNCERTAINTY_DEGREES,
  };
}
