import { POSITIONS } from '../dev/fakes/deviceSimulator';
import { expect, test } from './support/fixtures';
import { expectMosqueRows, getPrayerRows, listOpenedUrls } from './support/flows';
import { AT_KAABA, IN_MAKKAH, LONDON_CITY } from './support/launchPresets';
import { computeClockOffset } from './support/PhoneDriver';
import { getEvent } from './support/shippedRecords';

const RATIONALE_TITLE = 'See what is around you';

test('the rationale precedes the prompt, when a screen first needs a location', async ({ phone }) => {
  await phone.launch();
  await expect(phone.getHeading('Biography')).toBeVisible();
  await expect(phone.getDialog(RATIONALE_TITLE)).toHaveCount(0);

  await phone.openTab('mosques');
  await expect(phone.getDialog(RATIONALE_TITLE)).toBeVisible();
  expect((await phone.getDeviceState()).locationPermission).toBe('undetermined');

  await phone.tapButton('Continue');
  await expect(phone.getText('Nearest first')).toBeVisible();
});

test('a dismissed rationale is not shown again, even after a relaunch', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('mosques');
  await phone.tapButton('Close');
  await phone.relaunch();
  await phone.openTab('qibla');

  await expect(phone.getHeading('Where are you?')).toBeVisible();
  await expect(phone.getDialog(RATIONALE_TITLE)).toHaveCount(0);
});

test("a permanent denial offers the phone's settings", async ({ phone }) => {
  await phone.launch({ locationPermission: 'blocked' });
  await phone.openTab('prayer');
  await phone.tapButton('Open phone settings');

  await expect.poll(() => listOpenedUrls(phone)).toEqual(['settings:app']);
});

test('a permission granted in the background applies on return', async ({ phone }) => {
  await phone.launch({ locationPermission: 'blocked' });
  await phone.openTab('prayer');
  await expect(phone.getHeading('Location isn’t allowed')).toBeVisible();
  await phone.updateInBackground({ locationPermission: 'granted' });

  await expect(getPrayerRows(phone)).toHaveCount(6);
});

test('disabled location services are named, with the city list on offer', async ({ phone }) => {
  await phone.launch({ ...IN_MAKKAH, areLocationServicesEnabled: false });
  await phone.openTab('prayer');

  await expect(phone.getHeading('Location services are off')).toBeVisible();
  await expect(phone.getButton('Choose a city')).toBeVisible();
});

test('after the fix timeout the app offers a city and keeps listening', async ({ phone }) => {
  await phone.page.clock.install();
  await phone.launch({ locationPermission: 'granted', position: null });
  await phone.openTab('prayer');
  await phone.page.clock.fastForward(10_000);
  await expect(phone.getHeading('No location signal yet')).toBeVisible();
  await expect(phone.getButton('Choose a city')).toBeVisible();

  await phone.updateDevice({ position: POSITIONS.makkah });
  await expect(getPrayerRows(phone)).toHaveCount(6);
});

test('an approximate permission warns that distances may be off', async ({ phone }) => {
  await phone.launch({ ...IN_MAKKAH, isLocationPrecise: false });
  await phone.openTab('mosques');

  await expect(phone.getText('Your location is approximate')).toBeVisible();
});

test.describe('with a fix at the Kaaba', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch({ ...AT_KAABA, bundledContent: 'test', now: '2027-01-15T10:00:00Z' });
    await phone.openTab('mosques');
    await expect(phone.getButton('Zubayr Mosque')).toContainText('1.3 km');
  });

  test('walking updates the distances and the order', async ({ phone }) => {
    await phone.updateDevice({ position: { lat: 21.433, lng: 39.8262, accuracy_m: 10 } });

    await expectMosqueRows(phone, [/Zubayr Mosque.*100\sm$/, /Masjid Bilal.*890\sm$/, /Al-Amin Mosque/]);
  });

  test('a launch without a signal uses the cached fix and states its age', async ({ phone }) => {
    await phone.updateDevice({ position: null, clockOffsetMs: computeClockOffset('2027-01-15T13:30:00Z') });
    await phone.relaunch();
    await phone.openTab('mosques');

    await expect(phone.getText('Cached location, from 3 hours ago')).toBeVisible();
    await expect(phone.getButton('Zubayr Mosque')).toContainText('1.3 km');
  });

  test('a denial deletes the cached fix', async ({ phone }) => {
    await phone.updateInBackground({ locationPermission: 'denied' });
    await expect(phone.getButton('Zubayr Mosque')).toContainText('—');

    await phone.updateDevice({ locationPermission: 'granted', position: null });
    await phone.relaunch();
    await phone.openTab('mosques');
    await expect(phone.getButton('Zubayr Mosque')).toContainText('—');
  });
});

test('a manual city gives no distances', async ({ phone }) => {
  await phone.launch({
    locationPermission: 'denied',
    bundledContent: 'test',
    settings: { manual_location: LONDON_CITY },
  });
  await phone.openTab('mosques');

  await expect(phone.getButton('Zubayr Mosque')).toContainText('—');
});

test('an event shows its distance', async ({ phone }) => {
  await phone.launch(AT_KAABA);
  await phone.openEvent('first-revelation');

  await expect(phone.getText(/5\.2\skm away/)).toBeVisible();
});

test('an event of unknown location shows its region and no distance', async ({ phone }) => {
  const event = getEvent('first-believers');
  await phone.launch(AT_KAABA);
  await phone.openEvent(event.id);

  await expect(phone.getText('Site unknown')).toBeVisible();
  await expect(phone.getText('Somewhere in Makkah').first()).toBeVisible();
  await expect(phone.getText(/m away$/)).toHaveCount(0);
});
