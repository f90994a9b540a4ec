export const DISTANCE_UNITS = ['km', 'mi'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export interface DisplayDistance {
  value: number;
  fractionDigits: number;
  unit: DistanceUnit | 'm' | 'ft';
}

const MILES_PER_KM = 0.621371;
const FEET_PER_MILE = 5280;

export function convertDistance(meters: number, unit: DistanceUnit): DisplayDistance {
  const kilometers = meters / 1000;
  if (unit === 'km') {
    return Math.round(meters) < 1000
      ? { value: Math.round(meters), fractionDigits: 0, unit: 'm' }
      : { value: kilometers, fractionDigits: 1, unit };
  }
  const miles = kilometers * MILES_PER_KM;
  return miles < 0.1
    ? { value: Math.round(miles * FEET_PER_MILE), fractionDigits: 0, unit: 'ft' }
    : { value: miles, fractionDigits: 1, unit };
}
