import { POSITIONS } from '../dev/fakes/deviceSimulator';
import { expect, test } from './support/fixtures';
import { AT_KAABA, IN_LONDON, IN_MAKKAH } from './support/launchPresets';
import { getMosque, getSite, listSiteEvents } from './support/shippedRecords';

test('a site lists its events in order, with its mosque and certainty', async ({ phone }) => {
  const site = getSite('kaaba');
  await phone.launch();
  await phone.tapButton('Places');
  await phone.tapButton(site.name_en);

  await expect(phone.getButton(/, (Life event|Revelation|Conquest|Battle|Other), /)).toContainText(
    listSiteEvents(site.id).map((event) => event.title_en),
  );
  await expect(phone.getButton(getMosque(site.mosque_id!).name_en)).toBeVisible();
  await expect(phone.getText(phone.strings.certainty.known.description)).toBeVisible();
});

test('in Makkah, Biography offers the nearest site first', async ({ phone }) => {
  const site = getSite('cave-of-thawr');
  await phone.launch({ ...IN_MAKKAH, position: { lat: site.lat + 0.001, lng: site.lng, accuracy_m: 10 } });
  const nearestSite = phone.getButton(/ · [\d.]+\sk?m$/).first();
  await expect(nearestSite).toContainText(`${site.name_en} · 111 m`);

  await nearestSite.click();
  await expect(phone.getHeading(site.name_en)).toBeVisible();
});

test('far from Makkah, Biography offers no nearby sites', async ({ phone }) => {
  await phone.launch(IN_MAKKAH);
  await expect(phone.getHeading('Near you')).toBeVisible();
  await phone.updateDevice({ position: IN_LONDON.position });

  await expect(phone.getHeading('Near you')).toHaveCount(0);
});

test('"Point the way" follows the user to a mosque, offline', async ({ phone }) => {
  const heading = { degrees: 0, isAccurate: true };
  await phone.launch({ ...AT_KAABA, heading, bundledContent: 'test', isOnline: false });
  await phone.openMosque('north');
  await phone.getButton('Point the way').first().click();
  await expect(phone.getHeading('Straight ahead')).toBeVisible();
  await expect(phone.getText(/^1\.3\skm$/)).toBeVisible();
  await expect(phone.getText('not a walking route')).toBeVisible();

  await phone.updateDevice({ position: { lat: 21.43, lng: 39.8262, accuracy_m: 10 } });
  await expect(phone.getText(/^434\sm$/)).toBeVisible();

  await phone.updateDevice({ position: { lat: 21.4339, lng: 39.8262, accuracy_m: 10 } });
  await expect(phone.getHeading('You have arrived')).toBeVisible();
});

test("an event's offline map panel points the way to Hira's trailhead", async ({ phone }) => {
  const site = getSite('cave-of-hira');
  await phone.launch({ ...IN_MAKKAH, position: POSITIONS.mina, isOnline: false });
  await phone.openEvent('first-revelation');
  await phone.tapButton('Show on map');
  await expect(phone.getHeading('Map unavailable offline')).toBeVisible();
  await phone.tapButton('Point the way');

  await expect(phone.getHeading(`${site.name_en}: start of the path`)).toBeVisible();
  await expect(phone.getText(site.access!.note_en)).toBeVisible();
});

test('a cave without a trailhead warns of the climb and offers no directions', async ({ phone }) => {
  await phone.launch(IN_MAKKAH);
  await phone.openEvent('cave-of-thawr');

  await expect(phone.getText(getSite('cave-of-thawr').access!.note_en)).toBeVisible();
  await expect(phone.getButton(/^(Point the way|Open in external maps)/)).toHaveCount(0);
});

test('an approximate location offers no directions', async ({ phone }) => {
  await phone.launch(IN_MAKKAH);
  await phone.openEvent('year-of-the-elephant');

  await expect(phone.getText(phone.strings.certainty.approximate.description)).toBeVisible();
  await expect(phone.getButton(/^(Point the way|Open in external maps)/)).toHaveCount(0);
});

test('the offline map of a single search result points the way', async ({ phone }) => {
  await phone.launch({ ...AT_KAABA, bundledContent: 'test', isOnline: false });
  await phone.searchContent('zubayr');
  await phone.chooseOption('Map');
  await phone.tapButton('Point the way');

  await expect(phone.getHeading('Zubayr Mosque')).toBeVisible();
});

test('a correction to a site starts with its name', async ({ phone }) => {
  const site = getSite('kaaba');
  await phone.launch();
  await phone.tapButton('Places');
  await phone.tapButton(site.name_en);
  await phone.tapButton('Suggest a correction');

  await expect(phone.getField('Your message')).toHaveValue(`${site.name_en}: `);
});

test('the distance to an approximate location is marked as approximate', async ({ phone }) => {
  await phone.launch(IN_MAKKAH);
  await phone.openEvent('year-of-the-elephant');

  await expect(phone.getText(/about [\d.]+\skm away/)).toBeVisible();
});
