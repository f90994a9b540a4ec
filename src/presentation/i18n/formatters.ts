import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { convertDistance, type DisplayDistance } from '../../core/format/distance';
import { padTwoDigits, splitDuration } from '../../core/format/duration';
import { formatNumber, joinPhrases, localizeDigits, selectText } from '../../core/format/localizedText';
import type { Settings } from '../../core/settings/settings';
import type { Language } from '../../core/text/language';
import { convertToHijri } from '../../core/time/hijriDate';
import { getClockTimeInZone } from '../../core/time/timeZone';

type HijriMonth = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

const MIN_WHOLE_DISTANCE = 100;

const DATE_PATTERNS = {
  full: { en: 'EEEE, d MMMM yyyy', ar: 'EEEE d MMMM yyyy' },
  date: { en: 'd MMMM yyyy', ar: 'd MMMM yyyy' },
  month: { en: 'MMMM yyyy', ar: 'MMMM yyyy' },
  weekday: { en: 'EEE', ar: 'EEE' },
};

/** The translator and every formatter, bound to the user's settings. */
export interface Localization {
  t: TFunction;
  language: Language;
  selectText(english: string, arabic: string | undefined): string;
  joinPhrases(...phrases: (string | null | undefined | false)[]): string;
  formatNumber(value: number): string;
  formatDistance(meters: number): string;
  /** Like `formatDistance`, but without a decimal from 100 km or 100 mi. */
  formatLongDistance(meters: number): string;
  /** `date` is 'YYYY-MM-DD', or an ISO instant to show in the phone's zone. */
  formatDate(date: string, pattern: keyof typeof DATE_PATTERNS): string;
  formatHijriDate(date: string, pattern: 'date' | 'month'): string;
  /** Hours and minutes without am or pm. */
  formatClockDigits(instant: Date, timeZone: string): string;
  formatTime(instant: Date, timeZone: string): string;
  /** Hours and minutes in words. */
  formatDuration(milliseconds: number): string;
}

export type FormatSettings = Pick<Settings, 'language' | 'unit' | 'clock24' | 'hijri_offset'>;

export function createLocalization(t: TFunction, settings: FormatSettings): Localization {
  const { language, unit, clock24, hijri_offset } = settings;

  function formatDisplayDistance(distance: DisplayDistance): string {
    return t(`units.${distance.unit}`, {
      value: formatNumber(distance.value, language, distance.fractionDigits),
    });
  }

  function formatClockDigits(instant: Date, timeZone: string): string {
    const { hour, minute } = getClockTimeInZone(instant, timeZone);
    return localizeDigits(
      `${clock24 ? padTwoDigits(hour) : hour % 12 || 12}:${padTwoDigits(minute)}`,
      language,
    );
  }

  return {
    t,
    language,
    selectText: (english, arabic) => selectText(language, english, arabic),
    joinPhrases: (...phrases) => joinPhrases(phrases, language),
    formatNumber: (value) => formatNumber(value, language),
    formatClockDigits,

    formatDistance: (meters) => formatDisplayDistance(convertDistance(meters, unit)),

    formatLongDistance(meters) {
      const distance = convertDistance(meters, unit);
      return formatDisplayDistance(
        distance.value >= MIN_WHOLE_DISTANCE ? { ...distance, fractionDigits: 0 } : distance,
      );
    },

    formatDate(date, pattern) {
      const locale = language === 'ar' ? ar : enGB;
      return localizeDigits(format(parseISO(date), DATE_PATTERNS[pattern][language], { locale }), language);
    },

    formatHijriDate(date, pattern) {
      const { year, month, day } = convertToHijri(date, hijri_offset);
      const monthAndYear = `${t(`hijriMonths.${month as HijriMonth}`)} ${year}`;
      return localizeDigits(pattern === 'month' ? monthAndYear : `${day} ${monthAndYear}`, language);
    },

    formatTime(instant, timeZone) {
      const time = formatClockDigits(instant, timeZone);
      if (clock24) return time;
      return t(getClockTimeInZone(instant, timeZone).hour < 12 ? 'units.am' : 'units.pm', { time });
    },

    formatDuration(milliseconds) {
      const { hours, minutes } = splitDuration(milliseconds);
      const hourText = t('units.hours', { count: hours });
      const minuteText = t('units.minutes', { count: minutes });
      if (hours === 0) return minuteText;
      return minutes === 0 ? hourText : t('units.hoursAndMinutes', { hours: hourText, minutes: minuteText });
    },
  };
}
