import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { ALL_SCENARIOS } from './allScenarios';
import { listOverflowingTexts, listSmallTargets } from './layoutChecks';
import { openScenario } from './scenario';

// Two opposite profiles cover both languages, both themes and both text sizes on every screen.
const PROFILES = [
  {
    name: 'English, light, text at 200%',
    languageCode: 'en',
    colorScheme: 'light',
    fontScale: 2,
    width: 390,
  },
  { name: 'Arabic, dark, 320 dp wide', languageCode: 'ar', colorScheme: 'dark', fontScale: 1, width: 320 },
] as const;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const { name, languageCode, colorScheme, fontScale, width } of PROFILES) {
  test.describe(name, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    for (const scenario of ALL_SCENARIOS) {
      test(`${scenario.name} is accessible`, async ({ phone, server, page }) => {
        await openScenario(scenario, phone, server, { languageCode, fontScale });

        expect.soft(await listSeriousViolations(page), 'axe violations').toEqual([]);
        expect.soft(await listSmallTargets(page), 'targets under 44 dp').toEqual([]);
        expect.soft(await listOverflowingTexts(page), 'overflowing texts').toEqual([]);
      });
    }
  });
}
