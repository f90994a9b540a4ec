import { expect, test } from './support/fixtures';

const LIGHT_THEME_TEXT = 'rgb(29, 33, 30)';
const DARK_THEME_TEXT = 'rgb(245, 245, 245)';

test.use({ colorScheme: 'dark' });

test('the theme follows the phone by default', async ({ phone }) => {
  await phone.launch();

  await expect(phone.getHeading('Biography')).toHaveCSS('color', DARK_THEME_TEXT);
});

test("a chosen theme overrides the phone's after a relaunch", async ({ phone }) => {
  await phone.launch();
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Appearance');
  await phone.chooseOption('Light. Easier');
  await expect(phone.getButton('Appearance Light')).toBeVisible();
  await phone.relaunch();

  await expect(phone.getHeading('Biography')).toHaveCSS('color', LIGHT_THEME_TEXT);
});
