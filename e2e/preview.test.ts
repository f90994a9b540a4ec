import { expect, test } from './support/fixtures';
import { FIRST_EVENT } from './support/shippedRecords';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(({ phone }) => phone.install());

test('the control panel on a wide window sets the permission and position', async ({ page }) => {
  const app = page.getByTitle('Phone').contentFrame();
  await page.getByRole('combobox', { name: 'Permission' }).selectOption('granted');
  await page.getByRole('combobox', { name: 'Position' }).selectOption('london');
  await app.getByRole('tab', { name: 'Qibla' }).click();

  await expect(app.getByText('119°', { exact: true })).toBeVisible();
});

test('the control panel publishes newer content for the next launch', async ({ page }) => {
  const app = page.getByTitle('Phone').contentFrame();
  const contentField = page.getByRole('combobox', { name: 'Content, at the next launch' });
  await contentField.selectOption('newer');
  await expect(contentField).toHaveValue('newer');
  await page.getByRole('button', { name: 'Relaunch' }).click();

  await expect(app.getByText(`${FIRST_EVENT.title_en} (updated)`).first()).toBeVisible();
});
