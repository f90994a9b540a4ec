import { POSITIONS } from '../dev/fakes/deviceSimulator';
import { expect, test } from './support/fixtures';
import { chooseCity } from './support/flows';
import { IN_LONDON, IN_MAKKAH } from './support/launchPresets';
import type { LaunchOptions, PhoneDriver } from './support/PhoneDriver';

const MAKKAH_CITY = { name: 'Makkah', lat: 21.4266, lng: 39.8256, tz: 'Asia/Riyadh' };

async function launchOnQibla(phone: PhoneDriver, options: LaunchOptions) {
  await phone.launch(options);
  await phone.openTab('qibla');
}

function getDial({ page }: PhoneDriver) {
  return page.getByRole('img', { name: 'Compass dial' });
}

test('the instruction follows the heading', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_LONDON, heading: { degrees: 170, isAccurate: true } });
  await expect(phone.getHeading('Turn 51° to the left')).toBeVisible();

  await phone.updateDevice({ heading: { degrees: 350, isAccurate: true } });
  await expect(phone.getHeading('Turn 129° to the right')).toBeVisible();
});

test('the distance to the Kaaba and the accuracy are shown', async ({ phone }) => {
  await launchOnQibla(phone, IN_LONDON);

  await expect(phone.getText(/^4,?79\d(\.\d)?\skm$/)).toBeVisible();
  await expect(phone.getText('Compass accuracy is good')).toBeVisible();
});

test('facing the qibla is confirmed with one haptic', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_LONDON, heading: { degrees: 119, isAccurate: true } });

  await expect(phone.getHeading('You are facing the qibla')).toBeVisible();
  await expect.poll(async () => (await phone.getDeviceState()).hapticCount).toBe(1);
});

test('low heading accuracy asks for calibration and confirms nothing', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_LONDON, heading: { degrees: 119, isAccurate: false } });

  await expect(phone.getText(/^Calibrate$/)).toBeVisible();
  await expect(phone.getHeading('Roughly this way')).toBeVisible();
  expect((await phone.getDeviceState()).hapticCount).toBe(0);
});

test('a phone without a compass gets a north-up dial and the bearing', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_LONDON, heading: null });

  await expect(phone.getText(phone.strings.compass.hints.unavailable)).toBeVisible();
  await expect(phone.getHeading('Face 119° from north')).toBeVisible();
  await expect(getDial(phone)).toBeVisible();
});

test('at the Kaaba there is no needle', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_MAKKAH, position: POSITIONS.kaaba });

  await expect(phone.getHeading('You are at the Kaaba')).toBeVisible();
  await expect(getDial(phone)).toHaveCount(0);
});

test("closer than the fix's accuracy there is no needle", async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_MAKKAH, position: POSITIONS.haramIndoors });

  await expect(phone.getHeading('Too close to point reliably')).toBeVisible();
  await expect(getDial(phone)).toHaveCount(0);
});

test('an uncertainty over 10° is stated and alignment is not confirmed', async ({ phone }) => {
  await launchOnQibla(phone, {
    ...IN_MAKKAH,
    position: { lat: 21.4243, lng: 39.8262, accuracy_m: 100 },
    heading: { degrees: 180, isAccurate: true },
  });

  await expect(phone.getText('uncertain by about 30°')).toBeVisible();
  await expect(phone.getHeading('Roughly this way')).toBeVisible();
});

test('with location denied, the compass works for a chosen city', async ({ phone }) => {
  await launchOnQibla(phone, { locationPermission: 'denied', heading: { degrees: 100, isAccurate: true } });
  await phone.tapButton('Choose a city');
  await chooseCity(phone, 'London');

  await expect(phone.getHeading('Turn 19° to the right')).toBeVisible();
});

test('Makkah as a manual city gives no needle until a live fix arrives', async ({ phone }) => {
  await launchOnQibla(phone, { ...IN_MAKKAH, position: null, settings: { manual_location: MAKKAH_CITY } });
  await expect(phone.getHeading('Your exact position is needed')).toBeVisible();
  await expect(phone.getButton('Try again')).toBeVisible();
  await expect(getDial(phone)).toHaveCount(0);

  await phone.updateDevice({ position: POSITIONS.mina });
  await expect(phone.getText(/^277°$/)).toBeVisible();
});
