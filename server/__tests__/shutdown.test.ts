import { spawnServer } from '../testing/serverProcess';
import { postFeedback } from './support/fixtures';
import {
  selectFeedback,
  setUpDatabase,
  waitForBlockedQuery,
  waitUntil,
  withFeedbackTableLocked,
} from './support/testDatabase';

const database = setUpDatabase();
let server;

beforeEach(async () => {
  server = await spawnServer({ DATABASE_URL: database.url });
});
afterEach(() => server?.stop());

const isRefusingRequests = (url) =>
  fetch(`${url}/health`).then(
    (response) => !response.ok,
    () => true,
  );

test('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  let pendingResponse;
  let pendingExitCode;
  await withFeedbackTableLocked(database.url, async () => {
    pendingResponse = postFeedback(server.url);
    await waitForBlockedQuery(database.pool);
    pendingExitCode = server.stop();
    await waitUntil(() => isRefusingRequests(server.url));
  });

  expect((await pendingResponse).status).toBe(200);
  expect(await pendingExitCode).toBe(0);
  expect(await selectFeedback(database.pool)).toHaveLength(1);
});
