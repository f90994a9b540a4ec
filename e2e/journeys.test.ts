import { expect, test } from './support/fixtures';
import { expectCentredOnMap, getMap, getPin } from './support/map';
import type { PhoneDriver } from './support/PhoneDriver';
import { FIRST_EVENT, getEvent, getJourney } from './support/shippedRecords';

const JOURNEY = getJourney('hijra');
const STOPS = JOURNEY.event_ids.map(getEvent);

async function openJourney(phone: PhoneDriver) {
  await phone.tapButton('Journeys');
  await phone.tapButton(new RegExp(`^\\d+ stops ${JOURNEY.title_en}`));
}

test('the shortcuts leave the first event on the first screen', async ({ phone }) => {
  await phone.launch({ locationPermission: 'granted' });

  await expect(phone.getHeading('Near you')).toBeVisible();
  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeInViewport({ ratio: 1 });
});

test('a journey shows numbered stops on a line described as schematic', async ({ phone }) => {
  await phone.launch();
  await openJourney(phone);

  for (const [index, stop] of STOPS.entries()) {
    await expect(getPin(phone, stop.title_en)).toHaveText(String(index + 1));
  }
  await expect(getMap(phone).locator('polyline')).toBeVisible();
  await expect(phone.getText(phone.strings.journeys.schematic)).toBeVisible();
});

test('the map follows the card through every stop', async ({ phone }) => {
  await phone.launch();
  await openJourney(phone);
  await expect(phone.getButton('Previous stop')).toBeDisabled();

  for (const stop of STOPS.slice(1)) {
    await phone.tapButton('Next stop');
    await expect(phone.getHeading(stop.title_en)).toBeVisible();
    await expectCentredOnMap(phone, getPin(phone, stop.title_en));
  }
  await expect(phone.getButton('Next stop')).toBeDisabled();
});

test("reading a stop's story returns to the same stop", async ({ phone }) => {
  await phone.launch();
  await openJourney(phone);
  await phone.tapButton('Next stop');
  await phone.tapButton('Read the story');
  await expect(phone.getButton(`Add to favourites: ${STOPS[1]!.title_en}`)).toBeVisible();
  await phone.goBack();

  await expect(phone.getText(`Stop 2 of ${STOPS.length}`)).toBeVisible();
});

test('offline, a stop is chosen from the list', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await openJourney(phone);
  await phone.tapButton('Show list');
  await phone.page.getByRole('dialog').getByRole('button', { name: STOPS[2]!.title_en }).click();

  await expect(phone.getText(`Stop 3 of ${STOPS.length}`)).toBeVisible();
});
