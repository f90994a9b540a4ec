import { expect } from './fixtures';
import type { PhoneDriver } from './PhoneDriver';

/** Starts and ends on Event detail. */
export async function addNote(phone: PhoneDriver, text: string) {
  await phone.tapButton('Add a note');
  await phone.getField('Your note').fill(text);
  await phone.tapButton('Save');
  await expect(phone.getButton('Edit note')).toBeVisible();
}

/** Returns once the favourite is stored. */
export async function addFavourite(phone: PhoneDriver, title: string) {
  await phone.tapButton(`Add to favourites: ${title}`);
  await expect(phone.getButton(`Remove from favourites: ${title}`)).toBeVisible();
}

/** Starts on Send feedback. */
export async function sendFeedback(phone: PhoneDriver, text: string) {
  await phone.getField('Your message').fill(text);
  await phone.tapButton(/^Send$/);
}

/** Starts on the open city sheet. */
export async function chooseCity(phone: PhoneDriver, name: string) {
  const sheet = phone.getDialog('Choose a city');
  await sheet.getByRole('searchbox').fill(name);
  await sheet.getByRole('button', { name }).first().click();
  await expect(sheet).toBeHidden();
}

/** Starts on Prayer reminders, before notifications are allowed. */
export async function requestReminder(phone: PhoneDriver, prayer: string) {
  await phone.page.getByRole('switch', { name: prayer }).click();
  await phone.tapButton('Continue');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function listNotifications(phone: PhoneDriver) {
  return (await phone.getDeviceState()).scheduledNotifications;
}

export async function listOpenedUrls(phone: PhoneDriver) {
  return (await phone.getDeviceState()).openedUrls;
}

export function getPrayerRows({ page }: PhoneDriver) {
  return page.getByRole('list', { name: 'Prayer times' }).getByRole('listitem');
}

export function getPrayerRow(phone: PhoneDriver, prayer: string) {
  return getPrayerRows(phone).filter({ hasText: prayer });
}

/** Compares the test content's mosque rows from top to bottom. A virtualized list's DOM order differs. */
export function expectMosqueRows(phone: PhoneDriver, expectedPatterns: RegExp[]) {
  const listRowTexts = () =>
    phone
      .getButton(/Ajyad/)
      .evaluateAll((rows) =>
        rows
          .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
          .map((row) => row.textContent),
      );
  return expect.poll(listRowTexts).toEqual(expectedPatterns.map((pattern) => expect.stringMatching(pattern)));
}
