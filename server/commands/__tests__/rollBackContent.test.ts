import { captureCommand } from '../../__tests__/support/commandRunner';
import { createEvent, createPayload } from '../../__tests__/support/fixtures';
import { setUpDatabase } from '../../__tests__/support/testDatabase';
import { findLatestPayload, storePayload } from '../publishingSteps';

const database = setUpDatabase();
const rollBack = (...args) => captureCommand(database.url, ['content:rollback', ...args]);

test('fails when nothing is published', async () => {
  await expect(rollBack('2')).rejects.toThrow('No version has been published');
});

describe('after version 3 added an event', () => {
  beforeEach(async () => {
    const payload = createPayload();
    await storePayload(database.pool, payload, 0);
    await storePayload(
      database.pool,
      { ...payload, version: 3, events: [...payload.events, createEvent('third')] },
      2,
    );
  });

  test('republishes version 2 as version 4', async () => {
    await rollBack('2', '--yes', '--allow-removals');
    expect(await findLatestPayload(database.pool)).toEqual(createPayload({ version: 4 }));
  });

  test('requires confirmation to remove that event', async () => {
    await expect(rollBack('2', '--yes')).rejects.toThrow('--allow-removals');
  });

  test('publishes nothing in a dry run', async () => {
    await rollBack('2', '--dry-run');
    expect((await findLatestPayload(database.pool)).version).toBe(3);
  });

  test('lists the versions when none is given', async () => {
    expect(await rollBack()).toMatch(/version 3 .*\n {2}version 2 /);
  });

  test('refuses a version that was never published', async () => {
    await expect(rollBack('9')).rejects.toThrow('Version 9 is not on the server');
  });

  test('refuses a version that is not a number', async () => {
    await expect(rollBack('last')).rejects.toThrow('VERSION must be a whole number');
  });
});
