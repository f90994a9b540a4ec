import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { createPayload } from '../../__tests__/support/fixtures';
import { setUpDatabase } from '../../__tests__/support/testDatabase';
import { storePayload } from '../../commands/publishingSteps';
import { createPostgresRepository } from '../../database/postgresRepository';
import { createApp } from '../createApp';

const database = setUpDatabase();
const payload = createPayload();
const get = (url, headers = {}) =>
  createApp(createPostgresRepository(database.pool)).inject({ url, headers });

test('reports version 1 with no items before the first publish', async () => {
  expect((await get('/content/version')).json()).toEqual({ version: 1, item_count: 0 });
});

describe('with version 2 published', () => {
  beforeEach(() => storePayload(database.pool, payload, 0));

  test('reports the latest version and its item count', async () => {
    await storePayload(database.pool, createPayload({ version: 3 }), 2);
    expect((await get('/content/version')).json()).toEqual({ version: 3, item_count: 3 });
  });

  test('keeps serving a version after a newer one is published', async () => {
    await storePayload(database.pool, createPayload({ version: 3 }), 2);
    expect((await get('/content/v/2')).json()).toEqual(payload);
  });

  test.each([
    ['gzip, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip', 'gzip', gunzipSync],
    ['deflate', undefined, (body) => body],
  ])(
    'answers Accept-Encoding "%s" with Content-Encoding %s',
    async (header, expectedEncoding, decompress) => {
      const response = await get('/content/v/2', { 'accept-encoding': header });
      expect(response.headers['content-encoding']).toBe(expectedEncoding);
      expect(JSON.parse(decompress(response.rawPayload).toString())).toEqual(payload);
    },
  );

  test('lets caches keep a version for a year, per encoding', async () => {
    expect((await get('/content/v/2')).headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
  });

  test('answers 304 to a matching ETag', async () => {
    const { etag } = (await get('/content/v/2')).headers;
    expect(await get('/content/v/2', { 'if-none-match': etag })).toMatchObject({ statusCode: 304, body: '' });
  });

  test('sends the body for a different ETag', async () => {
    expect((await get('/content/v/2', { 'if-none-match': '"other"' })).statusCode).toBe(200);
  });

  test.each(['3', '0', '02', '2.0', 'latest', '99999999999'])(
    'answers an uncached 404 for version %s',
    async (version) => {
      const response = await get(`/content/v/${version}`);
      expect(response).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-store' } });
    },
  );
});
