const MAX_FIX_AGE_MS = 30_000;
const MIN_STREAM_INTERVAL_MS = 1_000;
const MAX_LATENCY_JITTER_MS = 5_000;

interface FixTiming {
  timestampMs: number;
  receivedAtMs: number;
}

/** Satellite timestamps look old on a phone whose clock is ahead, but they still advance with that clock. */
function isAdvancingInRealTime(previous: FixTiming, current: FixTiming): boolean {
  const timestampIntervalMs = current.timestampMs - previous.timestampMs;
  const arrivalIntervalMs = current.receivedAtMs - previous.receivedAtMs;
  return (
    Math.min(timestampIntervalMs, arrivalIntervalMs) >= MIN_STREAM_INTERVAL_MS &&
    Math.abs(timestampIntervalMs - arrivalIntervalMs) <= MAX_LATENCY_JITTER_MS
  );
}

/** Returns a predicate for one watch. It rejects the last known position with which a watch can begin. */
export function createFreshnessFilter(): (timing: FixTiming) => boolean {
  let previous: FixTiming | null = null;
  return (current) => {
    const isFresh =
      current.receivedAtMs - current.timestampMs <= MAX_FIX_AGE_MS ||
      (previous !== null && isAdvancingInRealTime(previous, current));
    previous = current;
    return isFresh;
  };
}
