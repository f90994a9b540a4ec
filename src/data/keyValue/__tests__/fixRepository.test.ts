import { LIVE_FIX } from '../../../core/location/__tests__/fixtures';
import { createTestDevice } from '../../__tests__/testDevice';

test('returns the last fix after a relaunch, without its source', async () => {
  const { fix, openRepositories } = await createTestDevice();
  await fix.saveFix(LIVE_FIX);
  expect(await openRepositories().fix.getFix()).toEqual({ ...LIVE_FIX, source: undefined });
});

test("does not carry the previous fix's confirmation over to a new fix", async () => {
  const { fix } = await createTestDevice();
  await fix.saveFix({ ...LIVE_FIX, confirmation: { confirmed_at: 1, phone_tz: 'Asia/Riyadh' } });
  await fix.saveFix(LIVE_FIX);
  expect(await fix.getFix()).not.toHaveProperty('confirmation');
});

test('deletes a fix whose save is still pending', async () => {
  const { fix } = await createTestDevice();
  await Promise.all([fix.saveFix(LIVE_FIX), fix.deleteFix()]);
  expect(await fix.getFix()).toBeNull();
});

test.each([{ lat: 91 }, { tz: 'Asia/Nowhere' }])('ignores a stored fix with %j', async (overrides) => {
  const { fix, keyValueStorage } = await createTestDevice();
  await keyValueStorage.setItem('last_fix', JSON.stringify({ ...LIVE_FIX, ...overrides }));
  expect(await fix.getFix()).toBeNull();
});
