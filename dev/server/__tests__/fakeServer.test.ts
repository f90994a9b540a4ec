import { once } from 'node:events';
import {
  createEvent,
  createFeedback,
  createMosque,
  createPayload,
  postFeedback,
} from '../../../server/__tests__/support/fixtures';
import { eventSchema, mosqueSchema } from '../../../src/core/content/contentSchema';
import { createFakeServer } from '../fakeServer';

const IDS = ['a', 'b', 'c', 'd', 'e'];
const bundledPayload = createPayload({
  version: 1,
  events: IDS.map((id) => createEvent(id)),
  mosques: IDS.map((id) => createMosque(id)),
});
let app;

const setFaults = (payload) => app.inject({ method: 'PUT', url: '/dev/faults', payload });
const sendFeedback = () => app.inject({ method: 'POST', url: '/feedback', payload: createFeedback() });

async function downloadLatest() {
  const { version } = (await app.inject('/content/version')).json();
  return (await app.inject(`/content/v/${version}`)).json();
}

beforeEach(() => {
  app = createFakeServer(() => bundledPayload);
});
afterEach(() => app.close());

test('serves the bundled content by default', async () => {
  expect(await downloadLatest()).toEqual(bundledPayload);
});

test('serves a newer version with the first event marked and the last removed', async () => {
  await setFaults({ content: 'newer' });
  const { version, events } = await downloadLatest();
  expect(version).toBe(2);
  expect(events.map((event) => event.title_en)).toEqual([
    'Event a (updated)',
    'Event b',
    'Event c',
    'Event d',
  ]);
});

test('serves a still newer version with 20% invalid records', async () => {
  await setFaults({ content: 'invalid' });
  const { version, events, mosques } = await downloadLatest();
  const results = [
    ...events.map((event) => eventSchema.safeParse(event)),
    ...mosques.map((mosque) => mosqueSchema.safeParse(mosque)),
  ];
  expect([version, results.filter((result) => !result.success).length / results.length]).toEqual([3, 0.2]);
});

test.each([400, 500])('answers content and feedback with an injected %i', async (statusCode) => {
  await setFaults({ response: String(statusCode) });
  const responses = [await app.inject('/content/version'), await sendFeedback()];
  expect(responses).toMatchObject([{ statusCode }, { statusCode }]);
});

test('lets the preview read an injected error from another origin', async () => {
  await setFaults({ response: '500' });
  const response = await app.inject({
    url: '/content/version',
    headers: { origin: 'http://localhost:8081' },
  });
  expect(response.headers['access-control-allow-origin']).toBe('*');
});

test('merges a partial fault update', async () => {
  await setFaults({ response: '500' });
  await setFaults({ content: 'newer' });
  expect((await app.inject('/dev/faults')).json()).toEqual({ content: 'newer', response: '500' });
});

test('refuses an unknown fault', async () => {
  expect((await setFaults({ response: '418' })).statusCode).toBe(400);
});

test('lists a repeated message once', async () => {
  await sendFeedback();
  await sendFeedback();
  expect((await app.inject('/dev/feedback')).json()).toEqual([createFeedback()]);
});

test('closes while a request is held by the timeout fault', async () => {
  await setFaults({ response: 'timeout' });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const outcome = postFeedback(url).catch(() => 'disconnected');
  await once(app.server, 'request');
  await app.close();
  expect(await outcome).toBe('disconnected');
});
