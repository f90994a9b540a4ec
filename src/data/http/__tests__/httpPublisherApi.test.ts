import { gzipSync } from 'node:zlib';
import { TEST_CONTENT } from '../../../../dev/fakes/testContent';
import { startHttpServer, startPublisherServer } from '../../__tests__/loopbackServers';
import { FEEDBACK_INPUT } from '../../__tests__/testDevice';
import { createHttpPublisherApi } from '../httpPublisherApi';

const REQUEST = { ...FEEDBACK_INPUT, text: 'التاريخ "خطأ" 🕋\n=1+1', client_id: 'abc' };
const LIMIT_BYTES = 20 * 1024 * 1024;
const SHORT_TIMEOUT_MS = 50;

async function createApi(handleRequest, timeoutMs) {
  return createHttpPublisherApi(await startHttpServer(handleRequest), timeoutMs);
}

function createApiWithResponse(status, body, headers = {}) {
  return createApi((_request, response) => response.writeHead(status, headers).end(body));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe("against the publisher's routes", () => {
  test('fetches the version from an address with a trailing slash', async () => {
    const { url } = await startPublisherServer();
    expect(await createHttpPublisherApi(`${url}/`).fetchContentVersion()).toEqual({
      version: 1,
      item_count: 6,
    });
  });

  test('fetches the payload', async () => {
    const { url } = await startPublisherServer();
    expect(await createHttpPublisherApi(url).fetchContentPayload(1)).toEqual(TEST_CONTENT);
  });

  test('rejects for a version that is not published', async () => {
    const { url } = await startPublisherServer();
    await expect(createHttpPublisherApi(url).fetchContentPayload(9)).rejects.toThrow('HTTP status is 404');
  });

  test('delivers feedback unchanged', async () => {
    const server = await startPublisherServer();
    expect(await createHttpPublisherApi(server.url).sendFeedback(REQUEST)).toBe('accepted');
    expect(await server.listFeedback()).toEqual([REQUEST]);
  });
});

describe('a content request', () => {
  test.each(['<html>Log in</html>', '{"version":"2","item_count":6}'])(
    'rejects the version %s',
    async (body) => {
      const api = await createApiWithResponse(200, body);
      await expect(api.fetchContentVersion()).rejects.toThrow();
    },
  );

  test('times out when the body stalls', async () => {
    const api = await createApi((_request, response) => response.write('{'), SHORT_TIMEOUT_MS);
    await expect(api.fetchContentPayload(2)).rejects.toThrow('timeout of 50 ms');
  });

  test('accepts a payload of exactly 20 MB', async () => {
    const api = await createApiWithResponse(200, '{}'.padEnd(LIMIT_BYTES));
    expect(await api.fetchContentPayload(2)).toEqual({});
  });

  test('refuses a Content-Length over 20 MB before the body arrives', async () => {
    const api = await createApi((_request, response) =>
      response.writeHead(200, { 'content-length': LIMIT_BYTES + 1 }).flushHeaders(),
    );
    await expect(api.fetchContentPayload(2)).rejects.toThrow(`maximum ${LIMIT_BYTES}`);
  });

  test('refuses a payload over 20 MB once decompressed, counting bytes and not characters', async () => {
    const body = gzipSync(JSON.stringify('م'.repeat(LIMIT_BYTES / 2)));
    const api = await createApiWithResponse(200, body, { 'content-encoding': 'gzip' });
    await expect(api.fetchContentPayload(2)).rejects.toThrow(`Response has ${LIMIT_BYTES + 2} bytes`);
  });
});

describe('sending feedback', () => {
  test.each([400, 404, 413, 429, 499])('is rejected by a %d', async (status) => {
    const api = await createApiWithResponse(status, '{}');
    expect(await api.sendFeedback(REQUEST)).toBe('rejected');
  });

  test.each([
    [500, '{}'],
    [503, '{}'],
    [202, '{"ok":true}'],
    [200, '<html>Log in to the hotel network</html>'],
    [200, '{"ok":false}'],
    [200, '{"ok":"true"}'],
    [200, ''],
  ])('is unavailable after a %d with the body %j', async (status, body) => {
    const api = await createApiWithResponse(status, body);
    expect(await api.sendFeedback(REQUEST)).toBe('unavailable');
  });

  test('is unavailable when the connection drops', async () => {
    const api = await createApi((request) => request.socket.destroy());
    expect(await api.sendFeedback(REQUEST)).toBe('unavailable');
  });

  test('is unavailable when the server does not answer', async () => {
    const api = await createApi(() => {}, SHORT_TIMEOUT_MS);
    expect(await api.sendFeedback(REQUEST)).toBe('unavailable');
  });

  test("is unavailable after 10 s when text() ignores the abort, as Expo's fetch does on Android", async () => {
    const url = await startHttpServer(() => {});
    const response = { status: 200, headers: new Headers(), text: () => new Promise(() => {}) };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
    jest.useFakeTimers();
    const onOutcome = jest.fn();

    createHttpPublisherApi(url).sendFeedback(REQUEST).then(onOutcome);
    await jest.advanceTimersByTimeAsync(9999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith('unavailable');
  });
});
