import { withClient } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { parseDatabaseUrl } from '../settings';
import type { Command } from './command';
import { exportMessages, listMessages, resolveMessages } from './feedbackCommands';
import { publishContent } from './publishContent';
import { rollBackContent } from './rollBackContent';
import type { Terminal } from './terminal';

const COMMANDS = new Map<string | undefined, Command>([
  ['content:publish', publishContent],
  ['content:rollback', rollBackContent],
  ['feedback:list', listMessages],
  ['feedback:resolve', resolveMessages],
  ['feedback:export', exportMessages],
]);

export async function runCommand(
  [name, ...args]: string[],
  environment: Record<string, string | undefined>,
  terminal: Terminal,
): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`Unknown command "${name}". Commands: ${[...COMMANDS.keys()].join(', ')}.`);
  if (args.includes('--help')) {
    terminal.print(command.usage);
    return;
  }
  await withClient(parseDatabaseUrl(environment), async (database) => {
    await migrateDatabase(database);
    await command.run(args, { database, terminal, now: new Date() });
  });
}
