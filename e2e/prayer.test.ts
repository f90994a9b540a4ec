import { POSITIONS } from '../dev/fakes/deviceSimulator';
import { expect, test } from './support/fixtures';
import { getPrayerRow, getPrayerRows } from './support/flows';
import { AT_KAABA, IN_CAIRO, IN_LONDON, LONDON_CITY } from './support/launchPresets';
import { computeClockOffset, type LaunchOptions, type PhoneDriver } from './support/PhoneDriver';

// Makkah's expected times are those of the official Umm al-Qura table.

async function launchOnPrayer(phone: PhoneDriver, options: LaunchOptions) {
  await phone.launch(options);
  await phone.openTab('prayer');
}

test('the arrows step through days, with a way back to today', async ({ phone }) => {
  await launchOnPrayer(phone, AT_KAABA);
  await phone.tapButton('Previous day');
  await expect(phone.getText('Thursday, 14 January 2027')).toBeVisible();
  await expect(getPrayerRow(phone, 'Maghrib')).toContainText('5:59 pm');
  await expect(phone.page.getByRole('timer')).toHaveCount(0);

  await phone.tapButton('Next day');
  await phone.tapButton('Next day');
  await expect(phone.getText('Saturday, 16 January 2027')).toBeVisible();

  await phone.tapButton('Back to today');
  await expect(phone.getText('Friday, 15 January 2027')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toBeVisible();
});

test('in Ramadan, Isha is two hours after Maghrib and the screen says why', async ({ phone }) => {
  await launchOnPrayer(phone, { ...AT_KAABA, now: '2027-02-08T10:00:00+03:00' });

  await expect(phone.getHeading('1 Ramadan 1448')).toBeVisible();
  await expect(getPrayerRow(phone, 'Maghrib')).toContainText('6:15 pm');
  await expect(getPrayerRow(phone, 'Isha')).toContainText('8:15 pm');
  await expect(phone.getText(phone.strings.prayer.ramadanIsha)).toBeVisible();
});

test("after Isha, the next prayer is tomorrow's Fajr", async ({ phone }) => {
  await launchOnPrayer(phone, { ...AT_KAABA, now: '2027-01-15T22:00:00+03:00' });

  await expect(phone.page.getByRole('timer', { name: 'Fajr in 7 hours' })).toBeVisible();
  await expect(phone.getText('tomorrow at 5:41 am')).toBeVisible();
});

test('after Fajr, the next prayer is Dhuhr and not sunrise', async ({ phone }) => {
  await launchOnPrayer(phone, { ...AT_KAABA, now: '2027-01-15T06:00:00+03:00' });

  await expect(getPrayerRow(phone, 'Next')).toContainText('Dhuhr');
});

test('a screen left open moves to the new day at midnight', async ({ phone }) => {
  await phone.page.clock.install();
  await launchOnPrayer(phone, { ...AT_KAABA, now: '2027-01-15T23:50:00+03:00' });
  await expect(phone.getText('Friday, 15 January 2027')).toBeVisible();
  await phone.page.clock.fastForward('10:00');

  await expect(phone.getText('Saturday, 16 January 2027')).toBeVisible();
});

test('the countdown follows the clock on return from the background', async ({ phone }) => {
  await launchOnPrayer(phone, AT_KAABA);
  await expect(phone.page.getByRole('timer', { name: 'Asr in' })).toBeVisible();
  await phone.updateInBackground({ clockOffsetMs: computeClockOffset('2027-01-15T17:31:00+03:00') });

  await expect(phone.page.getByRole('timer', { name: 'Maghrib in' })).toHaveText(/^0:2\d:\d\d$/);
});

test("a manual city in another zone uses that city's date and clock", async ({ phone }) => {
  await launchOnPrayer(phone, {
    now: '2027-01-16T01:00:00+03:00',
    settings: { manual_location: LONDON_CITY },
  });

  await expect(phone.getText('Friday, 15 January 2027')).toBeVisible();
  await expect(getPrayerRow(phone, 'Dhuhr')).toContainText('12:10 pm');
  await expect(phone.getText('London, which is 3 hours behind your phone')).toBeVisible();
});

test("a live fix says when the phone's clock differs from the city's", async ({ phone }) => {
  await launchOnPrayer(phone, { ...AT_KAABA, timeZone: 'Africa/Cairo' });

  await expect(getPrayerRow(phone, 'Dhuhr')).toContainText('11:30 am');
  await expect(phone.getText('your phone’s clock, which is 1 hour behind Makkah')).toBeVisible();
});

test("London's midsummer Fajr is labelled as estimated", async ({ phone }) => {
  await launchOnPrayer(phone, { ...IN_LONDON, now: '2027-06-21T10:00:00Z' });

  await expect(getPrayerRow(phone, 'Fajr')).toContainText('Estimated');
  await expect(getPrayerRow(phone, 'Dhuhr')).not.toContainText('Estimated');
  await expect(phone.getText('a seventh of the night')).toBeVisible();
});

test('the midnight sun gives six times, estimated at latitude 65°', async ({ phone }) => {
  await launchOnPrayer(phone, {
    locationPermission: 'granted',
    position: POSITIONS.tromso,
    timeZone: 'Europe/Oslo',
    now: '2027-06-21T10:00:00Z',
  });

  await expect(getPrayerRows(phone)).toHaveCount(6);
  await expect(phone.getText('latitude 65°')).toBeVisible();
});

test("the region's method applies only once it is accepted", async ({ phone }) => {
  await launchOnPrayer(phone, IN_CAIRO);
  await expect(phone.getButton('Calculation method: Umm al-Qura')).toBeVisible();
  await phone.tapButton('Switch to it');

  await expect(phone.getButton('Calculation method: Egyptian')).toBeVisible();
});

test('a declined regional method is not offered again', async ({ phone }) => {
  await launchOnPrayer(phone, IN_CAIRO);
  await phone.tapButton('Keep mine');
  await expect(phone.getButton('Keep mine')).toHaveCount(0);
  await phone.relaunch();
  await phone.openTab('prayer');

  await expect(phone.getButton('Calculation method: Umm al-Qura')).toBeVisible();
  await expect(phone.getButton('Keep mine')).toHaveCount(0);
});

test('the Hanafi rule and 24-hour time change the displayed Asr', async ({ phone }) => {
  await phone.launch(AT_KAABA);
  await phone.openMoreScreen('Settings');
  await phone.page.getByRole('switch', { name: '24-hour time' }).click();
  await phone.tapButton('Asr time');
  await phone.chooseOption('Hanafi');
  await phone.openTab('prayer');

  await expect(getPrayerRow(phone, 'Asr')).toHaveText(/16:2\d$/);
});

test('adjustments shift a prayer and the Hijri date, and show on Prayer', async ({ phone }) => {
  await phone.launch({ ...AT_KAABA, now: '2027-02-09T10:00:00+03:00' });
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Match your mosque');
  await phone.tapButton('Increase: Dhuhr');
  await phone.tapButton('Increase: Dhuhr');
  await phone.tapButton('Decrease: Hijri date');
  await phone.openTab('prayer');

  await expect(getPrayerRow(phone, 'Dhuhr')).toContainText('12:37 pm');
  await expect(phone.getHeading('1 Ramadan 1448')).toBeVisible();
  await expect(phone.getText('Dhuhr +2 min · Hijri date −1')).toBeVisible();
});

test('the timetable lists the month and scrolls to today', async ({ phone }) => {
  const rows = phone.page.getByRole('listitem', { name: 'Fajr' });
  await launchOnPrayer(phone, { ...AT_KAABA, now: '2027-01-28T10:00:00+03:00' });
  await phone.tapButton('Month timetable');
  await expect(rows).toHaveCount(31);
  await expect(phone.page.getByRole('listitem', { name: 'Today, Thursday, 28 January' })).toBeInViewport();

  await phone.tapButton('Next month');
  await expect(rows).toHaveCount(28);
  await expect(rows.nth(7)).toHaveAccessibleName(/8 February 2027.*Maghrib 6:15 pm, Isha 8:15 pm/);
});
