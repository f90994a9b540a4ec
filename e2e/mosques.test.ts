import { expect, test } from './support/fixtures';
import { listOpenedUrls } from './support/flows';
import { AT_KAABA } from './support/launchPresets';
import { expectCentredOnMap, getCallout, getMap, getPin } from './support/map';
import { getEvent, getFirstParagraph, getMosque } from './support/shippedRecords';

const TEST_LAUNCH = { ...AT_KAABA, bundledContent: 'test' } as const;

const EXPECTED_MAP_URLS = [
  { platform: 'android', url: 'geo:21.433900,39.826200?q=21.433900,39.826200(Zubayr%20Mosque)' },
  { platform: 'ios', url: 'maps://?ll=21.433900,39.826200&q=Zubayr%20Mosque' },
] as const;

test('a historic mosque and its event link to each other', async ({ phone }) => {
  const mosque = getMosque('jinn-mosque');
  const event = getEvent('night-of-the-jinn');
  await phone.launch(AT_KAABA);
  await phone.openMosque(mosque.id);
  await phone.tapButton(event.title_en);
  await expect(phone.getHeading(event.title_en)).toBeVisible();
  await phone.tapButton(new RegExp(`^${mosque.name_en}.*Historic`));

  await expect(phone.getText(getFirstParagraph(mosque.description))).toBeVisible();
});

test('choosing miles converts distances', async ({ phone }) => {
  await phone.launch(TEST_LAUNCH);
  await phone.openMoreScreen('Settings');
  await phone.chooseOption('mi');
  await phone.openTab('mosques');

  await expect(phone.getButton('Zubayr Mosque')).toContainText('0.8 mi');
});

for (const { platform, url } of EXPECTED_MAP_URLS) {
  test(`"Open in external maps" opens the URL for ${platform}`, async ({ phone }) => {
    await phone.launch({ ...TEST_LAUNCH, platform });
    await phone.openTab('mosques');
    await phone.tapButton('Zubayr Mosque');
    await phone.tapButton('Open in external maps');

    await expect.poll(() => listOpenedUrls(phone)).toEqual([url]);
  });
}

test('"Open in external maps" says when no app takes the URL', async ({ phone }) => {
  await phone.launch({ ...TEST_LAUNCH, hasMapApp: false });
  await phone.openMosque('north');
  await phone.tapButton('Open in external maps');

  await expect(phone.page.getByRole('status')).toContainText('No map app on this phone');
});

test('a callout shows the name and distance', async ({ phone }) => {
  await phone.launch(TEST_LAUNCH);
  await phone.openTab('mosques');
  await phone.chooseOption('Map');
  await getPin(phone, 'Masjid Bilal').click();

  await expect(getCallout(phone)).toHaveText(/Masjid Bilal.*278\sm/);
});

test('"My location" centres the map on the user', async ({ phone }) => {
  await phone.launch(TEST_LAUNCH);
  await phone.chooseOption('Map');
  await phone.tapButton('My location');

  await expectCentredOnMap(phone, getMap(phone).getByTestId('user-position'));
});

test.describe('the offline map panel', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch({ ...TEST_LAUNCH, isOnline: false });
    await phone.openTab('mosques');
    await phone.chooseOption('Map');
    await expect(phone.getHeading('Map unavailable offline')).toBeVisible();
  });

  test('switches to the list', async ({ phone }) => {
    await phone.tapButton('Show list');

    await expect(phone.getButton('Zubayr Mosque')).toContainText('1.3 km');
  });

  test('uncovers the saved map', async ({ phone }) => {
    await phone.tapButton('Show saved map');

    await expect(getPin(phone, 'Masjid Bilal')).toBeVisible();
  });
});
