import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { findUnknownFeedbackIds, listFeedback, resolveFeedback } from '../database/feedbackQueries';
import { parsePositiveInteger, type Command } from './command';
import { formatFeedbackCsv, formatFeedbackMessage } from './formatFeedback';

export const listMessages: Command = {
  usage: `npm run feedback:list -- [options]
Shows readers' open messages, newest first.
  --all      Include resolved messages
  --limit N  Show at most N messages (default: 50)`,

  async run(args, { database, terminal }) {
    const { values } = parseArgs({
      args,
      options: { all: { type: 'boolean', default: false }, limit: { type: 'string', default: '50' } },
    });
    const limit = parsePositiveInteger(values.limit, '--limit');
    const messages = await listFeedback(database, { includeResolved: values.all, limit: limit + 1 });
    if (messages.length === 0) terminal.print(values.all ? 'No messages.' : 'No open messages.');
    for (const message of messages.slice(0, limit)) terminal.print(formatFeedbackMessage(message));
    if (messages.length > limit) terminal.print(`These are the newest ${limit}. Raise --limit to see more.`);
  },
};

export const resolveMessages: Command = {
  usage: `npm run feedback:resolve -- ID [ID ...]
Marks messages as resolved. feedback:list shows each message's ID.`,

  async run(args, { database, terminal }) {
    const { positionals } = parseArgs({ args, allowPositionals: true });
    if (positionals.length === 0)
      throw new Error('Give a message ID, for example: npm run feedback:resolve -- 12');
    const ids = positionals.map((id) => parsePositiveInteger(id, 'ID'));
    const unknownIds = await findUnknownFeedbackIds(database, ids);
    if (unknownIds.length > 0)
      throw new Error(`No message has the ID ${unknownIds.join(', ')}. Nothing was changed.`);
    await resolveFeedback(database, ids);
    terminal.print(`Resolved: ${ids.join(', ')}.`);
  },
};

export const exportMessages: Command = {
  usage: `npm run feedback:export -- FILE [options]
Writes every message to a new CSV file for Excel.
  --semicolons  Separate columns with semicolons, for an Excel that shows everything in one column`,

  async run(args, { database, terminal }) {
    const { values, positionals } = parseArgs({
      args,
      options: { semicolons: { type: 'boolean', default: false } },
      allowPositionals: true,
    });
    const [filePath] = positionals;
    if (!filePath || positionals.length > 1) {
      throw new Error('Give one file name, for example: npm run feedback:export -- ~/feedback.csv');
    }
    if (existsSync(filePath))
      throw new Error(`${filePath} already exists. Choose another name, or delete it.`);
    const messages = await listFeedback(database, { includeResolved: true, limit: null });
    await writeFile(filePath, formatFeedbackCsv(messages, values.semicolons ? ';' : ','), { flag: 'wx' });
    terminal.print(`Wrote ${filePath}. Messages: ${messages.length}.`);
  },
};
