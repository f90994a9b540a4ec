import path from 'node:path';
import { LANGUAGES } from '../../src/core/text/language';
import { test } from '../support/fixtures';
import { ALL_SCENARIOS } from './allScenarios';
import { openScenario, waitForStableLayout } from './scenario';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const TABLET_VIEWPORT = { width: 820, height: 1180 };

for (const languageCode of LANGUAGES) {
  for (const scenario of ALL_SCENARIOS) {
    const getPath = (variant: string) =>
      path.join(OUTPUT_DIRECTORY, `${languageCode}-${variant}`, `${scenario.name}.png`);

    test(`captures ${scenario.name} in ${languageCode}`, async ({ phone, server, page }) => {
      await openScenario(scenario, phone, server, { languageCode });
      for (const viewport of scenario.isMain ? [...PHONE_VIEWPORTS, TABLET_VIEWPORT] : PHONE_VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(phone);
          await page.screenshot({ path: getPath(`${colorScheme}-${viewport.width}`) });
        }
      }
    });

    test(`captures ${scenario.name} in ${languageCode} with text at 200%`, async ({
      phone,
      server,
      page,
    }) => {
      await openScenario(scenario, phone, server, { languageCode, fontScale: 2 });
      await page.screenshot({ path: getPath('large-text') });
    });
  }
}
