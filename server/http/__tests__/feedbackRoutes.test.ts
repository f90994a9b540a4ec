import { createFeedback } from '../../__tests__/support/fixtures';
import {
  selectFeedback,
  setUpDatabase,
  waitForBlockedQuery,
  withFeedbackTableLocked,
} from '../../__tests__/support/testDatabase';
import { createPostgresRepository } from '../../database/postgresRepository';
import { createApp } from '../createApp';

const database = setUpDatabase();
const createTestApp = (options = {}) => createApp(createPostgresRepository(database.pool), options);
const post = (app, payload, headers = {}) =>
  app.inject({
    method: 'POST',
    url: '/feedback',
    payload,
    headers: { 'content-type': 'application/json', ...headers },
  });

function createLogCapture() {
  const lines = [];
  return { lines, logger: { level: 'info', stream: { write: (line) => lines.push(line) } } };
}

describe('storing', () => {
  test('stores the five fields, with no address or location', async () => {
    const response = await post(createTestApp(), createFeedback({ lat: 21.4, lng: 39.8 }));
    expect(response.json()).toEqual({ ok: true });
    expect(await selectFeedback(database.pool)).toEqual([
      { ...createFeedback(), id: '1', received_at: expect.anything(), resolved_at: null },
    ]);
  });

  test('does not answer before the commit', async () => {
    const onResponse = jest.fn();
    let pendingResponse;
    await withFeedbackTableLocked(database.url, async () => {
      pendingResponse = post(createTestApp(), createFeedback()).then(onResponse);
      await waitForBlockedQuery(database.pool);
      expect(onResponse).not.toHaveBeenCalled();
    });
    await pendingResponse;
    expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({ statusCode: 200 }));
  });

  test('leaves one row after concurrent repeats of a client_id', async () => {
    const app = createTestApp();
    const responses = await Promise.all(Array.from({ length: 30 }, () => post(app, createFeedback())));
    expect(responses.map((response) => response.statusCode)).toEqual(Array(30).fill(200));
    expect(await selectFeedback(database.pool)).toHaveLength(1);
  });

  test('stores SQL as text', async () => {
    const text = "'); DROP TABLE feedback; --";
    await post(createTestApp(), createFeedback({ text }));
    expect(await selectFeedback(database.pool)).toMatchObject([{ text }]);
  });

  test('accepts 2000 emoji written as JSON escapes', async () => {
    const body = JSON.stringify(createFeedback({ text: 'TEXT' })).replace(
      'TEXT',
      '\\ud83d\\udd4b'.repeat(2000),
    );
    expect((await post(createTestApp(), body)).statusCode).toBe(200);
  });
});

describe('invalid requests', () => {
  test.each([
    ['invalid JSON', '{"text":', 400, /not valid JSON/],
    ['an array', [], 400, /^body: /],
    ['an unknown category', createFeedback({ category: 'praise' }), 400, /^category: /],
    ['a missing client_id', createFeedback({ client_id: undefined }), 400, /^client_id: /],
    ['a target_type with no target_id', createFeedback({ target_id: null }), 400, /^target_id: /],
    ['a short text', createFeedback({ text: 'short' }), 400, /^text: .*at least 10/],
    ['a NUL character', createFeedback({ text: 'a long enough\0text' }), 400, /^text: .*NUL/],
    ['an oversized body', createFeedback({ text: 'a'.repeat(40_000) }), 413, /too large/],
  ])('refuses %s and names the cause', async (_title, payload, expectedStatus, expectedError) => {
    const response = await post(createTestApp(), payload);
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ ok: false, error: expect.stringMatching(expectedError) });
  });

  test('refuses a body that is not declared as JSON', async () => {
    expect((await post(createTestApp(), 'text', { 'content-type': 'text/plain' })).statusCode).toBe(415);
  });

  test('has no route that reads the inbox', async () => {
    expect((await createTestApp().inject('/feedback')).statusCode).toBe(404);
  });
});

describe('rate limit', () => {
  async function postFromTwoAddresses(app) {
    await post(app, createFeedback(), { 'x-forwarded-for': '192.0.2.1' });
    return post(app, createFeedback(), { 'x-forwarded-for': '192.0.2.2' });
  }

  test('allows 6000 messages a minute from one address by default', async () => {
    expect((await post(createTestApp(), createFeedback())).headers['x-ratelimit-limit']).toBe('6000');
  });

  test('answers 503 with Retry-After past the limit', async () => {
    const app = createTestApp({ feedbackPerMinute: 1 });
    await post(app, createFeedback());
    const response = await post(app, createFeedback());
    expect(response).toMatchObject({
      statusCode: 503,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('does not apply to content', async () => {
    const app = createTestApp({ feedbackPerMinute: 1 });
    await app.inject('/content/version');
    expect((await app.inject('/content/version')).statusCode).toBe(200);
  });

  test('ignores X-Forwarded-For by default', async () => {
    expect((await postFromTwoAddresses(createTestApp({ feedbackPerMinute: 1 }))).statusCode).toBe(503);
  });

  test('counts by X-Forwarded-For behind a trusted proxy', async () => {
    const app = createTestApp({ feedbackPerMinute: 1, trustedProxies: ['127.0.0.1'] });
    expect((await postFromTwoAddresses(app)).statusCode).toBe(200);
  });
});

describe('logging', () => {
  test('logs nothing for an accepted or refused message', async () => {
    const { lines, logger } = createLogCapture();
    const app = createTestApp({ logger });
    await post(app, createFeedback());
    await post(app, '{"text": "private');
    expect(lines).toEqual([]);
  });

  test('logs a failed insert without the text or the address', async () => {
    await database.pool.query(
      "ALTER TABLE feedback ADD CONSTRAINT test_check CHECK (client_id <> 'rejected')",
    );
    const { lines, logger } = createLogCapture();
    await post(createTestApp({ logger }), createFeedback({ client_id: 'rejected', text: 'private words' }));
    expect(lines).toEqual([expect.stringContaining('test_check')]);
    expect(lines[0]).not.toMatch(/private words|127\.0\.0\.1/);
  });

  test('hides the details of an unexpected error from the client', async () => {
    const app = createApp({ saveFeedback: () => Promise.reject(new TypeError('internal detail')) });
    const response = await post(app, createFeedback());
    expect([response.statusCode, response.json().error]).toEqual([500, 'Internal server error']);
  });
});
