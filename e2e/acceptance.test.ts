import { expect, SHIPPED_CONTENT, test } from './support/fixtures';
import { addNote, expectMosqueRows, getPrayerRows, sendFeedback } from './support/flows';
import { AT_KAABA, IN_LONDON } from './support/launchPresets';
import { expectCentredOnMap, getPin } from './support/map';
import { FIRST_EVENT, getFirstParagraph } from './support/shippedRecords';

test('1. a fresh install has no favourites', async ({ phone }) => {
  await phone.launch();
  await phone.openMoreScreen('Favourites');

  await expect(phone.getText('Tap the star on an event or a mosque to keep it here.')).toBeVisible();
  await expect(phone.getButton('Remove from favourites')).toHaveCount(0);
});

test('2. the first event opens from the list, and "Show on map" centres its pin', async ({ phone }) => {
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);

  await expect(phone.getHeading(FIRST_EVENT.title_en)).toBeVisible();
  await expect(phone.getText(FIRST_EVENT.place_name).first()).toBeVisible();
  await expect(phone.getText(getFirstParagraph(FIRST_EVENT.body_en))).toBeVisible();

  await phone.tapButton('Show on map');
  await expectCentredOnMap(phone, getPin(phone, FIRST_EVENT.title_en));
});

test('3. a starred event is in Favourites until it is unstarred', async ({ phone }) => {
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);
  await expect(phone.getHeading(FIRST_EVENT.title_en)).toBeVisible();
  await phone.tapButton(`Add to favourites: ${FIRST_EVENT.title_en}`);
  await phone.openMoreScreen('Favourites');
  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeVisible();

  await phone.tapButton('Remove from favourites');
  await expect(phone.getHeading('No favourites yet')).toBeVisible();
  await expect(phone.getText(FIRST_EVENT.title_en)).toHaveCount(0);
});

test('4. a note is added, edited and deleted', async ({ phone }) => {
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);
  await addNote(phone, 'visit at dawn');

  await phone.openMoreScreen('My notes');
  await phone.tapButton(/visit at dawn/);
  await phone.getField('Your note').fill('visit at dusk');
  await phone.tapButton('Save');
  await expect(phone.getButton(/visit at dusk/)).toBeVisible();
  await expect(phone.getButton(/visit at dawn/)).toHaveCount(0);

  await phone.tapButton(/visit at dusk/);
  await phone.tapButton('Delete note');
  await phone.getDialog('Delete this note?').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getHeading('Your notes will appear here')).toBeVisible();
});

test('5. mosques are sorted by distance, and one 0.0114° north is 1.3 km away', async ({ phone }) => {
  await phone.launch({ ...AT_KAABA, bundledContent: 'test' });
  await phone.openTab('mosques');

  await expectMosqueRows(phone, [
    /Masjid Bilal.*278\sm$/,
    /Zubayr Mosque.*1\.3\skm$/,
    /Al-Amin Mosque.*5\.9\skm$/,
  ]);
});

test('6. the qibla bearing from London is 119°', async ({ phone }) => {
  await phone.launch(IN_LONDON);
  await phone.openTab('qibla');

  await expect(phone.getText(/^119°$/)).toBeVisible();
});

test('7. Makkah shows six times in order, and a countdown to the next prayer', async ({ phone }) => {
  await phone.launch({ ...AT_KAABA, now: '2027-01-15T13:56:00+03:00' });
  await phone.openTab('prayer');

  await expect(phone.getButton('Calculation method: Umm al-Qura')).toBeVisible();
  await expect(getPrayerRows(phone)).toHaveText([
    /Fajr5:41 am/,
    /Sunrise7:00 am/,
    /Dhuhr12:30 pm/,
    /AsrNext3:38 pm/,
    /Maghrib6:00 pm/,
    /Isha7:30 pm/,
  ]);
  const countdown = phone.page.getByRole('timer', { name: 'Asr in 1 hour and' });
  await expect(countdown).toHaveText(/^1:4\d:\d\d$/);
  await expect(countdown).not.toHaveText((await countdown.textContent())!);
});

test('8. two letters find an event and a mosque, and the map fits both pins', async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });
  await phone.searchContent('zu');
  await expect(phone.getHeading('2 results')).toBeVisible();
  await phone.chooseOption('Map');

  await expect(getPin(phone, 'The night at Muzdalifa')).toBeInViewport({ ratio: 1 });
  await expect(getPin(phone, 'Zubayr Mosque')).toBeInViewport({ ratio: 1 });
});

test('9. after a denial, mosques are alphabetical and Prayer asks for a city', async ({ phone }) => {
  await phone.launch({ locationAnswer: 'denied', bundledContent: 'test' });
  await phone.openTab('mosques');
  await phone.tapButton('Continue');
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await expect(phone.getText('Location isn’t allowed')).toBeVisible();
  await expectMosqueRows(phone, [/Al-Amin Mosque.*—$/, /Masjid Bilal.*—$/, /Zubayr Mosque.*—$/]);

  await phone.openTab('prayer');
  await expect(phone.getButton('Choose a city')).toBeVisible();
  await expect(getPrayerRows(phone)).toHaveCount(0);
});

test('10. feedback is queued offline and sent on reconnect', async ({ phone, server }) => {
  await phone.launch({ isOnline: false });
  await phone.openMoreScreen('Send feedback');
  await sendFeedback(phone, 'Please add the well of Tuwa.');
  await expect(phone.getText(/^Queued$/)).toBeVisible();
  expect(await server.listFeedback()).toEqual([]);

  await phone.updateDevice({ isOnline: true });
  await expect(phone.getText(/^Sent$/)).toBeVisible();
  expect(await server.listFeedback()).toMatchObject([{ text: 'Please add the well of Tuwa.' }]);
});

test('11. an update with 20% invalid records leaves the old content', async ({ phone, server }) => {
  await phone.launch();
  await server.setFaults({ content: 'invalid' });
  const download = phone.page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().includes('/content/v/'),
  });
  await phone.relaunch();
  await download;

  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeVisible();
  await phone.openMoreScreen('About');
  await expect(phone.getText(`Content version ${SHIPPED_CONTENT.version}`)).toBeVisible();
});
