import { UNTRIED_STATUS } from '../../../core/feedback/feedbackDraft';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { startHttpServer, startPublisherServer } from '../../../data/__tests__/loopbackServers';
import { createTestDevice, FEEDBACK_INPUT } from '../../../data/__tests__/testDevice';
import { createHttpPublisherApi } from '../../../data/http/httpPublisherApi';
import { sendDueFeedback } from '../sendDueFeedback';

let device;
let isOnline;

beforeEach(async () => {
  device = await createTestDevice();
  isOnline = true;
  await device.feedback.addDraft(FEEDBACK_INPUT);
});

/** Every pass opens the repositories anew, so only stored state carries over, as after a restart. */
function runPass(url, overrides = {}) {
  return sendDueFeedback({
    repository: device.openRepositories().feedback,
    api: createHttpPublisherApi(url),
    clock: device.clock,
    isOnline: { getValue: () => isOnline },
    onChange: async () => {},
    ...overrides,
  });
}

async function readDraft() {
  const [draft] = await device.feedback.listDrafts();
  return draft;
}

async function startFailingServer(response) {
  const server = await startPublisherServer();
  await server.setFaults({ response });
  return server;
}

test("sends the request's fields and nothing else", async () => {
  const { url } = await startPublisherServer();
  const api = createHttpPublisherApi(url);
  const sendFeedback = jest.spyOn(api, 'sendFeedback');
  await runPass(url, { api });
  expect(sendFeedback.mock.calls).toEqual([
    [{ ...FEEDBACK_INPUT, client_id: (await readDraft()).client_id }],
  ]);
});

test('reports a draft as sending, then as sent', async () => {
  const { url } = await startPublisherServer();
  const states = [];
  await runPass(url, { onChange: async () => states.push((await readDraft()).state) });
  expect(states).toEqual(['sending', 'sent']);
});

test('sends the oldest draft first', async () => {
  const server = await startPublisherServer();
  await device.feedback.addDraft({ ...FEEDBACK_INPUT, text: 'A later message.' });
  await runPass(server.url);
  expect(await server.listFeedback()).toMatchObject([FEEDBACK_INPUT, { text: 'A later message.' }]);
});

test('does not send a draft that was deleted during the pass', async () => {
  const server = await startPublisherServer((app) => app.addHook('onRequest', () => device.deleteUserData()));
  await device.feedback.addDraft({ ...FEEDBACK_INPUT, text: 'A later message.' });
  await runPass(server.url);
  expect(await server.listFeedback()).toMatchObject([FEEDBACK_INPUT]);
});

describe('offline', () => {
  test('uses no attempt, and sends on reconnecting', async () => {
    const { url } = await startPublisherServer();
    isOnline = false;
    await runPass(url);
    expect(await readDraft()).toMatchObject(UNTRIED_STATUS);
    isOnline = true;
    await runPass(url);
    expect(await readDraft()).toMatchObject({ state: 'sent', attempts: 1 });
  });

  test('uses no attempt when the connection is lost during the request', async () => {
    const url = await startHttpServer((request) => {
      isOnline = false;
      request.socket.destroy();
    });
    await runPass(url);
    expect(await readDraft()).toMatchObject(UNTRIED_STATUS);
  });
});

describe('after a failure', () => {
  test('marks the draft as failed at once on a 400', async () => {
    await runPass((await startFailingServer('400')).url);
    expect(await readDraft()).toMatchObject({ state: 'failed', attempts: 1 });
  });

  test("keeps the draft queued on a captive portal's 200", async () => {
    await runPass(await startHttpServer((_request, response) => response.end('<html>Log in</html>')));
    expect(await readDraft()).toMatchObject({ state: 'queued', attempts: 1 });
  });

  test('retries after 1, 2, 4 and 8 minutes, then never', async () => {
    const { url } = await startFailingServer('500');
    const attemptMinutes = [];
    for (let minute = 0; minute <= 32; minute += 1) {
      await runPass(url);
      if ((await readDraft()).attempts > attemptMinutes.length) attemptMinutes.push(minute);
      device.advanceClock(MINUTE_MS);
    }
    expect(attemptMinutes).toEqual([0, 1, 3, 7, 15]);
    expect((await readDraft()).state).toBe('failed');
  });

  test('sends a new draft while an older one waits', async () => {
    const server = await startFailingServer('500');
    await runPass(server.url);
    await server.setFaults({ response: 'none' });
    await device.feedback.addDraft(FEEDBACK_INPUT);
    await runPass(server.url);
    expect(await device.feedback.listDrafts()).toMatchObject([{ state: 'sent' }, { state: 'queued' }]);
  });

  test('sends a retried draft with its attempts reset and the same client_id', async () => {
    const server = await startFailingServer('400');
    await runPass(server.url);
    const { id, client_id } = await readDraft();
    await server.setFaults({ response: 'none' });
    await device.feedback.updateStatus(id, UNTRIED_STATUS);
    await runPass(server.url);
    expect(await readDraft()).toMatchObject({ state: 'sent', attempts: 1, client_id });
  });
});

describe('delivers exactly once', () => {
  test('when the reply is lost after the commit', async () => {
    let isReplyLost = true;
    const server = await startPublisherServer((app) =>
      app.addHook('onSend', async (request) => {
        if (isReplyLost) request.socket.destroy();
      }),
    );
    await runPass(server.url);
    isReplyLost = false;
    expect(await server.listFeedback()).toHaveLength(1);
    expect((await readDraft()).state).toBe('queued');

    device.advanceClock(HOUR_MS);
    await runPass(server.url);
    expect(await server.listFeedback()).toHaveLength(1);
    expect((await readDraft()).state).toBe('sent');
  });

  test.each([
    ['before the request leaves', async () => {}],
    ['after the commit', (url, request) => createHttpPublisherApi(url).sendFeedback(request)],
  ])('when the app restarts while sending, %s', async (_title, runBeforeExit) => {
    const server = await startPublisherServer();
    await new Promise((onExit) => {
      // The request never settles, as in a process that was killed.
      const sendFeedback = (request) => new Promise(() => runBeforeExit(server.url, request).then(onExit));
      runPass(server.url, { api: { sendFeedback } });
    });
    expect((await readDraft()).state).toBe('sending');

    await runPass(server.url);
    expect(await server.listFeedback()).toMatchObject([FEEDBACK_INPUT]);
    expect((await readDraft()).state).toBe('sent');
  });
});
