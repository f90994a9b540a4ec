export interface Duration {
  hours: number;
  minutes: number;
  seconds: number;
}

export interface Age {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** Rounds up, so that a countdown reads zero only once its time has come. */
export function splitDuration(milliseconds: number): Duration {
  const totalSeconds = Math.max(0, Math.ceil(milliseconds / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Expresses an age in its largest whole unit. */
export function computeAge(milliseconds: number): Age {
  const { hours, minutes } = splitDuration(milliseconds);
  if (hours >= 24) return { unit: 'days', count: Math.floor(hours / 24) };
  return hours >= 1 ? { unit: 'hours', count: hours } : { unit: 'minutes', count: minutes };
}
