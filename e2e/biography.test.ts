import { expect, SHIPPED_CONTENT, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';
import { expectCentredOnMap, getCallout, getMap, getPin } from './support/map';
import { FIRST_EVENT, getEvent, LAST_EVENT, listSiteEvents } from './support/shippedRecords';

const FIRST_BATTLE = SHIPPED_CONTENT.events.find((event) => event.category === 'battle')!;

/** Scrolls the list by several screens, and returns a row in view. */
async function scrollToLaterEvent(phone: PhoneDriver) {
  const row = phone.getButton(`${SHIPPED_CONTENT.events[20]!.title_en},`);
  await phone.getButton(FIRST_EVENT.title_en).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200] });
  await row.hover();
  return row;
}

test('the category filter lists only its events', async ({ phone }) => {
  await phone.launch();
  await phone.chooseOption('Battle');

  await expect(phone.getButton(FIRST_BATTLE.title_en)).toBeVisible();
  await expect(phone.getButton(/, (Conquest|Life event|Revelation|Other), /)).toHaveCount(0);
});

test('the list keeps its scroll position on return from an event', async ({ phone }) => {
  await phone.launch();
  const row = await scrollToLaterEvent(phone);
  await row.click();
  await phone.goBack();

  await expect(row).toBeInViewport();
});

test('the list keeps its scroll position across tabs', async ({ phone }) => {
  await phone.launch();
  const row = await scrollToLaterEvent(phone);
  await phone.openTab('more');
  await expect(phone.getHeading('More')).toBeVisible();
  await phone.openTab('biography');

  await expect(row).toBeInViewport();
});

test('the list keeps its scroll position behind the map', async ({ phone }) => {
  await phone.launch();
  const row = await scrollToLaterEvent(phone);
  await phone.chooseOption('Map');
  await expect(getMap(phone)).toBeVisible();
  await phone.chooseOption('List');

  await expect(row).toBeInViewport();
});

test('Next and Previous step through the events, one step from the list', async ({ phone }) => {
  const [, secondEvent, thirdEvent] = SHIPPED_CONTENT.events;
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);
  await phone.tapButton(`Next ${secondEvent!.title_en}`);
  await phone.tapButton(`Next ${thirdEvent!.title_en}`);
  await phone.tapButton(`Previous ${secondEvent!.title_en}`);
  await expect(phone.getHeading(secondEvent!.title_en)).toBeInViewport();

  await phone.goBack();
  await expect(phone.getHeading('Biography')).toBeVisible();
});

test('the last event has no Next', async ({ phone }) => {
  await phone.launch();
  await phone.openEvent(LAST_EVENT.id);

  await expect(phone.getButton('Previous')).toBeVisible();
  await expect(phone.getButton('Next')).toHaveCount(0);
});

test('an event shows its caveat, verses, sources and certainty', async ({ phone }) => {
  const event = getEvent('first-revelation');
  await phone.launch();
  await phone.openEvent(event.id);

  await expect(phone.getText(event.caveat_en!)).toBeVisible();
  await expect(phone.getText(event.verses![0]!.text_ar)).toBeVisible();
  await expect(phone.getButton('Sahih al-Bukhari').first()).toBeVisible();
  await expect(phone.getText('Known site')).toBeVisible();
});

test('"Show on map" centres and opens a pin that shares its coordinate', async ({ phone }) => {
  const event = listSiteEvents('kaaba').at(-1)!;
  await phone.launch();
  await phone.openEvent(event.id);
  await phone.tapButton('Show on map');

  await expectCentredOnMap(phone, getPin(phone, event.title_en));
  await expect(getCallout(phone)).toContainText(event.title_en);
});

test('"Show on map" centres and opens a pin that the filter excludes', async ({ phone }) => {
  const event = getEvent('first-revelation');
  await phone.launch();
  await phone.chooseOption('Battle');
  await phone.openEvent(event.id);
  await phone.tapButton('Show on map');

  await expectCentredOnMap(phone, getPin(phone, event.title_en));
  await expect(getCallout(phone)).toContainText(event.title_en);
});

test("a pin's callout opens its event", async ({ phone }) => {
  await phone.launch({ bundledContent: 'test' });
  await phone.chooseOption('Revelation');
  await phone.chooseOption('Map');
  await getPin(phone, 'The last event').click();
  await getCallout(phone).click();

  await expect(phone.getHeading('The last event')).toBeVisible();
});

test("the Kaaba's cluster opens a sheet of its events", async ({ phone }) => {
  const event = listSiteEvents('kaaba')[0]!;
  const sheet = phone.getDialog(/^\d+ events$/);
  await phone.launch();
  await phone.chooseOption('Map');

  // The Kaaba has the most events, so it is in the largest cluster at every zoom.
  await expect(async () => {
    const clusters = getMap(phone).getByRole('button', { name: /^Group of/ });
    const pinCounts = (await clusters.allTextContents()).map(Number);
    if (await sheet.isHidden()) await clusters.nth(pinCounts.indexOf(Math.max(...pinCounts))).press('Enter');
    await expect(sheet).toBeVisible({ timeout: 1000 });
  }).toPass();
  await sheet.getByRole('button', { name: event.title_en }).click();

  await expect(phone.getHeading(event.title_en)).toBeVisible();
});
