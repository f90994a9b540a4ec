import { TEST_CONTENT } from '../../../dev/fakes/testContent';
import { LIVE_FIX } from '../../core/location/__tests__/fixtures';
import { parseSettings } from '../../core/settings/settings';
import { applyPayload, createNoteSubject, createTestDevice, FEEDBACK_INPUT } from './testDevice';

const NO_USER_DATA = { favourites: [], notes: [], drafts: [], settings: parseSettings({}, 'en'), fix: null };

async function readUserData({ favourites, notes, feedback, settings, fix }) {
  return {
    favourites: await favourites.listFavourites(),
    notes: await notes.listNotes(),
    drafts: await feedback.listDrafts(),
    settings: await settings.getSettings(),
    fix: await fix.getFix(),
  };
}

async function createUsedDevice() {
  const device = await createTestDevice();
  await applyPayload(device.content, TEST_CONTENT);
  await device.favourites.toggleFavourite({ target_type: 'event', target_id: 'first' });
  await device.notes.saveNote(createNoteSubject(TEST_CONTENT.events[0]), 'visit at dawn');
  await device.feedback.addDraft(FEEDBACK_INPUT);
  await device.settings.updateSettings(() => ({ unit: 'mi' }));
  await device.fix.saveFix(LIVE_FIX);
  return device;
}

test('has no user data at first launch', async () => {
  expect(await readUserData(await createTestDevice())).toEqual(NO_USER_DATA);
});

describe('deleteUserData', () => {
  test('deletes favourites, notes, drafts, settings and the cached fix', async () => {
    const device = await createUsedDevice();
    await device.deleteUserData();
    expect(await readUserData(device.openRepositories())).toEqual(NO_USER_DATA);
  });

  test('keeps the content', async () => {
    const device = await createUsedDevice();
    const snapshot = await device.content.getSnapshot();
    await device.deleteUserData();
    expect(await device.content.getSnapshot()).toEqual(snapshot);
  });

  test('deletes nothing when the database fails', async () => {
    const device = await createUsedDevice();
    const userData = await readUserData(device);
    await device.connection.executeScript(
      "CREATE TRIGGER fault BEFORE DELETE ON feedback_drafts BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
    );
    await expect(device.deleteUserData()).rejects.toThrow('disk I/O error');
    expect(await readUserData(device)).toEqual(userData);
  });
});
