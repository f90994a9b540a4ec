import { expect, test } from './support/fixtures';
import { expectCentredOnMap, getPin } from './support/map';
import { getEvent, getMosque } from './support/shippedRecords';

const HIRA_TITLE = getEvent('retreat-in-hira').title_en;
const JINN_MOSQUE_NAME = getMosque('jinn-mosque').name_en;
const TAIF_TITLE = getEvent('journey-to-taif').title_en;

/** Consecutive queries expect different records, so that the previous results cannot satisfy a query. */
const EXPECTED_RESULTS = [
  ['حِرَاء', HIRA_TITLE],
  ["Ta'if", TAIF_TITLE],
  ['حـراء', HIRA_TITLE],
  ['taif', TAIF_TITLE],
  ['HIRA', HIRA_TITLE],
  ['الكعبه', getEvent('rebuilding-the-kaaba').title_en],
  ['مني', getEvent('day-of-sacrifice').title_en],
  ['hudaibiyah', getEvent('treaty-of-hudaybiya').title_en],
  ['jinn masjid', JINN_MOSQUE_NAME],
  ['احد', getEvent('battle-of-uhud').title_en],
  ['مسجد الجن', JINN_MOSQUE_NAME],
] as const;

test('spelling variants in either script find their record', async ({ phone }) => {
  await phone.launch();

  for (const [query, title] of EXPECTED_RESULTS) {
    await phone.searchContent(query);
    await expect(phone.getButton(title), query).toBeVisible();
  }
});

test('SQL and regular expression characters are ordinary text', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });

  for (const query of ['%%', 'z_', 'zu(', '.*', '"; --', '[z\\']) {
    await phone.searchContent(query);
    await expect(phone.getHeading('No matches'), query).toBeVisible();
    await phone.searchContent('zu');
    await expect(phone.getHeading('2 results')).toBeVisible();
  }
});

test('one letter asks for a second', async ({ phone }) => {
  await phone.launch();
  await phone.searchContent('z');

  await expect(phone.getHeading('Type at least 2 letters')).toBeVisible();
});

test('segments narrow the results to events or mosques', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test', locationPermission: 'denied' });
  await phone.openTab('mosques');
  await phone.searchContent('zu');
  const results = phone.getButton(/Muzdalifa|Zubayr/);

  await phone.chooseOption('Events');
  await expect(results).toHaveText([/The night at Muzdalifa/]);
  await phone.chooseOption('Mosques');
  await expect(results).toHaveText([/Zubayr Mosque/]);
});

test('the map centres on a single result', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });
  await phone.searchContent('zubayr');
  await phone.chooseOption('Map');

  await expectCentredOnMap(phone, getPin(phone, 'Zubayr Mosque'));
});
