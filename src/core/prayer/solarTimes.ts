import { CalculationMethod as AdhanMethod, Coordinates, Madhab, PrayerTimes, Rounding } from 'adhan';
import type { CalculationParameters } from 'adhan';

import type { Coordinates as GeoCoordinates } from '../geo/coordinates';
import { getDateParts } from '../time/calendarDate';
import type { CalculationMethod, PrayerOptions, TimeName } from './prayerTypes';

/** Epoch milliseconds. NaN marks a time at whose altitude the sun does not pass that day. */
export type DayTimes = Record<TimeName, number>;

const PARAMETER_FACTORIES: Record<CalculationMethod, () => CalculationParameters> = {
  UmmAlQura: AdhanMethod.UmmAlQura,
  MWL: AdhanMethod.MuslimWorldLeague,
  ISNA: AdhanMethod.NorthAmerica,
  Egyptian: AdhanMethod.Egyptian,
  Karachi: AdhanMethod.Karachi,
};

function createParameters(options: PrayerOptions): CalculationParameters {
  const parameters = PARAMETER_FACTORIES[options.method]();
  parameters.madhab = options.asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.rounding = Rounding.None;
  // Each of adhan's high-latitude rules also overrides times that are defined. NaN disables them.
  parameters.nightPortions = () => ({ fajr: NaN, isha: NaN });
  return parameters;
}

/** Returns adhan's unrounded times for `solarDate`, the date by mean solar time at `coordinates`. */
export function computeSolarTimes(
  coordinates: GeoCoordinates,
  solarDate: string,
  options: PrayerOptions,
): DayTimes {
  const { year, month, day } = getDateParts(solarDate);
  // adhan reads the Date's local fields, and no daylight saving change skips noon.
  const localNoon = new Date(year, month - 1, day, 12);
  const times = new PrayerTimes(
    new Coordinates(coordinates.lat, coordinates.lng),
    localNoon,
    createParameters(options),
  );
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime(),
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
  };
}
