import { expect, test } from './support/fixtures';
import { sendFeedback } from './support/flows';
import type { PhoneDriver } from './support/PhoneDriver';

const MESSAGE = 'Please add the well of Tuwa.';

const CORRECTED_RECORDS = [
  { target_type: 'event', target_id: 'first', title: 'The first event', tab: 'biography' },
  { target_type: 'mosque', target_id: 'north', title: 'Zubayr Mosque', tab: 'mosques' },
] as const;

async function launchOnFeedback(phone: PhoneDriver, isOnline = true) {
  await phone.launch({ bundledContent: 'test', isOnline });
  await phone.openMoreScreen('Send feedback');
}

for (const { title, tab, ...target } of CORRECTED_RECORDS) {
  test(`"Suggest a correction" links the open ${target.target_type}`, async ({ phone, server }) => {
    await phone.launch({ bundledContent: 'test', locationPermission: 'denied' });
    await phone.openTab(tab);
    await phone.tapButton(title);
    await phone.tapButton('Suggest a correction');
    await expect(phone.getButton(`${title} Linked`)).toBeVisible();
    await sendFeedback(phone, MESSAGE);

    await expect.poll(server.listFeedback).toMatchObject([{ ...target, category: 'correction' }]);
  });
}

test('the chosen category and linked record reach the server', async ({ phone, server }) => {
  await launchOnFeedback(phone);
  await phone.chooseOption('Addition');
  await phone.tapButton('Link an event or a mosque');
  await phone.searchContent('bilal');
  await phone.tapButton('Masjid Bilal');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await sendFeedback(phone, MESSAGE);

  await expect
    .poll(server.listFeedback)
    .toMatchObject([{ category: 'addition', target_type: 'mosque', target_id: 'near', text: MESSAGE }]);
});

test('a message under 10 characters is refused', async ({ phone }) => {
  await launchOnFeedback(phone);
  await sendFeedback(phone, 'Too short');

  await expect(phone.page.getByRole('alert')).toHaveText('Write at least 10 characters.');
  await expect(phone.getText('9 of 2000')).toBeVisible();
});

test('a 400 fails the message at once, and "Try again" sends it', async ({ phone, server }) => {
  await server.setFaults({ response: '400' });
  await launchOnFeedback(phone);
  await sendFeedback(phone, MESSAGE);
  await expect(phone.getText(/^Failed$/)).toBeVisible();

  await server.setFaults({ response: 'none' });
  await phone.tapButton('Try again');
  await expect(phone.getText(/^Sent$/)).toBeVisible();
  expect(await server.listFeedback()).toHaveLength(1);
});

test('a 500 keeps the message queued until a retry succeeds', async ({ phone, server }) => {
  await server.setFaults({ response: '500' });
  await phone.page.clock.install();
  await launchOnFeedback(phone);
  const failedResponse = phone.page.waitForResponse((response) => response.request().method() === 'POST');
  await sendFeedback(phone, MESSAGE);
  await failedResponse;
  await expect(phone.getText(/^Queued$/)).toBeVisible();

  await server.setFaults({ response: 'none' });
  await expect(async () => {
    await phone.page.clock.fastForward('01:00');
    await expect(phone.getText(/^Sent$/)).toBeVisible({ timeout: 3000 });
  }).toPass();
  expect(await server.listFeedback()).toHaveLength(1);
});

test('the fifth 500 fails the message', async ({ phone, server }) => {
  const clientIds: string[] = [];
  phone.page.on('request', (request) => {
    if (request.method() === 'POST') clientIds.push(request.postDataJSON().client_id);
  });
  await server.setFaults({ response: '500' });
  await phone.page.clock.install();
  await launchOnFeedback(phone);
  await sendFeedback(phone, MESSAGE);

  await expect(async () => {
    await phone.page.clock.fastForward('08:00');
    await expect(phone.getText(/^Failed$/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(clientIds).toEqual(Array(5).fill(clientIds[0]));
});

test('a message queued offline is sent after a relaunch', async ({ phone, server }) => {
  await launchOnFeedback(phone, false);
  await sendFeedback(phone, MESSAGE);
  await expect(phone.getText(/^Queued$/)).toBeVisible();
  await phone.relaunch();
  await phone.updateDevice({ isOnline: true });

  await expect.poll(server.listFeedback).toMatchObject([{ text: MESSAGE }]);
});
