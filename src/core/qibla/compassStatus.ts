const FIRST_SAMPLE_TIMEOUT_MS = 3000;
const LOW_ACCURACY_DELAY_MS = 1000;

export type CompassStatus = 'starting' | 'unavailable' | 'calibrating' | 'accurate';

interface CompassHistory {
  startedAtMs: number;
  hasSample: boolean;
  hasAccurateSample: boolean;
  /** When the current run of low-accuracy samples began; null while accuracy is good. */
  lowAccuracySinceMs: number | null;
}

/** Only the absence of a first sample means no compass: later silence is a stationary phone. */
export function getCompassStatus(
  { startedAtMs, hasSample, hasAccurateSample, lowAccuracySinceMs }: CompassHistory,
  nowMs: number,
): CompassStatus {
  if (!hasSample) return nowMs - startedAtMs >= FIRST_SAMPLE_TIMEOUT_MS ? 'unavailable' : 'starting';
  const isAccuracyLow = lowAccuracySinceMs !== null && nowMs - lowAccuracySinceMs > LOW_ACCURACY_DELAY_MS;
  if (isAccuracyLow) return 'calibrating';
  return hasAccurateSample ? 'accurate' : 'starting';
}
