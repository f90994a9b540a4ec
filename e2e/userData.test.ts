import { expect, test } from './support/fixtures';
import { addFavourite, addNote } from './support/flows';
import { FIRST_EVENT, getMosque } from './support/shippedRecords';

test('a star and a note survive a relaunch', async ({ phone }) => {
  await phone.launch();
  await addFavourite(phone, FIRST_EVENT.title_en);
  await phone.tapButton(FIRST_EVENT.title_en);
  await addNote(phone, 'visit at dawn');
  await phone.relaunch();
  await phone.tapButton(FIRST_EVENT.title_en);

  await expect(phone.getText('visit at dawn')).toBeVisible();
  await expect(phone.getButton(`Remove from favourites: ${FIRST_EVENT.title_en}`)).toBeVisible();
});

test('a starred mosque is in Favourites', async ({ phone }) => {
  const mosque = getMosque('jinn-mosque');
  await phone.launch({ locationPermission: 'denied' });
  await phone.openMosque(mosque.id);
  await addFavourite(phone, mosque.name_en);
  await phone.openMoreScreen('Favourites');

  await expect(phone.getButton(mosque.name_en)).toBeVisible();
});

test('a storage failure at launch offers a retry and deletes nothing', async ({ phone }) => {
  await phone.launch();
  await addFavourite(phone, FIRST_EVENT.title_en);
  await phone.updateDevice({ isStorageFailing: true });
  await phone.page.reload();
  await expect(phone.getHeading('The app couldn’t open its data')).toBeVisible();

  await phone.updateDevice({ isStorageFailing: false });
  await phone.tapButton('Try again');
  await expect(phone.getButton(`Remove from favourites: ${FIRST_EVENT.title_en}`)).toBeVisible();
});

test.describe('in the note editor', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch();
    await phone.tapButton(FIRST_EVENT.title_en);
    await phone.tapButton('Add a note');
  });

  test('a failed save keeps the text for another attempt', async ({ phone }) => {
    await phone.getField('Your note').fill('visit at dawn');
    await phone.updateDevice({ isStorageFailing: true });
    await phone.tapButton('Save');
    await expect(phone.page.getByRole('alert')).toContainText('your text is still here');
    await expect(phone.getField('Your note')).toHaveValue('visit at dawn');

    await phone.updateDevice({ isStorageFailing: false });
    await phone.tapButton('Save');
    await expect(phone.getButton('visit at dawn')).toBeVisible();
  });

  test('leaving with unsaved text asks first, and "Keep writing" keeps it', async ({ phone }) => {
    await phone.getField('Your note').fill('visit at dawn');
    await phone.goBack();
    await phone.tapButton('Keep writing');

    await expect(phone.getDialog('Discard what you wrote?')).toBeHidden();
    await expect(phone.getField('Your note')).toHaveValue('visit at dawn');
  });

  test('"Discard" leaves without saving', async ({ phone }) => {
    await phone.getField('Your note').fill('visit at dawn');
    await phone.goBack();
    await phone.tapButton('Discard');

    await expect(phone.getButton('Add a note')).toBeVisible();
  });

  test('a blank note is refused', async ({ phone }) => {
    await phone.getField('Your note').fill('   ');
    await phone.tapButton('Save');

    await expect(phone.page.getByRole('alert')).toHaveText('Write something first.');
  });

  test('a note over 2000 characters is refused without being truncated', async ({ phone }) => {
    await phone.getField('Your note').fill('a'.repeat(2001));
    await phone.tapButton('Save');

    await expect(phone.page.getByRole('alert')).toHaveText('Too long by 1 character.');
    await expect(phone.getField('Your note')).toHaveValue('a'.repeat(2001));
  });
});

test('a note in My notes leads to its event', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });
  await phone.openEvent('first');
  await addNote(phone, 'visit at dawn');
  await phone.openMoreScreen('My notes');
  await phone.tapButton('The first event');
  await expect(phone.getField('Your note')).toBeVisible();
  await phone.tapButton('The first event');

  await expect(phone.getText('The story of first.')).toBeVisible();
});

test('an open editor follows a later save of its note', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });
  await phone.openEvent('first');
  await phone.tapButton('Add a note');
  await phone.tapButton('The first event');
  await addNote(phone, 'visit at dawn');
  await phone.goBack();

  await expect(phone.getField('Your note')).toHaveValue('visit at dawn');
});
