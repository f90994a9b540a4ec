import { createPayload } from '../../__tests__/support/fixtures';
import { setUpDatabase } from '../../__tests__/support/testDatabase';
import { storePayload } from '../../commands/publishingSteps';

const database = setUpDatabase();

beforeEach(() => storePayload(database.pool, createPayload({ version: 2 }), 0));

test.each(['UPDATE content_releases SET item_count = 0', 'DELETE FROM content_releases'])(
  'refuses to change a published version: %s',
  async (statement) => {
    await expect(database.pool.query(statement)).rejects.toThrow('content version 2 is immutable');
  },
);

test('refuses a second release prepared against the same version', async () => {
  await storePayload(database.pool, createPayload({ version: 3 }), 2);
  await expect(storePayload(database.pool, createPayload({ version: 4 }), 2)).rejects.toThrow(
    'someone else published',
  );
});
