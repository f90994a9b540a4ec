import { expect, test } from './support/fixtures';
import { chooseCity, listNotifications, requestReminder } from './support/flows';
import { AT_KAABA, IN_LONDON } from './support/launchPresets';
import { computeClockOffset, type LaunchOptions, type PhoneDriver } from './support/PhoneDriver';

const IOS_NOTIFICATION_LIMIT = 64;

const WITH_MAGHRIB_REMINDER = {
  ...AT_KAABA,
  notificationPermission: 'granted',
  settings: { reminder_prayers: ['maghrib'] },
} satisfies LaunchOptions;

async function launchOnReminders(phone: PhoneDriver, options: LaunchOptions) {
  await phone.launch(options);
  await phone.openTab('prayer');
  await phone.tapButton('Prayer reminders');
}

function expectFirstNotification(phone: PhoneDriver, expected: Record<string, unknown>) {
  return expect.poll(async () => (await listNotifications(phone))[0]).toMatchObject(expected);
}

test('reminders are off until a switch is turned on and permission is granted', async ({ phone }) => {
  await launchOnReminders(phone, AT_KAABA);
  await expect(phone.page.getByRole('switch', { checked: false })).toHaveCount(5);
  await requestReminder(phone, 'Maghrib');

  await expect(phone.page.getByRole('switch', { name: 'Maghrib' })).toBeChecked();
  await expectFirstNotification(phone, { title: 'It’s time for Maghrib', time: '2027-01-15T15:00:00.000Z' });
});

test('a denial is explained and leaves the switch off', async ({ phone }) => {
  await launchOnReminders(phone, { ...AT_KAABA, notificationAnswer: 'denied' });
  await requestReminder(phone, 'Maghrib');

  await expect(phone.getText('Notifications are off')).toBeVisible();
  await expect(phone.page.getByRole('switch', { name: 'Maghrib' })).not.toBeChecked();
  expect(await listNotifications(phone)).toEqual([]);
});

test('a lead time moves the reminders earlier', async ({ phone }) => {
  await launchOnReminders(phone, WITH_MAGHRIB_REMINDER);
  await phone.tapButton('When to remind');
  await phone.chooseOption('10 minutes before');

  await expectFirstNotification(phone, { title: 'Maghrib in 10 minutes', time: '2027-01-15T14:50:00.000Z' });
});

test('turning the last switch off cancels the schedule', async ({ phone }) => {
  await launchOnReminders(phone, WITH_MAGHRIB_REMINDER);
  await expectFirstNotification(phone, { title: 'It’s time for Maghrib' });
  await phone.page.getByRole('switch', { name: 'Maghrib' }).click();

  await expect.poll(() => listNotifications(phone)).toEqual([]);
});

test("five prayers fit within iOS's limit and end with an expiry notice", async ({ phone }) => {
  await phone.launch({
    ...WITH_MAGHRIB_REMINDER,
    settings: { reminder_prayers: ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] },
  });
  await expectFirstNotification(phone, { title: 'It’s time for Asr' });
  const notifications = await listNotifications(phone);

  expect(notifications.length).toBeLessThanOrEqual(IOS_NOTIFICATION_LIMIT);
  expect(notifications.at(-1)!.title).toBe('Your prayer reminders are about to end');
});

test('changing the city leaves no reminder for the old one', async ({ phone }) => {
  await phone.launch(WITH_MAGHRIB_REMINDER);
  await expectFirstNotification(phone, { body: '6:00 pm · Makkah' });
  await phone.openTab('prayer');
  await phone.tapButton('Location: Makkah');
  await chooseCity(phone, 'London');

  await expectFirstNotification(phone, { body: expect.stringContaining('London') });
  expect(JSON.stringify(await listNotifications(phone))).not.toContain('Makkah');
});

test('a later launch schedules from its own day', async ({ phone }) => {
  await phone.launch(WITH_MAGHRIB_REMINDER);
  await phone.updateDevice({ clockOffsetMs: computeClockOffset('2027-02-08T10:00:00+03:00') });
  await phone.relaunch();

  await expectFirstNotification(phone, { time: '2027-02-08T15:15:00.000Z' });
});

test('changing the method reschedules the reminders', async ({ phone }) => {
  await phone.launch({ ...WITH_MAGHRIB_REMINDER, settings: { reminder_prayers: ['isha'] } });
  await expectFirstNotification(phone, { body: '7:30 pm · Makkah' });
  await phone.openTab('prayer');
  await phone.tapButton('Calculation method');
  await phone.chooseOption('Muslim World League');

  await expectFirstNotification(phone, { body: expect.stringMatching(/^7:1\d pm/) });
});

test('changing the language reschedules the reminders', async ({ phone }) => {
  await phone.launch(WITH_MAGHRIB_REMINDER);
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Language');
  await phone.chooseOption('العربية');
  await phone.tapButton('Change and restart');
  await expect(phone.getHeading('السيرة')).toBeVisible();

  await expectFirstNotification(phone, { title: 'حان وقت المغرب' });
});

test('losing the location tells the user that reminders have stopped', async ({ phone }) => {
  await phone.launch(WITH_MAGHRIB_REMINDER);
  await expectFirstNotification(phone, { title: 'It’s time for Maghrib' });
  await phone.updateInBackground({ locationPermission: 'denied' });

  await expect(phone.page.getByRole('status')).toContainText('Your reminders have stopped');
});

test('a reminder says when its time is estimated', async ({ phone }) => {
  await phone.launch({
    ...WITH_MAGHRIB_REMINDER,
    ...IN_LONDON,
    now: '2027-06-21T12:00:00Z',
    settings: { reminder_prayers: ['fajr'] },
  });

  await expectFirstNotification(phone, { body: expect.stringContaining('Estimated') });
});
