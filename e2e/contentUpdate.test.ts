import { expect, SHIPPED_CONTENT, test } from './support/fixtures';
import { addFavourite, addNote } from './support/flows';
import { FIRST_EVENT, LAST_EVENT } from './support/shippedRecords';

// The 'newer' content renames the first event and deletes the last.
const UPDATED_TITLE = `${FIRST_EVENT.title_en} (updated)`;

test.describe('newer content that arrives on reconnect', () => {
  test.beforeEach(async ({ phone, server }) => {
    await server.setFaults({ content: 'newer' });
    await phone.launch({ isOnline: false });
  });

  test('reaches an open event', async ({ phone }) => {
    await phone.tapButton(FIRST_EVENT.title_en);
    await expect(phone.getHeading(FIRST_EVENT.title_en)).toBeVisible();
    await phone.updateDevice({ isOnline: true });

    await expect(phone.getHeading(UPDATED_TITLE)).toBeVisible();
  });

  test('reaches an open search', async ({ phone }) => {
    await phone.searchContent('(updated)');
    await expect(phone.getHeading('No matches')).toBeVisible();
    await phone.updateDevice({ isOnline: true });

    await expect(phone.getButton(UPDATED_TITLE)).toBeVisible();
  });

  test('survives an offline relaunch', async ({ phone }) => {
    await phone.updateDevice({ isOnline: true });
    await expect(phone.getButton(UPDATED_TITLE)).toBeVisible();
    await phone.updateDevice({ isOnline: false });
    await phone.relaunch();
    await phone.openMoreScreen('About');

    await expect(phone.getText(`Content version ${SHIPPED_CONTENT.version + 1}`)).toBeVisible();
  });

  test("replaces a deleted event's screen with a message, and removes its favourite", async ({ phone }) => {
    await phone.openEvent(LAST_EVENT.id);
    await addFavourite(phone, LAST_EVENT.title_en);
    await phone.updateDevice({ isOnline: true });
    await expect(phone.getHeading('This event isn’t in the guide')).toBeVisible();

    await phone.openMoreScreen('Favourites');
    await expect(phone.getHeading('No favourites yet')).toBeVisible();
  });

  test('orphans the note of a deleted event, which can be read and deleted', async ({ phone }) => {
    await phone.openEvent(LAST_EVENT.id);
    await addNote(phone, 'visit at dawn');
    await phone.updateDevice({ isOnline: true });
    await phone.openMoreScreen('My notes');
    await expect(phone.getHeading('Orphaned notes')).toBeVisible();

    await phone.tapButton(LAST_EVENT.title_en);
    await expect(phone.getField('Your note')).toHaveValue('visit at dawn');
    await phone.tapButton('Delete note');
    await phone.tapButton(/^Delete$/);
    await expect(phone.getHeading('Your notes will appear here')).toBeVisible();
  });

  test('keeps a note that is being typed on a deleted event', async ({ phone }) => {
    await phone.openEvent(LAST_EVENT.id);
    await phone.tapButton('Add a note');
    await phone.getField('Your note').fill('visit at dawn');
    await phone.updateDevice({ isOnline: true });
    await expect(phone.getText(phone.strings.notes.orphanedMessage)).toBeVisible();

    await phone.tapButton('Save');
    await expect(phone.getHeading('This event isn’t in the guide')).toBeVisible();
    await phone.openMoreScreen('My notes');
    await expect(phone.getButton(/visit at dawn/)).toBeVisible();
  });
});

test('a server that never responds does not block the first screen', async ({ phone, server }) => {
  await server.setFaults({ response: 'timeout' });
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);

  await expect(phone.getHeading(FIRST_EVENT.title_en)).toBeVisible();
});

test('a failed check shows no error and is repeated at the next launch', async ({ phone, server }) => {
  await server.setFaults({ content: 'newer', response: '500' });
  const versionResponse = phone.page.waitForResponse('**/content/version');
  await phone.launch();
  await versionResponse;
  await expect(phone.getButton(`${FIRST_EVENT.title_en},`)).toBeVisible();
  await expect(phone.page.getByRole('status').or(phone.page.getByRole('alert'))).toHaveCount(0);

  await server.setFaults({ response: 'none' });
  await phone.relaunch();
  await expect(phone.getButton(UPDATED_TITLE)).toBeVisible();
});
