import { getDayOfWeek, parseDate } from '@internationalized/date';

// Every `date` here is a Gregorian 'YYYY-MM-DD' string, which belongs to no time zone.

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 (Sunday) to 6 (Saturday). */
  weekday: number;
}

export function addDays(date: string, days: number): string {
  return parseDate(date).add({ days }).toString();
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: string, months: number): string {
  return parseDate(date).add({ months }).toString();
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return parseDate(toDate).compare(parseDate(fromDate));
}

export function getDateParts(date: string): DateParts {
  const parsedDate = parseDate(date);
  const { year, month, day } = parsedDate;
  // With an explicit first day of the week, the library ignores the locale and does not call Intl.
  return { year, month, day, weekday: getDayOfWeek(parsedDate, 'en', 'sun') };
}

/** Returns every date of the month that contains `date`, in order. */
export function listMonthDates(date: string): string[] {
  const parsedDate = parseDate(date);
  const dayCount = parsedDate.calendar.getDaysInMonth(parsedDate);
  return Array.from({ length: dayCount }, (_, index) => parsedDate.set({ day: index + 1 }).toString());
}
