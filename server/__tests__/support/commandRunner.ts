import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, Writable } from 'node:stream';
import { runCommand } from '../../commands/runCommand';
import { createTerminal } from '../../commands/terminal';

export function setUpTemporaryDirectory() {
  const directory = { path: '' };
  beforeEach(() => {
    directory.path = mkdtempSync(path.join(tmpdir(), 'makkah-guide-'));
  });
  afterEach(() => rmSync(directory.path, { recursive: true }));
  return directory;
}

/** Runs a command and returns its output. With `answers`, the input is a terminal that types them in turn. */
export async function captureCommand(databaseUrl, args, answers = undefined) {
  const input = Object.assign(new PassThrough(), { isTTY: answers !== undefined });
  const remainingAnswers = [...(answers ?? [])];
  let text = '';
  const output = new Writable({
    write(chunk, _encoding, done) {
      text += chunk;
      if (text.endsWith('Type yes or no: ')) {
        const answer = remainingAnswers.shift();
        setImmediate(() => (answer === undefined ? input.end() : input.write(`${answer}\n`)));
      }
      done();
    },
  });
  await runCommand(args, { DATABASE_URL: databaseUrl }, createTerminal(input, output));
  return text;
}
