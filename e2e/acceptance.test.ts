import { expect, test } from './support/fixtures';

test('1. a fresh install has no favourites', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('more');
  await phone.tapButton('Favourites');

  await expect(phone.getText('Tap the star on an event or a mosque to keep it here.')).toBeVisible();
  await expect(phone.getButton('Remove from favourites')).toHaveCount(0);
});
