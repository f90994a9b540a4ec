import type { Locator } from '@playwright/test';
import { expect } from './fixtures';
import type { PhoneDriver } from './PhoneDriver';

const CENTRE_TOLERANCE_PX = 2;

/** Returns the current screen's interactive map, which unlike a small map has zoom buttons. */
export function getMap({ page }: PhoneDriver) {
  return page.getByTestId('map').filter({ has: page.getByRole('button', { name: 'Zoom in' }) });
}

export function getPin(phone: PhoneDriver, title: string) {
  return getMap(phone).getByLabel(title, { exact: true });
}

export function getCallout(phone: PhoneDriver) {
  return getMap(phone).getByTestId('callout');
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectCentredOnMap(phone: PhoneDriver, marker: Locator) {
  await expect(marker).toBeVisible();
  await expect
    .poll(async () => {
      const [mapCentre, markerCentre] = await Promise.all([getCentre(getMap(phone)), getCentre(marker)]);
      return Math.hypot(mapCentre.x - markerCentre.x, mapCentre.y - markerCentre.y);
    })
    .toBeLessThan(CENTRE_TOLERANCE_PX);
}
