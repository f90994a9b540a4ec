import { parseSettings } from '../../../core/settings/settings';
import { createTestDevice } from '../../__tests__/testDevice';

const ARABIC_LOCALE = { getLanguageCode: () => 'ar' };

test('keeps a change after a relaunch', async () => {
  const { settings, openRepositories } = await createTestDevice();
  await settings.updateSettings(() => ({ unit: 'mi' }));
  expect((await openRepositories().settings.getSettings()).unit).toBe('mi');
});

test("follows the phone's language after a change to another setting", async () => {
  const { settings, openRepositories } = await createTestDevice();
  await settings.updateSettings(() => ({ unit: 'mi' }));
  expect((await openRepositories({ locale: ARABIC_LOCALE }).settings.getSettings()).language).toBe('ar');
});

test('builds concurrent updates on each other', async () => {
  const { settings } = await createTestDevice();
  const incrementOffset = () =>
    settings.updateSettings(({ hijri_offset }) => ({ hijri_offset: hijri_offset + 1 }));
  expect(await Promise.all([incrementOffset(), incrementOffset()])).toMatchObject([
    { hijri_offset: 1 },
    { hijri_offset: 2 },
  ]);
});

test('keeps stored fields and values that this build does not know', async () => {
  const { settings, keyValueStorage } = await createTestDevice();
  await keyValueStorage.setItem('settings', '{"method":"Tehran","reciter":"husary"}');
  await settings.updateSettings(() => ({ unit: 'mi' }));
  expect(JSON.parse(await keyValueStorage.getItem('settings'))).toEqual({
    method: 'Tehran',
    reciter: 'husary',
    unit: 'mi',
  });
});

test.each(['{"unit":', 'null', '7', '[]'])('reads the corrupt value %s as the defaults', async (json) => {
  const { settings, keyValueStorage } = await createTestDevice();
  await keyValueStorage.setItem('settings', json);
  expect(await settings.getSettings()).toEqual(parseSettings({}, 'en'));
});

test.each(['getItem', 'setItem'])('reports a failed %s and keeps the stored settings', async (method) => {
  const { settings, keyValueStorage } = await createTestDevice();
  await settings.updateSettings(() => ({ unit: 'mi' }));
  jest.spyOn(keyValueStorage, method).mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(settings.updateSettings(() => ({ clock24: true }))).rejects.toThrow('disk I/O error');
  expect(await settings.getSettings()).toMatchObject({ unit: 'mi', clock24: false });
});
