import { captureCommand } from '../../__tests__/support/commandRunner';

test('prints the usage without a database', async () => {
  expect(await captureCommand(undefined, ['content:publish', '--help'])).toContain('--dry-run');
});

test('names DATABASE_URL when it is unset', async () => {
  await expect(captureCommand(undefined, ['feedback:list'])).rejects.toThrow('DATABASE_URL: must be set');
});

test('refuses an unknown command', async () => {
  await expect(captureCommand(undefined, ['feedback:delete'])).rejects.toThrow(
    'Unknown command "feedback:delete"',
  );
});
