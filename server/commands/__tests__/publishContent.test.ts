import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { captureCommand, setUpTemporaryDirectory } from '../../__tests__/support/commandRunner';
import { writeContentDirectory, writeEventFile } from '../../__tests__/support/contentDirectory';
import { FIRST_TIMESTAMP } from '../../__tests__/support/fixtures';
import { setUpDatabase } from '../../__tests__/support/testDatabase';
import { MAX_PAYLOAD_BYTES } from '../../../src/core/content/contentSchema';
import { listReleases } from '../../database/releaseQueries';
import { findLatestPayload } from '../publishingSteps';

const database = setUpDatabase();
const directory = setUpTemporaryDirectory();

const resolvePath = (relativePath) => path.join(directory.path, relativePath);
const publish = (flags, answers = undefined) =>
  captureCommand(database.url, ['content:publish', '--content', directory.path, ...flags], answers);
const listVersions = async () => (await listReleases(database.pool)).map((release) => release.version);
const readVersionFile = () => JSON.parse(readFileSync(resolvePath('version.json'), 'utf8'));
const writeVersionFile = (version) =>
  writeFileSync(resolvePath('version.json'), JSON.stringify({ version, updated_at: FIRST_TIMESTAMP }));
const editFirstEvent = (overrides = { title_en: 'Corrected' }) =>
  writeEventFile(directory.path, 'first', 1, overrides);
const removeSecondEvent = () => rmSync(resolvePath('events/second.yaml'));

beforeEach(() => writeContentDirectory(directory.path));

describe('the first publish', () => {
  test('is version 2', async () => {
    await publish(['--yes', '--allow-removals']);
    expect(await listVersions()).toEqual([2]);
  });

  test('follows the version in version.json', async () => {
    writeVersionFile(7);
    await publish(['--yes', '--allow-removals']);
    expect(await listVersions()).toEqual([8]);
  });

  test('requires confirmation of removals, which it cannot list', async () => {
    await expect(publish(['--yes'])).rejects.toThrow('--allow-removals');
  });

  test('lists removals against a baseline', async () => {
    writeContentDirectory(resolvePath('baseline'));
    removeSecondEvent();
    expect(await publish(['--dry-run', '--baseline', resolvePath('baseline')])).toContain(
      'removed  second (Event 2)',
    );
  });

  test('stores the baseline as version 1', async () => {
    writeContentDirectory(resolvePath('baseline'));
    editFirstEvent();
    await publish(['--yes', '--baseline', resolvePath('baseline')]);
    expect(await listVersions()).toEqual([2, 1]);
  });
});

describe('a later publish', () => {
  beforeEach(() => publish(['--yes', '--allow-removals']));

  test('publishes an edit as the next version after a yes', async () => {
    editFirstEvent();
    await publish([], ['Yes']);
    expect(await findLatestPayload(database.pool)).toMatchObject({
      version: 3,
      events: [{ title_en: 'Corrected' }, {}],
    });
  });

  test('shows what is added, changed and removed', async () => {
    editFirstEvent();
    removeSecondEvent();
    writeEventFile(directory.path, 'third', 3);
    expect(await publish(['--dry-run'])).toContain(
      [
        'events: 1 added, 1 changed, 1 removed',
        '  added    third (Event 3)',
        '  changed  first (Corrected): title_en',
        '  removed  second (Event 2)',
      ].join('\n'),
    );
  });

  test('writes the version and its time to version.json', async () => {
    editFirstEvent();
    await publish(['--yes']);
    const { events } = await findLatestPayload(database.pool);
    expect(readVersionFile()).toEqual({ version: 3, updated_at: events[0].updated_at });
  });

  test("keeps an unchanged record's updated_at", async () => {
    const previous = await findLatestPayload(database.pool);
    writeVersionFile(2);
    editFirstEvent();
    await publish(['--yes']);
    expect((await findLatestPayload(database.pool)).events[1]).toEqual(previous.events[1]);
  });

  test('publishes nothing when nothing changed', async () => {
    expect(await publish(['--yes'])).toContain('Nothing to publish');
    expect(await listVersions()).toEqual([2]);
  });

  test('writes nothing in a dry run', async () => {
    editFirstEvent();
    await publish(['--dry-run', '--yes']);
    expect([await listVersions(), readVersionFile().version]).toEqual([[2], 2]);
  });

  test.each([
    ['no', ['no']],
    ['an empty line', ['']],
    ['the end of input', []],
  ])('is cancelled by %s', async (_title, answers) => {
    editFirstEvent();
    await expect(publish([], answers)).rejects.toThrow('Cancelled');
    expect(await listVersions()).toEqual([2]);
  });

  test('does not take --yes as confirmation of removals', async () => {
    removeSecondEvent();
    await expect(publish(['--yes'])).rejects.toThrow('--allow-removals');
  });

  test('removes a record after a separate confirmation', async () => {
    removeSecondEvent();
    expect(await publish([], ['yes', 'yes'])).toContain("deletes readers' favourites");
    expect((await findLatestPayload(database.pool)).events).toHaveLength(1);
  });

  test('points out a renamed id', async () => {
    renameSync(resolvePath('events/second.yaml'), resolvePath('events/renamed.yaml'));
    expect(await publish(['--dry-run'])).toContain('This looks renamed to "renamed"');
  });

  test("warns when the files are older than the server's version", async () => {
    writeVersionFile(1);
    expect(await publish(['--dry-run'])).toContain(
      'these files are from version 1, and the server has version 2',
    );
  });

  test('refuses invalid content, naming the file and field', async () => {
    editFirstEvent({ category: 'unknown' });
    await expect(publish(['--yes'])).rejects.toThrow(/first\.yaml.*category/);
  });

  test('refuses content larger than phones accept', async () => {
    const body = 'a'.repeat(MAX_PAYLOAD_BYTES / 2);
    editFirstEvent({ body_en: body });
    writeEventFile(directory.path, 'second', 2, { body_en: body });
    await expect(publish(['--yes'])).rejects.toThrow(`phones accept ${MAX_PAYLOAD_BYTES}`);
  });

  test('refuses --baseline', async () => {
    await expect(publish(['--baseline', directory.path])).rejects.toThrow('first publish only');
  });
});
