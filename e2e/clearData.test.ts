import { expect, test } from './support/fixtures';
import { addFavourite, addNote, listNotifications, sendFeedback } from './support/flows';
import { IN_MAKKAH, LONDON_CITY } from './support/launchPresets';
import type { PhoneDriver } from './support/PhoneDriver';
import { FIRST_EVENT } from './support/shippedRecords';

async function clearData(phone: PhoneDriver) {
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Clear my data');
  await phone.tapButton('Clear everything');
  await expect(phone.getText('Your data has been cleared')).toBeVisible();
}

test('cancelling the confirmation deletes nothing', async ({ phone }) => {
  await phone.launch();
  await addFavourite(phone, FIRST_EVENT.title_en);
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Clear my data');
  await phone.tapButton('Cancel');
  await phone.relaunch();

  await expect(phone.getButton(`Remove from favourites: ${FIRST_EVENT.title_en}`)).toBeVisible();
});

test('favourites, notes and messages are deleted', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await addFavourite(phone, FIRST_EVENT.title_en);
  await phone.tapButton(FIRST_EVENT.title_en);
  await addNote(phone, 'visit at dawn');
  await phone.tapButton('Suggest a correction');
  await sendFeedback(phone, 'Please check the date.');
  await expect(phone.getText(/^Queued$/)).toBeVisible();
  await clearData(phone);
  await phone.relaunch();
  await phone.openTab('more');

  const { favouritesHint, notesHint, feedbackHint } = phone.strings.more;
  await expect(phone.getButton('Favourites')).toContainText(favouritesHint);
  await expect(phone.getButton('My notes')).toContainText(notesHint);
  await expect(phone.getButton('Send feedback')).toContainText(feedbackHint);
});

test('settings return to their defaults', async ({ phone }) => {
  await phone.launch({
    settings: { method: 'MWL', unit: 'mi', clock24: true, hijri_offset: 1, manual_location: LONDON_CITY },
  });
  await clearData(phone);

  await expect(phone.getButton('Calculation method')).toContainText('Umm al-Qura');
  await expect(phone.getButton('Location')).toContainText('Your phone’s location');
  await expect(phone.getButton('Match your mosque')).toContainText('No adjustments');
  await expect(phone.page.getByRole('radio', { name: 'km' })).toBeChecked();
  await expect(phone.page.getByRole('switch', { name: '24-hour time' })).not.toBeChecked();
});

test('the reading position and text size are reset', async ({ phone }) => {
  await phone.launch({ settings: { last_read_event_id: 'first-revelation', reading_size_percent: 140 } });
  await expect(phone.getButton('Continue reading')).toBeVisible();
  await clearData(phone);
  await phone.openTab('biography');
  await phone.tapButton('Start reading');
  await phone.tapButton('Text size');

  await expect(phone.getText('100%')).toBeVisible();
});

test('reminders are cancelled', async ({ phone }) => {
  await phone.launch({
    ...IN_MAKKAH,
    notificationPermission: 'granted',
    settings: { reminder_prayers: ['fajr'] },
  });
  await expect.poll(() => listNotifications(phone)).not.toEqual([]);
  await clearData(phone);

  await expect(phone.getButton('Prayer reminders')).toContainText('Off');
  expect(await listNotifications(phone)).toEqual([]);
});

test('the cached fix is deleted', async ({ phone }) => {
  await phone.launch(IN_MAKKAH);
  await expect(phone.getHeading('Near you')).toBeVisible();
  await phone.updateInBackground({ position: null });
  await expect(phone.getHeading('Near your last location')).toBeVisible();
  await clearData(phone);
  await phone.relaunch();
  await phone.openTab('mosques');

  await expect(phone.getText('In alphabetical order')).toBeVisible();
});
