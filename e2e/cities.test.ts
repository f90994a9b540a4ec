import { POSITIONS } from '../dev/fakes/deviceSimulator';
import { expect, test } from './support/fixtures';
import { chooseCity, getPrayerRows } from './support/flows';
import { IN_CAIRO, IN_MAKKAH, LONDON_CITY } from './support/launchPresets';

test('the city sheet ranks the expected city first, in either script', async ({ phone }) => {
  const expectedCities = { مكة: 'Makkah', medina: 'Madinah', لندن: 'London', 'sao paulo': 'São Paulo' };
  await phone.launch({ locationPermission: 'denied' });
  await phone.openTab('prayer');
  await phone.tapButton('Choose a city');
  const sheet = phone.getDialog('Choose a city');

  for (const [query, city] of Object.entries(expectedCities)) {
    await sheet.getByRole('searchbox').fill(query);
    await expect(sheet.getByRole('button', { name: /^(?!Close|Clear search)/ }).first()).toContainText(city);
  }
});

test('a city chosen in Settings drives Prayer and Qibla after a relaunch', async ({ phone }) => {
  await phone.launch({ locationPermission: 'denied' });
  await phone.openMoreScreen('Settings');
  await phone.tapButton('Location');
  await chooseCity(phone, 'London');
  await expect(phone.getButton('Location London')).toBeVisible();
  await phone.relaunch();

  await phone.openTab('prayer');
  await expect(phone.getButton('Location: London')).toBeVisible();
  await expect(getPrayerRows(phone)).toHaveCount(6);
  await phone.openTab('qibla');
  await expect(phone.getText(/^119°$/)).toBeVisible();
});

test('a live fix far from the manual city offers a switch and does not replace it', async ({ phone }) => {
  await phone.launch({ ...IN_MAKKAH, position: null, settings: { manual_location: LONDON_CITY } });
  await phone.openTab('prayer');
  await phone.updateDevice({ position: POSITIONS.makkah });
  await expect(phone.getText(/You are .*km from London/)).toBeVisible();
  await expect(phone.getButton('Location: London')).toBeVisible();

  await phone.tapButton('Use my location');
  await expect(phone.getButton('Location: Makkah')).toBeVisible();
});

test('after a change of time zone, the cached city needs one confirmation', async ({ phone }) => {
  await phone.launch(IN_CAIRO);
  await phone.openTab('prayer');
  await expect(phone.getButton('Location: Cairo')).toBeVisible();
  await phone.updateInBackground({ position: null, timeZone: 'Asia/Riyadh' });
  await expect(phone.getText('Are you still in Cairo?')).toBeVisible();

  await phone.tapButton('Yes, I am');
  await expect(phone.getText('Are you still in Cairo?')).toHaveCount(0);
});

test('a fix over 50 km from any city is named "Your location"', async ({ phone }) => {
  await phone.launch({ locationPermission: 'granted', position: { lat: 20, lng: 50, accuracy_m: 10 } });
  await phone.openTab('prayer');

  await expect(phone.getButton('Location: Your location')).toBeVisible();
});
