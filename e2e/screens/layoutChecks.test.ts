import { expect, test } from '@playwright/test';
import { listOverflowingTexts, listSmallTargets } from './layoutChecks';

test('reports a control under 44 dp', async ({ page }) => {
  await page.setContent('<button style="width: 44px; height: 40px">Small</button>');

  expect(await listSmallTargets(page)).toEqual(['Small']);
});

test('reports a text that is wider than its parent', async ({ page }) => {
  await page.setContent('<div style="width: 50px"><div dir="auto" style="width: 80px">Wide</div></div>');

  expect(await listOverflowingTexts(page)).toEqual(['Wide']);
});
