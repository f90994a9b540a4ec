import { POSITIONS } from '../../dev/fakes/deviceSimulator';
import { KAABA_COORDINATES } from '../../src/core/geo/coordinates';
import type { LaunchOptions } from './PhoneDriver';

export const IN_MAKKAH = {
  locationPermission: 'granted',
  position: POSITIONS.makkah,
} satisfies LaunchOptions;

export const AT_KAABA = {
  locationPermission: 'granted',
  position: { ...KAABA_COORDINATES, accuracy_m: 10 },
} satisfies LaunchOptions;

export const IN_LONDON = {
  locationPermission: 'granted',
  position: POSITIONS.london,
  timeZone: 'Europe/London',
} satisfies LaunchOptions;

export const IN_CAIRO = {
  locationPermission: 'granted',
  position: POSITIONS.cairo,
  timeZone: 'Africa/Cairo',
} satisfies LaunchOptions;

export const LONDON_CITY = { name: 'London', lat: 51.5074, lng: -0.1278, tz: 'Europe/London' };
