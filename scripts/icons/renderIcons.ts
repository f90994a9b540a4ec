import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromiumPath } from '../chromiumPath';

interface IconSpec {
  fileName: string;
  svgFileName: string;
  sizePx: number;
  /** The SVG's side as a fraction of the image's. */
  scale: number;
  /** The SVG's `currentColor`. */
  color: string;
  background?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const GREEN = '#1E7A46';
const GOLD = '#E3BE62';
const WHITE = '#FFFFFF';
/** Keeps the arch inside the central 66 of 108 dp that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.64;
/** Keeps the arch inside the circle to which Android 12 crops a splash image. */
const SPLASH_SCALE = 0.96;

// prettier-ignore
const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', svgFileName: 'emblem.svg', sizePx: 1024, scale: 1, color: GOLD, background: GREEN },
  { fileName: 'adaptive-icon.png', svgFileName: 'emblem.svg', sizePx: 432, scale: ADAPTIVE_SCALE, color: GOLD },
  { fileName: 'monochrome-icon.png', svgFileName: 'silhouette.svg', sizePx: 432, scale: ADAPTIVE_SCALE, color: WHITE },
  { fileName: 'notification-icon.png', svgFileName: 'silhouette.svg', sizePx: 96, scale: 1.2, color: WHITE },
  { fileName: 'splash-light.png', svgFileName: 'emblem.svg', sizePx: 800, scale: SPLASH_SCALE, color: GREEN },
  { fileName: 'splash-dark.png', svgFileName: 'emblem.svg', sizePx: 800, scale: SPLASH_SCALE, color: GOLD },
];

async function renderIcon(page: Page, spec: IconSpec): Promise<void> {
  const svg = readFileSync(path.join(__dirname, spec.svgFileName), 'utf8');
  await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
  await page.setContent(`
    <style>
      body { margin: 0; overflow: hidden; color: ${spec.color}; background: ${spec.background ?? 'none'}; }
      svg { display: block; scale: ${spec.scale}; }
    </style>
    ${svg}`);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, spec.fileName), omitBackground: true });
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await renderIcon(page, spec);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
