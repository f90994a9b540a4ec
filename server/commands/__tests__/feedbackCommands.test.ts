import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { captureCommand, setUpTemporaryDirectory } from '../../__tests__/support/commandRunner';
import { createFeedback } from '../../__tests__/support/fixtures';
import { selectFeedback, setUpDatabase } from '../../__tests__/support/testDatabase';
import { insertFeedback } from '../../database/feedbackQueries';

const database = setUpDatabase();
const directory = setUpTemporaryDirectory();
const run = (...args) => captureCommand(database.url, args);

async function insertMessages(...texts) {
  for (const text of texts) await insertFeedback(database.pool, createFeedback({ text, client_id: text }));
}

describe('feedback:list', () => {
  test('says when the inbox is empty', async () => {
    expect(await run('feedback:list')).toBe('No open messages.\n');
  });

  test('shows the id, category, linked record and text, newest first', async () => {
    await insertMessages('older', 'الأحدث');
    expect(await run('feedback:list')).toMatch(/^ID 2 .* correction {2}event first\n {4}الأحدث\n\nID 1 /);
  });

  test('says when --limit hides messages', async () => {
    await insertMessages('older', 'newer');
    const output = await run('feedback:list', '--limit', '1');
    expect(output).toContain('Raise --limit');
    expect(output).not.toContain('older');
  });

  test('prints terminal escapes as text', async () => {
    await insertMessages('\u001b[2J\u009b\r\u202e');
    expect(await run('feedback:list')).toContain('\\u001b[2J\\u009b\\u000d\\u202e');
  });

  test('indents a line that imitates a heading', async () => {
    await insertMessages('text\nID 99');
    expect(await run('feedback:list')).toContain('\n    ID 99');
  });
});

describe('feedback:resolve', () => {
  beforeEach(() => insertMessages('a message'));

  test('removes a message from the list', async () => {
    await run('feedback:resolve', '1');
    expect(await run('feedback:list')).toBe('No open messages.\n');
  });

  test('leaves the message visible with --all', async () => {
    await run('feedback:resolve', '1');
    expect(await run('feedback:list', '--all')).toContain('resolved\n    a message');
  });

  test('changes nothing when one id is unknown', async () => {
    await expect(run('feedback:resolve', '1', '7')).rejects.toThrow('No message has the ID 7');
    expect(await selectFeedback(database.pool)).toMatchObject([{ resolved_at: null }]);
  });

  test('requires an id', async () => {
    await expect(run('feedback:resolve')).rejects.toThrow('Give a message ID');
  });
});

describe('feedback:export', () => {
  const getFilePath = () => path.join(directory.path, 'feedback.csv');

  async function exportCsv(...flags) {
    await run('feedback:export', getFilePath(), ...flags);
    return readFileSync(getFilePath(), 'utf8');
  }

  const exportRows = async () => parse(await exportCsv(), { bom: true, columns: true });

  test('starts with a byte order mark', async () => {
    expect(await exportCsv()).toMatch(/^\uFEFF"id",/);
  });

  test('keeps Arabic, quotes, commas and line breaks', async () => {
    const text = 'قال: "نعم", ثم\nسطر آخر';
    await insertMessages(text);
    expect(await exportRows()).toMatchObject([{ id: '1', text, resolved_at: '' }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('writes the formula %s as text', async (formula) => {
    await insertFeedback(database.pool, createFeedback({ text: formula, target_id: formula }));
    expect(await exportRows()).toMatchObject([{ text: `'${formula}`, target_id: `'${formula}` }]);
  });

  test('writes terminal escapes as text', async () => {
    await insertMessages('a\u001b[2J');
    expect(await exportRows()).toMatchObject([{ text: 'a\\u001b[2J' }]);
  });

  test('separates columns with semicolons on request', async () => {
    expect(await exportCsv('--semicolons')).toContain('"id";"received_at"');
  });

  test('does not overwrite a file', async () => {
    writeFileSync(getFilePath(), 'notes');
    await expect(exportCsv()).rejects.toThrow('already exists');
  });

  test('requires a file name', async () => {
    await expect(run('feedback:export')).rejects.toThrow('Give one file name');
  });
});
