import * as fc from 'fast-check';

import { addDays, addMonths, countDaysBetween, getDateParts, listMonthDates } from '../calendarDate';

test('adds days across the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test('clamps the day when the resulting month is shorter', () => {
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test('numbers months from 1 and weekdays from Sunday as 0', () => {
  expect(getDateParts('2027-01-10')).toEqual({ year: 2027, month: 1, day: 10, weekday: 0 });
});

test('lists the 29 dates of a leap February', () => {
  const dates = listMonthDates('2028-02-14');
  expect([dates.length, dates[0], dates[28]]).toEqual([29, '2028-02-01', '2028-02-29']);
});

test.each(['2027-02-30', '10/01/2027', ''])('rejects the invalid date "%s"', (date) => {
  expect(() => addDays(date, 1)).toThrow();
});

test('counts as many days as were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (days) => {
      expect(countDaysBetween('2027-01-10', addDays('2027-01-10', days))).toBe(days);
    }),
    { seed: 1 },
  );
});
