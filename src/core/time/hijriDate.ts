import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijja). */
  month: number;
  day: number;
}

const RAMADAN_MONTH = 9;
const UMM_AL_QURA_CALENDAR = new IslamicUmalquraCalendar();

/** Returns the Umm al-Qura date of a 'YYYY-MM-DD' `date`, plus `offsetDays`. */
export function convertToHijri(date: string, offsetDays = 0): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date).add({ days: offsetDays }), UMM_AL_QURA_CALENDAR);
  return { year, month, day };
}

export function isInRamadan(date: string, offsetDays = 0): boolean {
  return convertToHijri(date, offsetDays).month === RAMADAN_MONTH;
}
