import { convertToHijri, isInRamadan } from '../hijriDate';

// Month starts of the Umm al-Qura calendar, published by KACST.
test.each([
  ['2027-02-08', 1448, 9],
  ['2027-03-09', 1448, 10],
  ['2027-06-06', 1449, 1],
  ['2028-01-28', 1449, 9],
  ['2031-12-16', 1453, 9],
  ['2032-01-14', 1453, 10],
])('converts %s to the first day of %i-%i', (date, year, month) => {
  expect(convertToHijri(date)).toEqual({ year, month, day: 1 });
});

test('carries a negative offset into the previous month', () => {
  expect(convertToHijri('2027-02-08', -1)).toEqual({ year: 1448, month: 8, day: 30 });
});

test('ends Ramadan on the day before Eid', () => {
  expect([isInRamadan('2027-03-08'), isInRamadan('2027-03-09')]).toEqual([true, false]);
});
