import arabicStrings from '../src/presentation/i18n/ar.json';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';
import { FIRST_EVENT } from './support/shippedRecords';

async function getTabDirection({ page }: PhoneDriver) {
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  return firstTab!.x > lastTab!.x ? 'rtl' : 'ltr';
}

test('an Arabic phone gets Arabic, right to left, at first launch', async ({ phone }) => {
  await phone.launch({ languageCode: 'ar', isRightToLeft: false });

  await expect(phone.getButton(FIRST_EVENT.title_ar)).toBeVisible();
  expect(await getTabDirection(phone)).toBe('rtl');
});

test('switching to Arabic restarts the app right to left', async ({ phone }) => {
  await phone.launch();
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Language');
  await phone.chooseOption('العربية');
  await phone.tapButton('Change and restart');

  await expect(phone.getButton(FIRST_EVENT.title_ar)).toBeVisible();
  expect(await getTabDirection(phone)).toBe('rtl');
});

test('switching to English overrides an Arabic phone', async ({ phone }) => {
  await phone.launch({ languageCode: 'ar' });
  await phone.openMoreScreen(arabicStrings.settings.title);
  await phone.tapButton(arabicStrings.settings.language);
  await phone.chooseOption('English');
  await phone.tapButton(arabicStrings.settings.restart);

  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeVisible();
  expect(await getTabDirection(phone)).toBe('ltr');
});
