import { loadEnvironment } from '../settings';
import { runCommand } from './runCommand';
import { createTerminal, escapeControlCharacters } from './terminal';

const terminal = createTerminal(process.stdin, process.stdout);

runCommand(process.argv.slice(2), loadEnvironment(), terminal).catch((error: Error) => {
  console.error(escapeControlCharacters(error.message));
  process.exitCode = 1;
});
