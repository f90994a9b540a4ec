import { startServer } from '../startServer';
import { storePayload } from '../commands/publishingSteps';
import { createTemporaryDatabase } from '../testing/temporaryDatabase';
import { startDatabaseProxy } from './support/databaseProxy';
import { createPayload, postFeedback } from './support/fixtures';
import { selectFeedback, setUpDatabase } from './support/testDatabase';

const database = setUpDatabase();
let proxy;
let server;

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  server = await startServer({ databaseUrl: proxy.url, host: '127.0.0.1', port: 0 });
  // Leaves an idle connection in the pool for the outage to break.
  await fetch(`${server.url}/health`);
});

afterEach(async () => {
  await server.stop();
  await proxy.close();
});

test('answers feedback with 503 and Retry-After during an outage', async () => {
  proxy.disconnect();
  const response = await postFeedback(server.url);
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '60']);
});

test.each(['/health', '/content/version', '/content/v/2'])(
  'answers %s with 503 during an outage',
  async (route) => {
    proxy.disconnect();
    expect((await fetch(`${server.url}${route}`)).status).toBe(503);
  },
);

test('keeps serving a cached version during an outage', async () => {
  await storePayload(database.pool, createPayload(), 0);
  await fetch(`${server.url}/content/v/2`);
  proxy.disconnect();
  expect(await (await fetch(`${server.url}/content/v/2`)).json()).toEqual(createPayload());
});

test('recovers from an outage without a restart', async () => {
  proxy.disconnect();
  await postFeedback(server.url);
  proxy.restore();
  expect((await postFeedback(server.url)).status).toBe(200);
  expect(await selectFeedback(database.pool)).toHaveLength(1);
});

test("keeps one row when the database's reply is lost after the commit and the app retries", async () => {
  proxy.dropResponses();
  const firstResponse = await postFeedback(server.url);
  const rowsBeforeRetry = await selectFeedback(database.pool);
  proxy.restore();
  const secondResponse = await postFeedback(server.url);
  expect([firstResponse.status, secondResponse.status]).toEqual([503, 200]);
  expect(rowsBeforeRetry).toHaveLength(1);
  expect(await selectFeedback(database.pool)).toEqual(rowsBeforeRetry);
});

test('refuses to start without a database, naming PostgreSQL and DATABASE_URL', async () => {
  proxy.disconnect();
  await expect(startServer({ databaseUrl: proxy.url, host: '127.0.0.1', port: 0 })).rejects.toThrow(
    /PostgreSQL.*DATABASE_URL/,
  );
});

test('fails to create a test database without a server, naming PostgreSQL and DATABASE_URL', async () => {
  proxy.disconnect();
  await expect(createTemporaryDatabase(proxy.url)).rejects.toThrow(/PostgreSQL.*DATABASE_URL/);
});
