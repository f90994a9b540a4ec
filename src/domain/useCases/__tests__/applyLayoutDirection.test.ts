import { createMemoryStorage } from '../../../../dev/fakes/fakeStorage';
import { applyLayoutDirection } from '../applyLayoutDirection';

function createLayoutDirection(isRightToLeft) {
  return { isRightToLeft, reloadWithDirection: jest.fn() };
}

test.each([
  ['ar', true],
  ['en', false],
])('does not reload in %s when the direction matches', async (language, isRightToLeft) => {
  const layoutDirection = createLayoutDirection(isRightToLeft);
  expect(await applyLayoutDirection(language, layoutDirection, createMemoryStorage())).toBe(false);
  expect(layoutDirection.reloadWithDirection).not.toHaveBeenCalled();
});

test.each([
  ['ar', true],
  ['en', false],
])('reloads in %s when the direction differs', async (language, isRightToLeft) => {
  const layoutDirection = createLayoutDirection(!isRightToLeft);
  expect(await applyLayoutDirection(language, layoutDirection, createMemoryStorage())).toBe(true);
  expect(layoutDirection.reloadWithDirection).toHaveBeenCalledWith(isRightToLeft);
});

test('does not loop when a reload leaves the direction wrong, and tries again at the next launch', async () => {
  const storage = createMemoryStorage();
  const launchApp = () => applyLayoutDirection('ar', createLayoutDirection(false), storage);
  expect([await launchApp(), await launchApp(), await launchApp()]).toEqual([true, false, true]);
});

test('reloads for a later mismatch after a successful reload', async () => {
  const storage = createMemoryStorage();
  const launchApp = (isRightToLeft) =>
    applyLayoutDirection('ar', createLayoutDirection(isRightToLeft), storage);
  expect([await launchApp(false), await launchApp(true), await launchApp(false)]).toEqual([
    true,
    false,
    true,
  ]);
});
