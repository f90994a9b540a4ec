import { storePayload } from '../commands/publishingSteps';
import { createPool } from '../database/connection';
import { spawnServer } from '../testing/serverProcess';
import { createTemporaryDatabase } from '../testing/temporaryDatabase';
import { createPayload, postFeedback } from './support/fixtures';
import { selectFeedback } from './support/testDatabase';

describe('two processes started together on an empty database', () => {
  let database;
  let pool;
  let servers = [];

  const fetchFromBoth = (route) => Promise.all(servers.map((server) => fetch(`${server.url}${route}`)));

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    pool = createPool(database.url);
    servers = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: database.url })));
    await storePayload(pool, createPayload(), 0);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await pool?.end();
    await database?.drop();
  });

  test('are both healthy', async () => {
    expect((await fetchFromBoth('/health')).map((response) => response.status)).toEqual([200, 200]);
  });

  test('report a version published after they started', async () => {
    const bodies = await Promise.all(
      (await fetchFromBoth('/content/version')).map((response) => response.json()),
    );
    expect(bodies.map((body) => body.version)).toEqual([2, 2]);
  });

  test('give a version the same ETag', async () => {
    const [first, second] = (await fetchFromBoth('/content/v/2')).map((response) =>
      response.headers.get('etag'),
    );
    expect(first).toMatch(/^W\/"\w+"$/);
    expect(second).toBe(first);
  });

  test('store one row for a message sent to both', async () => {
    await Promise.all([...servers, ...servers, ...servers].map((server) => postFeedback(server.url)));
    expect(await selectFeedback(pool)).toHaveLength(1);
  });
});
