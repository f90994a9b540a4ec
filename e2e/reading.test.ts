import { expect, test } from './support/fixtures';
import { FIRST_EVENT, getEvent, getFirstParagraph, getMosque } from './support/shippedRecords';

const EVENT = getEvent('first-revelation');

test('"Continue reading" opens the last event read, after a relaunch', async ({ phone }) => {
  await phone.launch();
  await phone.openEvent(EVENT.id);
  await phone.goBack();
  await expect(phone.getButton(`Continue reading ${EVENT.title_en}`)).toBeVisible();
  await phone.relaunch();
  await phone.tapButton('Continue reading');

  await expect(phone.getHeading(EVENT.title_en)).toBeVisible();
});

test('a larger text size enlarges the story and survives a relaunch', async ({ phone }) => {
  const paragraph = phone.getText(getFirstParagraph(FIRST_EVENT.body_en));
  const getFontSize = () => paragraph.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);
  const defaultFontSize = await getFontSize();
  await phone.tapButton('Text size');
  await phone.tapButton('Increase: Text size');
  await phone.tapButton('Increase: Text size');
  await expect(phone.getText('120%')).toBeVisible();
  await phone.relaunch();
  await phone.tapButton(FIRST_EVENT.title_en);

  expect(await getFontSize()).toBeCloseTo(defaultFontSize * 1.2);
});

test('a shared event carries its caveat, sources, review status and link', async ({ phone }) => {
  await phone.launch();
  await phone.openEvent(EVENT.id);
  await expect(phone.getHeading('Sources')).toBeVisible();
  await phone.tapButton('Share');
  await expect.poll(async () => (await phone.getDeviceState()).sharedTexts).toHaveLength(1);
  const [sharedText] = (await phone.getDeviceState()).sharedTexts;

  expect(sharedText).toContain(EVENT.title_en);
  expect(sharedText).toContain(EVENT.caveat_en);
  expect(sharedText).toContain('Sahih al-Bukhari');
  expect(sharedText).toMatch(/reviewed by/i);
  expect(sharedText).toContain(`makkahheritage://event/${EVENT.id}`);
});

test('a link at launch opens the event above the Biography list', async ({ phone }) => {
  await phone.launch({ incomingUrl: `makkahheritage://event/${EVENT.id}` });
  await expect(phone.getHeading(EVENT.title_en)).toBeVisible();
  await phone.goBack();

  await expect(phone.getHeading('Biography')).toBeVisible();
});

test('a link opens a mosque in the running app', async ({ phone }) => {
  await phone.launch();
  await phone.updateDevice({ incomingUrl: 'makkahheritage://mosque/jinn-mosque' });

  await expect(phone.getHeading(getMosque('jinn-mosque').name_en)).toBeVisible();
});

test('a link with an unknown id says so and leads to the list', async ({ phone }) => {
  await phone.launch({ incomingUrl: 'makkahheritage://event/no-such-event' });
  await expect(phone.getHeading('This event isn’t in the guide')).toBeVisible();
  await phone.tapButton('Browse the biography');

  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeVisible();
});

test('a link does not discard a note that is being typed', async ({ phone }) => {
  await phone.launch();
  await phone.tapButton(FIRST_EVENT.title_en);
  await phone.tapButton('Add a note');
  await phone.getField('Your note').fill('visit at dawn');
  await phone.openEvent(EVENT.id);
  await expect(phone.getHeading(EVENT.title_en)).toBeVisible();
  await phone.goBack();

  await expect(phone.getField('Your note')).toHaveValue('visit at dawn');
});
